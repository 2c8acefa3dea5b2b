// A Czech preposition gains an "e" before some numerals: "v 8:00" but "ve 20:00", "z 5" but "ze 4".

// Hours whose numeral starts with dv-, tř- or čt-.
const HOURS_AFTER_VE = [2, 3, 4, 12, 13, 14, 20, 21, 22, 23];
// dvou, tří, čtyř, šesti and sedmi, and the teens and tens that start like them.
const DIGITS_AFTER_ZE = ['2', '3', '4', '6', '7'];

/** Turns "20:00" into "ve 20:00". */
export function prefixCzechAt(time: string): string {
  return `${HOURS_AFTER_VE.includes(parseInt(time, 10)) ? 've' : 'v'} ${time}`;
}

/** Turns 4 into "ze 4". `amount` is a number, or a text that starts with one. */
export function prefixCzechOf(amount: number | string): string {
  const digits = String(parseInt(String(amount), 10));
  const isTeen = /^1\d$/.test(digits);
  const isHundred = /^1\d\d$/.test(digits);
  const isVocalized = isHundred || DIGITS_AFTER_ZE.includes(digits.charAt(isTeen ? 1 : 0));
  return `${isVocalized ? 'ze' : 'z'} ${amount}`;
}
