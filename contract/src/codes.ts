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

// A GS1 Digital Link, such as https://id.gs1.org/01/09520123456788/10/ABC.
const DIGITAL_LINK = /^https?:\/\/[^/?#]+(?:\/[^?#]*?)?\/01\/(\d{8}|\d{12,14})(?:[/?#]|$)/i;
// The GS1-128 label of a case: "01", the GTIN, then other fields. Android puts "]C1" in front.
const CASE_LABEL = /^(?:\]C1)?(?:01|\(01\))(\d{14})/;

/** The GTIN that a scanned value holds, or null. An address is only read, never opened. */
export function gtinIn(scanned: string) {
  const [, embedded] = DIGITAL_LINK.exec(scanned) ?? CASE_LABEL.exec(scanned) ?? [];
  return toGtin(embedded ?? scanned);
}
