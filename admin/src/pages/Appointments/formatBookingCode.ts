export function formatBookingCode(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}
