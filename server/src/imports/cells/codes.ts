import {toGtin} from '@supply/contract/codes';
import {type Column, reject, textColumn} from './column';
import {oneLine} from './words';

/** Takes off what spreadsheets put around digits, and refuses digits that they have rounded away. */
function intact(cell: string) {
  if (/^\d([.,]\d+)?E\+\d+$/i.test(cell)) {
    reject(
      'lost its digits when a spreadsheet took it for a number. Format the column as Text and fill it in again from the source.',
    );
  }
  return cell.replace(/^'(?=\d+$)/, '');
}

export function code(max = 64) {
  const read = oneLine(max);
  return textColumn(cell => read(intact(cell)));
}

const withoutZeroFraction = (cell: string) => intact(cell).replace(/[.,]0+$/, '');

const [EAN_8, UPC_A, FEWEST_BARCODE_DIGITS] = [8, 12, 6];

/** In its shortest standard length, which is the same with or without its leading zeros. */
export const barcode = textColumn(cell => {
  const written = withoutZeroFraction(cell).replace(/[\s-]/g, '');
  const digits = written.replace(/^0+/, '');
  const padded = digits.padStart(digits.length > EAN_8 ? UPC_A : EAN_8, '0');
  return written.length >= FEWEST_BARCODE_DIGITS && toGtin(padded)
    ? padded
    : reject(
        'is not a barcode: its length or check digit is wrong. Write all its digits, with | between barcodes.',
      );
});

const readPostal = oneLine(20);

/** ZIP and ZIP+4 codes get back their leading zeros. */
export const postalCode = textColumn(cell => {
  const written = withoutZeroFraction(cell);
  const [, zip, plusFour] = /^(\d{3,5})(?:[- ]?(\d{4}))?$/.exec(written) ?? [];
  return zip ? zip.padStart(5, '0') + (plusFour ? `-${plusFour}` : '') : readPostal(written);
});

const readCard = oneLine(40);
export const cardLabel: Column = {
  sqlType: 'text',
  isSecret: true,
  read: cell =>
    /^\D+\d{4}$/.test(cell)
      ? readCard(cell)
      : reject('is not a card label. Write the brand and the last four digits, such as Visa 4242.'),
};
