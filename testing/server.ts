import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {importKind} from '@supply/contract/imports';
import {JOBS} from '../server/src/areas';
import {startMailCatcher} from '../server/src/demo/mail-catcher';
import {mailJob} from '../server/src/platform/mail';
import {startService} from '../server/src/service';
import {OPERATOR_KEY, programAt} from './client';
import {createDatabase} from './postgres';

export const FIXTURES = join(import.meta.dirname, 'fixtures');

/**
 * The real server on loopback: in memory, or on PostgreSQL when TEST_DATABASE_URL is set. Only the mail
 * job runs by itself; `runJobs` runs them all. `data` is a folder of import files.
 */
export async function startTestServer({data = FIXTURES, settings = {}} = {}) {
  const {TEST_DATABASE_URL} = process.env;
  const database =
    TEST_DATABASE_URL && !settings.dataDir ? await createDatabase(TEST_DATABASE_URL) : undefined;
  const mail = await startMailCatcher();
  let offsetMs = 0;
  let frozenAt;
  const now = () => new Date((frozenAt ?? Date.now()) + offsetMs);
  const service = await startService(
    {
      host: '127.0.0.1',
      port: 0,
      databaseUrl: database?.url,
      smtpUrl: mail.url,
      operatorKey: OPERATOR_KEY,
      mailFrom: 'supply@program.example',
      logLevel: 'error',
      ...settings,
    },
    {now, extraEndpoints: [mail.endpoint], jobs: [mailJob]},
  );
  const program = programAt(service.url, mail.mailTo);
  for (const kind of data ? importKind.options : []) {
    const file = join(data, `${kind}.csv`);
    if (existsSync(file)) {
      await program.load(kind, readFileSync(file));
    }
  }
  return {
    ...program,
    ctx: service.ctx,
    /** Access tokens last 15 minutes, so sign in again after a longer jump. */
    clock: {
      now,
      advance: ms => void (offsetMs += ms),
      freezeAt(moment) {
        frozenAt = new Date(moment).getTime();
        offsetMs = 0;
      },
    },
    async runJobs() {
      for (const job of JOBS) {
        await job.run(service.ctx);
      }
    },
    async stop() {
      await service.stop();
      await mail.stop();
      await database?.drop();
    },
  };
}
