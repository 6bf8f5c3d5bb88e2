import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {eventually, OPERATOR_KEY} from './client';

const ROOT = join(import.meta.dirname, '..');
const FROM_SOURCE = ['--import', 'tsx', join(ROOT, 'server/src/cli/main.ts')];
export const FROM_BUNDLE = [join(ROOT, 'dist/server/supply.mjs')];

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await new Promise(resolve => server.close(resolve));
  return port;
}

export function scratchFolder() {
  const path = mkdtempSync(join(tmpdir(), 'supply-'));
  return {path, remove: () => rmSync(path, {recursive: true, force: true})};
}

/** Runs `supply` in a process of its own, with only the given settings. */
export function supply(args, settings = {}, {entry = FROM_SOURCE, cwd = ROOT} = {}) {
  const child = spawn(process.execPath, [...entry, ...args], {
    cwd,
    env: {PATH: process.env.PATH, ...settings},
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output = output.slice(-100_000) + chunk));
  }
  const ended = once(child, 'close').then(([exitCode]) => ({exitCode, output}));
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  return {child, ended, stop, output: () => output};
}

/** Starts `supply serve`, or another command that listens, and waits until it answers. */
export async function startServing(settings, {command = 'serve', ...options} = {}) {
  const all = {OPERATOR_KEY, PORT: await freePort(), ...settings};
  const running = supply([command], all, options);
  const url = `http://127.0.0.1:${all.PORT}`;
  await eventually(() => {
    if (running.child.exitCode !== null) {
      throw new Error(running.output());
    }
    return fetch(`${url}/health`).then(
      response => response.ok,
      () => false,
    );
  }, 120_000);
  return {...running, url, settings: all};
}
