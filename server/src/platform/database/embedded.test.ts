import fs from 'node:fs';
import {hostname} from 'node:os';
import {join} from 'node:path';
import {spawnSync} from 'node:child_process';
import {afterAll, expect, test, vi} from 'vitest';
import {scratchFolder} from '../../../../testing/command';
import {openEmbedded} from './embedded';
import {lockFolder} from './folder-lock';

const {path: root, remove} = scratchFolder();
afterAll(remove);

test('a commit is synced to disk', async () => {
  const {engine, pool} = await openEmbedded(join(root, 'synced'));
  await engine.exec('create table notes (n int)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await engine.exec('insert into notes values (1)');
  expect(fsync).toHaveBeenCalled();
  fsync.mockRestore();
  await pool.end();
});

test('a folder in use is refused', async () => {
  const release = await lockFolder(root);
  await expect(lockFolder(root)).rejects.toThrow('Another process is using DATA_DIR');
  await release();
});

test("a dead process's lock is cleared", async () => {
  fs.mkdirSync(join(root, 'database.lock'));
  fs.writeFileSync(
    join(root, 'database.owner'),
    `${hostname()}\n${spawnSync(process.execPath, ['-v']).pid}`,
  );
  const release = await lockFolder(root);
  expect(fs.readFileSync(join(root, 'database.owner'), 'utf8')).toContain(String(process.pid));
  await release();
});
