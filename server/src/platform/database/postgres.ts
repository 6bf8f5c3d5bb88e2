import type {FastifyBaseLogger} from 'fastify';
import type {PostgresPool, PostgresPoolClient} from 'kysely';
import pg from 'pg';
import {StartupError} from '../errors';
import {TYPE_PARSERS} from './type-parsers';

const PREPARE_AFTER_USES = 3;
const MAX_PREPARED = 300;
const MAX_COUNTED = 2000;

/**
 * Names the statements that keep recurring, so that each connection parses and plans them once.
 * Planning otherwise costs more than running them.
 */
function statementNamer() {
  const names = new Map<string, string>();
  const uses = new Map<string, number>();
  return (text: string) => {
    if (!names.has(text) && names.size < MAX_PREPARED) {
      const count = (uses.get(text) ?? 0) + 1;
      if (uses.size >= MAX_COUNTED) {
        uses.clear();
      }
      uses.set(text, count);
      if (count >= PREPARE_AFTER_USES) {
        names.set(text, `s${names.size}`);
      }
    }
    return names.get(text);
  };
}

function preparing(pool: pg.Pool): PostgresPool {
  const nameOf = statementNamer();
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({text, values, name: values.length > 0 ? nameOf(text) : undefined});
      // Kysely's client type also has a cursor form, which nothing here uses.
      return {query, release: () => client.release()} as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

export async function openPostgres(url: string, log: FastifyBaseLogger) {
  const types = new pg.TypeOverrides();
  for (const [typeId, parse] of Object.entries(TYPE_PARSERS)) {
    types.setTypeParser(Number(typeId), parse);
  }
  const pool = new pg.Pool({
    connectionString: url,
    types,
    max: 10,
    connectionTimeoutMillis: 10_000,
    // Compiling a plan costs more than these statements take, and the default page cost is a spinning disk's.
    options: '-c jit=off -c random_page_cost=1.1',
  });
  // A lost connection emits an error, which would end the process if nobody listened.
  pool.on('error', () => {});
  pool.on('connect', client =>
    client.on('error', err => log.warn({err}, 'Database connection lost')),
  );
  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`DATABASE_URL cannot be reached: ${error.message || error.code}`);
  });
  return preparing(pool);
}
