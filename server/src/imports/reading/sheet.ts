import {setImmediate as nextTurn} from 'node:timers/promises';
import type {DateOrder} from '@supply/contract/imports';
import type {Notation} from '../cells/column';
import {decimalMarkIn} from '../cells/numbers';
import type {Kind} from '../kind';
import {type Limits, tooLarge} from '../limits';
import {findHeader, type Header} from './header';
import {type CsvRecord, recordsOf} from './records';
import {textOf} from './text';

/** A file whose form is known and whose rows are still to be read. */
export interface Sheet {
  header: Header;
  notation: Notation;
  rowCount: number;
  /** A row with more cells than this has a stray delimiter. */
  width: number;
  records: () => Iterable<CsvRecord>;
}

const ROWS_PER_TURN = 5000;

/** Goes through the file once, to count its rows and learn how it writes numbers. */
export async function openSheet(
  kind: Kind,
  bytes: Buffer,
  limits: Limits,
  dates?: DateOrder,
): Promise<Sheet> {
  const text = textOf(bytes);
  const header = findHeader(kind, text);
  function* records() {
    for (const record of recordsOf(text, header.delimiter)) {
      // Paged reports and joined files repeat the header.
      const isHeader = header.cells.every((cell, position) => cell === record.cells[position]);
      if (record.hasBrokenQuotes || (record.row > header.row && !isHeader)) {
        yield record;
      }
    }
  }

  const numberPositions = [...header.positions]
    .filter(([name]) => kind.columns[name]?.isNumber)
    .map(([, position]) => position);
  const marks = new Set<Notation['decimalMark']>(header.delimiter === ',' ? ['.'] : []);
  let rowCount = 0;
  let narrowest = Infinity;
  for (const {cells} of records()) {
    if (++rowCount > limits.rows) {
      throw tooLarge(limits);
    }
    narrowest = Math.min(narrowest, cells.length);
    numberPositions.forEach(position => marks.add(decimalMarkIn(cells[position] ?? '')));
    if (rowCount % ROWS_PER_TURN === 0) {
      await nextTurn();
    }
  }
  const [decimalMark, otherMark] = [...marks].filter(Boolean);
  return {
    header,
    notation: {decimalMark: otherMark ? undefined : decimalMark, dates},
    rowCount,
    width: Math.max(header.cells.length, narrowest),
    records,
  };
}
