/** SKUs, part numbers and printer models compare without case, spaces or punctuation. */
export const normalizeCode = (code: string) => code.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

export function checkDigitOf(digits: string) {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return String((10 - (sum % 10)) % 10);
}

/** The 14-digit form of a barcode of 8 to 14 digits, or null if its check digit is wrong. */
export function toGtin(barcode: string) {
  const digits = barcode.replace(/[\s-]/g, '');
  if (!/^\d{8,14}$/.test(digits) || checkDigitOf(digits.slice(0, -1)) !== digits.slice(-1)) {
    return null;
  }
  return digits.padStart(14, '0');
}
