import Papa from 'papaparse';
import type {Text} from './text';

export interface CsvRecord {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
  /** Such a record has swallowed what follows, so it is the last. */
  hasBrokenQuotes?: boolean;
}

const MAX_RECORD_LENGTH = 1_000_000;
/** `\x1a` is the end-of-file mark of some older systems. */
const isBlank = (cell: string) => cell.trim() === '' || cell === '\x1a';

function* withEnd(text: Text) {
  yield* text;
  yield null;
}

/** The records that are not blank, parsed as they are asked for. */
export function* recordsOf(text: Text, delimiter: string): Generator<CsvRecord> {
  const parser = new Papa.Parser({delimiter, newline: '\n'});
  let row = 0;
  let unparsed = '';
  for (const piece of withEnd(text)) {
    unparsed += piece ?? '';
    const hasMore = piece !== null && unparsed.length < MAX_RECORD_LENGTH;
    const {data, errors, meta}: Papa.ParseResult<string[]> = parser.parse(unparsed, 0, hasMore);
    for (const [index, cells] of data.entries()) {
      row++;
      if (index === errors[0]?.row || (!hasMore && piece !== null)) {
        yield {row, cells, hasBrokenQuotes: true};
        return;
      }
      if (!cells.every(isBlank)) {
        yield {row, cells};
      }
    }
    unparsed = unparsed.slice(meta.cursor);
  }
}
