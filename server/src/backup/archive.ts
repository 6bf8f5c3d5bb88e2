import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {Readable} from 'node:stream';
import {create} from 'tar';
import {StartupError} from '../platform/errors';
import {readVariables, storageVariables} from '../platform/settings';

export const DATABASE = 'database';
export const MEDIA = 'media';

export const USE_PG_DUMP =
  'This service runs on PostgreSQL. Back it up with pg_dump, and copy the media folder in DATA_DIR.';

export function embeddedFolder() {
  const {DATA_DIR, DATABASE_URL} = readVariables(storageVariables);
  if (DATABASE_URL) {
    throw new StartupError(USE_PG_DUMP);
  }
  return DATA_DIR;
}

export const hasDatabase = (folder: string) => existsSync(join(folder, DATABASE, 'PG_VERSION'));

export const partsIn = (folder: string) =>
  [MEDIA, DATABASE].filter(part => existsSync(join(folder, part)));

/** Nothing may write to the folder's database until the stream ends. */
export const pack = (folder: string) =>
  Readable.from(
    create({cwd: folder, gzip: {level: 1}, follow: true, strict: true}, partsIn(folder)),
    {objectMode: false},
  );
