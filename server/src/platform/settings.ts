import {resolve} from 'node:path';
import {z} from 'zod';
import {StartupError} from './errors';

export interface Settings {
  host: string;
  port: number;
  dataDir?: string;
  databaseUrl?: string;
  smtpUrl: string;
  operatorKey: string;
  /** Defaults to the address that the server listens on. */
  publicUrl?: string;
  mailFrom: string;
  /** Addresses of the reverse proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: string;
  logLevel: string;
  requestsPerMinute?: number;
}

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '::1'];
export const LOCAL_MAIL_FROM = 'Supply <supply@localhost>';

const PORT_MESSAGE = 'must be a number from 0 to 65535';
const KEY_MESSAGE = 'must be set to a random secret of 32 characters or more';

export const addressVariables = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .int(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65_535, PORT_MESSAGE)
    .default(4000),
});

export const operatorVariables = addressVariables.extend({
  OPERATOR_KEY: z.string(KEY_MESSAGE).min(32, KEY_MESSAGE),
});

export const storageVariables = z.object({
  DATA_DIR: z
    .string()
    .default('.data/service')
    .transform(path => resolve(path)),
  DATABASE_URL: z
    .url({protocol: /^postgres(ql)?$/, error: 'must start with postgres://'})
    .optional(),
});

const serveVariables = operatorVariables
  .extend(storageVariables.shape)
  .extend({
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      error: 'must be set to a mail server, such as smtp://127.0.0.1:2525',
    }),
    PUBLIC_URL: z.url({protocol: /^https?$/, error: 'must be an http or https address'}).optional(),
    MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
    TRUST_PROXY: z.string().optional(),
    REQUESTS_PER_MINUTE: z.coerce.number('must be a number').int().positive().optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .superRefine((variables, context) => {
    for (const name of ['PUBLIC_URL', 'MAIL_FROM'] as const) {
      if (!LOOPBACK_HOSTS.includes(variables.HOST) && !variables[name]) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: 'must be set when HOST is not loopback',
        });
      }
    }
  });

export function readVariables<Schema extends z.ZodType>(schema: Schema, env = process.env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const parsed = schema.safeParse(given);
  if (!parsed.success) {
    throw new StartupError(
      parsed.error.issues.map(({path, message}) => `${path.join('.')} ${message}`).join('\n'),
    );
  }
  return parsed.data;
}

export function readSettings(env = process.env): Settings {
  const variables = readVariables(serveVariables, env);
  return {
    host: variables.HOST,
    port: variables.PORT,
    dataDir: variables.DATA_DIR,
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    operatorKey: variables.OPERATOR_KEY,
    publicUrl: variables.PUBLIC_URL?.replace(/\/$/, ''),
    mailFrom: variables.MAIL_FROM ?? LOCAL_MAIL_FROM,
    trustProxy: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    requestsPerMinute: variables.REQUESTS_PER_MINUTE,
  };
}

export const urlOf = (host: string, port: number) =>
  `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
