import {createReadStream} from 'node:fs';
import {access, mkdir, mkdtemp, readdir, rename, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {createGunzip} from 'node:zlib';
import {extract} from 'tar';
import {openEmbedded} from '../platform/database/embedded';
import {StartupError} from '../platform/errors';
import {hasDatabase, partsIn} from './archive';

async function extractAndOpen(file: string, folder: string) {
  // Node's gunzip, because it checks that the file is whole.
  await pipeline(
    createReadStream(file),
    createGunzip(),
    extract({cwd: folder, strict: true, preserveOwner: false}),
  );
  if (!hasDatabase(folder)) {
    throw new Error('it holds no database');
  }
  await (await openEmbedded(folder)).pool.end();
}

/** Leaves the folder empty unless the backup is whole and its database starts. */
export async function unpack(file: string, folder: string) {
  await access(file);
  await mkdir(folder, {recursive: true, mode: 0o700});
  // A newly formatted volume has `lost+found`.
  if ((await readdir(folder)).some(name => name !== 'lost+found')) {
    throw new StartupError(
      `DATA_DIR (${folder}) is not empty. Restore into a new or empty folder.`,
    );
  }
  const scratch = await mkdtemp(join(folder, 'restoring-'));
  try {
    await extractAndOpen(file, scratch).catch((error: Error) => {
      throw new StartupError(
        `${file} could not be restored: ${error.message}. Is it a whole backup?`,
      );
    });
    for (const part of partsIn(scratch)) {
      await rename(join(scratch, part), join(folder, part));
    }
  } finally {
    await rm(scratch, {recursive: true, force: true, maxRetries: 3});
  }
}
