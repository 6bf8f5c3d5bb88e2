import {createWriteStream} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import {getBackup} from '@supply/contract/backup';
import {embeddedFolder, hasDatabase, pack} from '../backup/archive';
import {lockFolder} from '../platform/database/folder-lock';
import {StartupError} from '../platform/errors';
import {pathAndOptions} from './arguments';
import {callAsOperator, isServerRunning, serverAddress} from './running-server';

/** The file appears only once it is whole, so a failure never spoils an earlier backup. */
async function save(archive: AsyncIterable<Uint8Array>, file: string, source: string) {
  const partial = `${file}.${process.pid}.partial`;
  try {
    await pipeline(archive, createWriteStream(partial, {mode: 0o600, flush: true}));
    await rename(partial, file);
  } catch (error) {
    throw new StartupError(`The backup was not written. ${(error as Error).message}`);
  } finally {
    await rm(partial, {force: true});
  }
  console.log(`Backed up ${source} to ${file}`);
}

export async function run(args: string[]) {
  const {path: file} = pathAndOptions(args, 'backup FILE');
  const folder = embeddedFolder();
  const isServed = await isServerRunning();
  // A DATA_DIR that is named and free is not the one that the server is using.
  if (hasDatabase(folder) && (process.env.DATA_DIR || !isServed)) {
    const unlock = await lockFolder(folder).catch((error: unknown) => {
      if (!(error instanceof StartupError)) {
        throw error;
      }
    });
    if (unlock) {
      return save(pack(folder), file, folder).finally(unlock);
    }
  }
  if (!isServed) {
    throw new StartupError(
      hasDatabase(folder)
        ? `A server is using ${folder}, but not at ${serverAddress()}. Set HOST and PORT to its address.`
        : `${folder} has no database, and no server answers at ${serverAddress()}. Set DATA_DIR, or HOST and PORT.`,
    );
  }
  await save(await callAsOperator(getBackup.path), file, `the server at ${serverAddress()}`);
}
