import iconv from 'iconv-lite';
import {chardet} from 'jschardet';
import {refusal} from '../refusal';

const ENCODINGS = ['ascii', 'utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'];
const PIECE_BYTES = 128 * 1024;

/** A file's text in pieces, with `\n` for every line ending. It can be read more than once. */
export type Text = Iterable<string>;

export function textOf(bytes: Buffer): Text {
  const {encoding} = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length + 1,
  });
  if (!encoding) {
    throw refusal({
      message:
        'This is not a CSV text file. If it is a workbook (.xlsx or .xls), open it and save it as "CSV UTF-8".',
    });
  }
  return {
    *[Symbol.iterator]() {
      const decoder = iconv.getDecoder(encoding as Parameters<typeof iconv.getDecoder>[0]);
      let endedInReturn = false;
      for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
        const piece = decoder.write(bytes.subarray(start, start + PIECE_BYTES));
        yield piece.slice(endedInReturn && piece[0] === '\n' ? 1 : 0).replace(/\r\n?/g, '\n');
        endedInReturn = piece.endsWith('\r');
      }
      yield decoder.end() ?? '';
    },
  };
}
