import {readFileSync, rmSync, writeFileSync} from 'node:fs';
import {hostname} from 'node:os';
import {join} from 'node:path';
import lockfile from 'proper-lockfile';
import {StartupError} from '../errors';

/** Long, because one slow statement blocks the process and with it the lock's heartbeat. */
const STALE_MS = 120_000;

function isRunning(pid: number) {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/** Spares a restart after a crash the wait for the lock to go stale. */
function clearIfOwnerDied(ownerPath: string, lockPath: string) {
  const [host, pid] = readFileSync(ownerPath, {encoding: 'utf8', flag: 'a+'}).split('\n');
  if (host === hostname() && !isRunning(Number(pid))) {
    writeFileSync(ownerPath, '');
    rmSync(lockPath, {recursive: true, force: true});
  }
}

/** Two processes on one embedded database corrupt it silently. Returns the release. */
export async function lockFolder(folder: string) {
  const lockfilePath = join(folder, 'database.lock');
  const ownerPath = join(folder, 'database.owner');
  clearIfOwnerDied(ownerPath, lockfilePath);
  try {
    const release = await lockfile.lock(folder, {lockfilePath, stale: STALE_MS});
    writeFileSync(ownerPath, `${hostname()}\n${process.pid}`);
    return release;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ELOCKED') {
      throw new StartupError(`Another process is using DATA_DIR (${folder}). Stop it first.`);
    }
    throw error;
  }
}
