export function formatBookingCode(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
