import {distance} from 'fastest-levenshtein';
import {normalizeCode} from '@supply/contract/codes';
import type {ImportProblem} from '@supply/contract/imports';
import {columnsOf, type Kind, requiredLeftOut} from '../kind';
import {quoted, refusal, refuseIfAny} from '../refusal';
import {recordsOf} from './records';
import type {Text} from './text';

export interface Header {
  delimiter: string;
  row: number;
  cells: string[];
  /** Where each column that the file has is. */
  positions: Map<string, number>;
  ignored: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 30;

/** The header is the early row that names the most columns, and the delimiter is the one that shows it. */
function likeliestHeader([opening = '']: Text, isColumn: (cell: string) => boolean) {
  let best;
  for (const delimiter of DELIMITERS) {
    for (const {row, cells} of [...recordsOf([opening], delimiter)].slice(0, MAX_TITLE_ROWS + 1)) {
      const named = cells.filter(isColumn).length;
      if (named > (best?.named ?? 0)) {
        best = {delimiter, row, cells, named};
      }
    }
  }
  return best;
}

function resembles(heading: string, column: string) {
  const [written, name] = [normalizeCode(heading), normalizeCode(column)];
  return (
    distance(written, name) <= (name.length > 4 ? 2 : 1) ||
    written.includes(name) ||
    (written.length > 2 && name.includes(written))
  );
}

/** An unknown column is ignored only if it cannot well be a column that the file lacks. */
function problemsWith(kind: Kind, {row, positions, ignored}: Header): ImportProblem[] {
  const names = Object.keys(columnsOf(kind));
  const has = (name: string) => positions.has(name);
  const lacking = names.filter(name => !has(name));
  const isPartial = requiredLeftOut(kind, has).length > 0;
  return [
    ...ignored.flatMap(column => {
      const meant = lacking.find(name => resembles(column, name));
      const cure = meant
        ? `Rename it to ${meant} if that is what it holds, or delete it.`
        : `Delete it, or rename it to one of: ${lacking.join(', ')}.`;
      return meant || isPartial
        ? {row, column, message: `${quoted(column)} is not a column of this file. ${cure}`}
        : [];
    }),
    ...kind.key
      .filter(name => !has(name))
      .map(column => ({row, column, message: 'The header lacks this key column. Add it.'})),
  ];
}

export function findHeader(kind: Kind, text: Text): Header {
  const names = Object.keys(columnsOf(kind));
  const byCode = new Map(names.map(name => [normalizeCode(name), name]));
  const found = likeliestHeader(text, cell => byCode.has(normalizeCode(cell)));
  if (!found) {
    throw refusal({
      message: `The file has no header row, or is a workbook (.xlsx). Save it as "CSV UTF-8", with its columns named from: ${Object.keys(kind.columns).join(', ')}.`,
    });
  }
  const header: Header = {...found, positions: new Map(), ignored: []};
  for (const [position, cell] of found.cells.entries()) {
    const column = byCode.get(normalizeCode(cell));
    if (column && header.positions.has(column)) {
      throw refusal({row: found.row, column, message: 'The header has it twice. Delete one.'});
    }
    if (column) {
      header.positions.set(column, position);
    } else if (cell.trim()) {
      header.ignored.push(quoted(cell.trim()).slice(1, -1));
    }
  }
  refuseIfAny(problemsWith(kind, header));
  return header;
}
