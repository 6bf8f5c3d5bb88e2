import {email, text} from '@supply/contract/fields';
import {CATEGORY_SEPARATOR} from '@supply/contract/products';
import {type Column, obey, reject, textColumn} from './column';

/** Text that may have several lines. */
export function paragraphs(max: number) {
  const rule = text(max);
  return textColumn(cell => obey(rule, cell));
}

export function oneLine(max: number) {
  const rule = text(max);
  return (cell: string) => obey(rule, cell.replace(/[\n\t]\s*/g, ' '));
}

export const words = (max = 200) => textColumn(oneLine(max));

const readRegion = oneLine(60);
export const region = textColumn(readRegion);
export const taxRegion = textColumn(cell => readRegion(cell).toUpperCase());

export const emailAddress = textColumn(cell => obey(email, cell));

export const oneOf = (choices: readonly string[]) =>
  textColumn(
    cell =>
      choices.find(choice => choice === cell.toLowerCase()) ??
      reject(`is not a choice here. Write one of: ${choices.join(', ')}.`),
  );

export const yesNo: Column = {
  sqlType: 'boolean',
  read: cell =>
    /^(y|yes|t|true|1)$/i.test(cell) ||
    (/^(n|no|f|false|0)$/i.test(cell) ? false : reject('is neither yes nor no. Write yes or no.')),
};

const readPath = oneLine(300);
export const categoryPath = textColumn(cell => {
  const names = readPath(cell)
    .split('>')
    .map(name => name.trim());
  return names.includes('')
    ? reject('has an empty level. Write a path such as Paper > Copy Paper.')
    : names.join(CATEGORY_SEPARATOR);
});

const readUrl = oneLine(2000);
export const imageUrl = textColumn(cell =>
  /^(https?:\/\/|\/media\/)/.test(cell)
    ? readUrl(cell)
    : reject('is not a web address. Start it with https:// or /media/.'),
);
