const CZECH_OR_SLOVAK_PHONE_PATTERN = /^(\+42[01])(\d{3})(\d{3})(\d{3})$/;

/** Groups the digits of a Czech or Slovak E.164 number, and returns any other contact unchanged. */
export function formatContact(contact: string): string {
  return contact.replace(CZECH_OR_SLOVAK_PHONE_PATTERN, '$1 $2 $3 $4');
}
