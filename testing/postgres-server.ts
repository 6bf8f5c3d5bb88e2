import {execFile} from 'node:child_process';
import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {freePort, scratchFolder} from './command';

const DEBIAN_HOME = '/usr/lib/postgresql';
const run = promisify(execFile);

/** A throwaway PostgreSQL on a free loopback port, from Debian's packages or from PATH. */
export async function startPostgres() {
  const bin = existsSync(DEBIAN_HOME)
    ? join(DEBIAN_HOME, readdirSync(DEBIAN_HOME).sort().at(-1), 'bin')
    : '';
  const folder = scratchFolder();
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const asOwner = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  if (asOwner.length > 0) {
    await run('chown', ['postgres', folder.path]);
  }
  function tool(name, ...args) {
    const [program, ...rest] = [
      ...asOwner,
      join(bin, name),
      '-D',
      join(folder.path, 'data'),
      ...args,
    ];
    return run(program, rest, {cwd: folder.path});
  }
  const options = `-p ${port} -k ${folder.path} -c listen_addresses=127.0.0.1`;
  const start = () => tool('pg_ctl', 'start', '-w', '-l', join(folder.path, 'log'), '-o', options);
  const crash = () => tool('pg_ctl', 'stop', '-m', 'immediate');
  await tool('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove: () => crash().finally(folder.remove),
  };
}
