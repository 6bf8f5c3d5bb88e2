#!/usr/bin/env node
import {StartupError} from '../platform/errors';

interface Command {
  usage: string;
  does: string;
  load: () => Promise<{run: (args: string[]) => Promise<void>}>;
}

const COMMANDS = new Map<string, Command>([
  [
    'demo',
    {
      usage: 'demo',
      does: 'Run the app and the API with demo data, on this machine only',
      load: () => import('./demo'),
    },
  ],
  ['serve', {usage: 'serve', does: 'Run the service', load: () => import('./serve')}],
  [
    'import',
    {
      usage: 'import PATH [--dry-run]',
      does: 'Send a CSV file, or a folder of them, to the running service',
      load: () => import('./import'),
    },
  ],
  [
    'backup',
    {
      usage: 'backup FILE',
      does: 'Copy the embedded database and the media to a file',
      load: () => import('./backup'),
    },
  ],
  [
    'restore',
    {
      usage: 'restore FILE',
      does: 'Unpack a backup into an empty DATA_DIR',
      load: () => import('./restore'),
    },
  ],
]);

const HELP = [
  'Usage: supply COMMAND',
  '',
  ...[...COMMANDS.values()].map(({usage, does}) => `  ${usage.padEnd(26)}${does}`),
].join('\n');

const [name = 'help', ...args] = process.argv.slice(2);
const command = COMMANDS.get(name);

try {
  if (command) {
    await (await command.load()).run(args);
  } else if (['help', '--help', '-h'].includes(name)) {
    console.log(HELP);
  } else {
    throw new StartupError(`Unknown command "${name}".\n\n${HELP}`);
  }
} catch (error) {
  // A failed system call, such as for a missing file, names its cause and its path by itself.
  const isPlain = error instanceof StartupError || (error instanceof Error && 'syscall' in error);
  console.error(isPlain ? error.message : error);
  process.exitCode = 1;
}
