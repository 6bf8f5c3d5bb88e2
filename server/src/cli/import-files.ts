import {readdir, stat} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {normalizeCode} from '@supply/contract/codes';
import {type ImportKind, importKind} from '@supply/contract/imports';
import {StartupError} from '../platform/errors';

const KIND_NAMES = importKind.options.join(', ');
const TABLE = /^[^.~].*\.(csv|tsv)$/i;
const MAYBE_TABLE = /^[^.~].*\.(txt|xlsx?)$/i;

/** By the start of the name, as in `Store_Stock 2027-01.csv`. The longest kind that fits wins. */
const kindOf = (path: string) =>
  importKind.options
    .toSorted((a, b) => b.length - a.length)
    .find(kind => normalizeCode(basename(path)).startsWith(normalizeCode(kind)));

async function tablesIn(folder: string) {
  const names = (await readdir(folder)).sort();
  const tables = names.filter(name => TABLE.test(name));
  // A workbook beside its CSV copy is passed over. Alone it is sent, so that its refusal is seen.
  const others = names.filter(
    name =>
      MAYBE_TABLE.test(name) && kindOf(name) && !tables.some(each => kindOf(each) === kindOf(name)),
  );
  return [...tables, ...others].map(name => join(folder, name));
}

/** The files at a path, in the order that they load. */
export async function filesAt(path: string, namedKind?: ImportKind) {
  const isFolder = (await stat(path)).isDirectory();
  if (isFolder && namedKind) {
    throw new StartupError('--kind goes with a file, not with a folder.');
  }
  const files = (isFolder ? await tablesIn(path) : [path]).map(file => {
    const kind = namedKind ?? kindOf(file);
    if (!kind) {
      throw new StartupError(
        `${file} is not named after a kind. Rename it, or send it alone with --kind. Kinds: ${KIND_NAMES}.`,
      );
    }
    return {file, kind};
  });
  if (files.length === 0) {
    throw new StartupError(`${path} has no CSV file named after a kind: ${KIND_NAMES}.`);
  }
  return importKind.options.flatMap(kind => files.filter(each => each.kind === kind));
}
