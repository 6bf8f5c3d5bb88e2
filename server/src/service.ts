import type {AddressInfo} from 'node:net';
import {createTransport} from 'nodemailer';
import {SECOND} from '@supply/contract/time';
import {ENDPOINTS, JOBS} from './areas';
import {searchIndexJob} from './catalog/search/job';
import {addRoutes, createApp} from './http/app';
import type {Context} from './platform/context';
import {openDatabase} from './platform/database/open';
import type {Endpoint} from './platform/endpoint';
import {StartupError} from './platform/errors';
import {idleJobs, type Job, startJobs} from './platform/jobs';
import {loadSigningKey} from './platform/secrets';
import {type Settings, urlOf} from './platform/settings';

export interface ServiceOptions {
  now?: () => Date;
  isDemo?: boolean;
  extraEndpoints?: Endpoint[];
  jobs?: Job[];
  /** Runs on the migrated database before the first request or job. */
  prepare?: (ctx: Context) => Promise<void>;
}

const SMTP_TIMEOUT_MS = 20 * SECOND;

export async function startService(settings: Settings, options: ServiceOptions = {}) {
  const {now = () => new Date(), isDemo = false, extraEndpoints = [], jobs = JOBS} = options;
  const app = createApp(settings);
  const {db, embedded} = await openDatabase(settings, app.log);
  const mailer = createTransport({
    url: settings.smtpUrl,
    pool: true,
    // The outbox does the retrying.
    maxRequeues: 0,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  let url = urlOf(settings.host, settings.port);
  let running = idleJobs;
  const ctx: Context = {
    db,
    embedded,
    now,
    settings,
    mailer,
    isDemo,
    log: app.log,
    signingKey: await loadSigningKey(db),
    publicUrl: () => settings.publicUrl ?? url,
    wake: name => running.wake(name),
  };

  async function stop() {
    await app.close();
    await running.stop();
    mailer.close();
    await db.destroy();
  }

  try {
    await options.prepare?.(ctx);
    await addRoutes(app, ctx, [...ENDPOINTS, ...extraEndpoints]);
    await app.listen({host: settings.host, port: settings.port});
  } catch (error) {
    await stop();
    throw (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
      ? new StartupError(`PORT ${settings.port} is in use. Set PORT to a free one.`)
      : error;
  }
  url = urlOf(settings.host, (app.server.address() as AddressInfo).port);
  running = startJobs(ctx, jobs);
  running.wake(searchIndexJob.name);
  return {ctx, url, stop};
}
