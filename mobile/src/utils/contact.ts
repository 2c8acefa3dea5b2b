const EMAIL_ADDRESS_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const PHONE_SEPARATOR_PATTERN = /[\s()./-]/g;
const PHONE_NUMBER_PATTERN = /^([1-9]\d{8}|(\+|00)[1-9]\d{7,14})$/;

/** Catches a mistyped e-mail address or phone number offline. The server validates it again. */
export function isValidContact(contact: string): boolean {
  const phoneNumber = contact.replace(PHONE_SEPARATOR_PATTERN, '');
  return EMAIL_ADDRESS_PATTERN.test(contact) || PHONE_NUMBER_PATTERN.test(phoneNumber);
}
