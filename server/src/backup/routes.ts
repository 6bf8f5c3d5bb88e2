import {cp, mkdtemp, open, rm, symlink, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {sql} from 'kysely';
import {getBackup} from '@supply/contract/backup';
import type {Db} from '../platform/database/db';
import {endpoint} from '../platform/endpoint';
import {conflict} from '../platform/errors';
import {DATABASE, MEDIA, pack, USE_PG_DUMP} from './archive';

/** Holding the only connection keeps the files still. Others wait for the copy, not for the download. */
const copyDatabase = (db: Db, from: string, to: string) =>
  db.connection().execute(async connection => {
    await sql`checkpoint`.execute(connection);
    await cp(join(from, DATABASE), join(to, DATABASE), {recursive: true});
  });

export const backupRoutes = [
  endpoint(getBackup, async ({ctx, reply}) => {
    const {dataDir} = ctx.settings;
    if (!ctx.embedded || !dataDir) {
      throw conflict('no_backup', ctx.embedded ? 'This database is in memory only.' : USE_PG_DUMP);
    }
    const snapshot = await mkdtemp(join(tmpdir(), 'supply-backup-'));
    try {
      await copyDatabase(ctx.db, dataDir, snapshot);
      await symlink(join(dataDir, MEDIA), join(snapshot, MEDIA), 'junction');
      // An open file outlives its folder, so a download that is cut off leaves nothing behind.
      const file = join(snapshot, 'backup.tar.gz');
      await writeFile(file, pack(snapshot));
      const archive = await open(file);
      void reply.type('application/gzip').header('content-length', (await archive.stat()).size);
      return archive.createReadStream();
    } finally {
      await rm(snapshot, {recursive: true, force: true});
    }
  }),
];
