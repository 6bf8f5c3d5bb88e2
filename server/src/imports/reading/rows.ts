import type {ImportProblem} from '@supply/contract/imports';
import {BadCell, type Column, isRequired, type Notation, reject} from '../cells/column';
import {columnsOf, type Kind, type Row} from '../kind';
import {MAX_PROBLEMS, quoted, refuseIfAny} from '../refusal';
import type {CsvRecord} from './records';
import type {Sheet} from './sheet';

const BATCH_ROWS = 2000;
const SPREADSHEET_ERROR = /^#(N\/A|(REF|VALUE|NUM|NULL|SPILL|DIV\/0)!|NAME\?|#+)$/;
/** Control characters, a decoder's stand-in, and UTF-8 that once passed through Windows-1252. */
const GARBLED = /[^\P{Cc}\t\n]|\ufffd|[ÃÂ][¡-¿]|â€/u;
const DATABASE_NULL = /^(NULL|\\N)$/;

/** Without padding and invisible marks, and without the quotes of `="007"` or of `a, "b"`. */
function tidy(raw: string) {
  const cell = raw.replace(/^(?:=|\s+)"([^"]*)"\s*$/, '$1').trim();
  return /[^ -~]/.test(cell)
    ? cell
        .replace(/[\u200b\ufeff]/g, '')
        .replaceAll('\u00a0', ' ')
        .normalize()
        .trim()
    : cell;
}

function readCell(column: Column, cell: string, notation: Notation) {
  if (GARBLED.test(cell)) {
    reject('has garbled or unprintable characters. Type it again and save as "CSV UTF-8".');
  }
  if (SPREADSHEET_ERROR.test(cell)) {
    reject("is a spreadsheet's error. Put the value in its place.");
  }
  return column.read(cell, notation);
}

function shapeProblem({cells, hasBrokenQuotes}: CsvRecord, width: number, namedWidth: number) {
  if (hasBrokenQuotes) {
    return 'A quoted cell does not end where it should. Close its quotes, and write any " inside it twice.';
  }
  return cells.length > width || cells.slice(namedWidth).some(cell => cell.trim())
    ? 'The row has more cells than the header has names. Put quotes around a cell that holds the separator, or name the column.'
    : undefined;
}

/** Checked rows, a batch at a time, with their blank cells left out. Throws the refusal if any is bad. */
export function* batchesOf(kind: Kind, {header, notation, width, records}: Sheet) {
  const namedWidth = header.cells.findLastIndex(cell => cell.trim()) + 1;
  const given = Object.entries(columnsOf(kind)).flatMap(([name, column]) => {
    const position = header.positions.get(name);
    return position === undefined ? [] : {name, column, position};
  });
  const problems: ImportProblem[] = [];

  function readRow({row, cells}: CsvRecord) {
    const values: Row = {row};
    for (const {name, column, position} of given) {
      if (values.remove && !kind.key.includes(name)) {
        continue;
      }
      const cell = tidy(cells[position] ?? '');
      try {
        if (cell && !DATABASE_NULL.test(cell)) {
          values[name] = readCell(column, cell, notation);
        } else if (isRequired(column)) {
          problems.push({row, column: name, message: 'The cell is blank. Fill it in.'});
        }
      } catch (error) {
        if (!(error instanceof BadCell)) {
          throw error;
        }
        const shown = column.isSecret ? 'The value' : quoted(cell);
        problems.push({row, column: name, message: `${shown} ${error.message}`});
      }
    }
    return values;
  }

  let batch: Row[] = [];
  for (const record of records()) {
    const message = shapeProblem(record, width, namedWidth);
    if (message) {
      problems.push({row: record.row, message});
    } else {
      batch.push(readRow(record));
    }
    if (problems.length >= MAX_PROBLEMS) {
      break;
    }
    if (batch.length === BATCH_ROWS) {
      // After a problem nothing will be loaded, but other requests still need their turn.
      yield problems.length > 0 ? [] : batch;
      batch = [];
    }
  }
  refuseIfAny(problems);
  yield batch;
}
