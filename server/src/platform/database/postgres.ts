import type {FastifyBaseLogger} from 'fastify';
import pg from 'pg';
import {TYPE_PARSERS} from './type-parsers';

export function openPostgres(url: string, log: FastifyBaseLogger) {
  const types = new pg.TypeOverrides();
  for (const [typeId, parse] of Object.entries(TYPE_PARSERS)) {
    types.setTypeParser(Number(typeId), parse);
  }
  const pool = new pg.Pool({
    connectionString: url,
    types,
    max: 10,
    connectionTimeoutMillis: 10_000,
    // Compiling a plan costs more than any of these statements takes to run.
    options: '-c jit=off',
  });
  // A lost connection emits an error, which would end the process if nobody listened.
  pool.on('error', () => {});
  pool.on('connect', client =>
    client.on('error', err => log.warn({err}, 'Database connection lost')),
  );
  return pool;
}
