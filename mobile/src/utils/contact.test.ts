import { isValidContact } from './contact';

test.each(['jana@example.com', '777 123 456', '+420 777-123-456', '00421 905 123 456'])(
  '%s is a contact',
  (contact) => expect(isValidContact(contact)).toBe(true),
);

test.each(['jana@example', 'jana.example.com', '777 123', 'call me'])(
  '%s is not a contact',
  (contact) => expect(isValidContact(contact)).toBe(false),
);
