import {createHash} from 'node:crypto';
import {spawnSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

function filesIn(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) {
    return [path];
  }
  return readdirSync(join(ROOT, path))
    .sort()
    .flatMap(name => filesIn(join(path, name)));
}

/** Runs `work` unless `inputs` are as they were when it last wrote `stampFile`. */
export async function unlessFresh(stampFile, inputs, work) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesIn).filter(name => !/\.test\.tsx?$/.test(name))) {
    hash.update(file).update(readFileSync(join(ROOT, file)));
  }
  const [stamp, digest] = [join(ROOT, stampFile), hash.digest('hex')];
  if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== digest) {
    await work();
    writeFileSync(stamp, digest);
  }
}

/** Runs a command line in a folder of the project, and stops the script if it fails. */
export function run(command, folder = '.', env = {}) {
  const {status} = spawnSync(command, {
    cwd: join(ROOT, folder),
    shell: true,
    stdio: 'inherit',
    env: {...process.env, ...env},
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
