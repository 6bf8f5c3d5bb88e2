// Runs the given command with TEST_DATABASE_URL set to a throwaway PostgreSQL.
import {spawnSync} from 'node:child_process';
import {startPostgres} from './postgres-server';

const [program, ...args] = process.argv.slice(2);
const postgres = await startPostgres();
const {status} = spawnSync(program, args, {
  stdio: 'inherit',
  env: {...process.env, TEST_DATABASE_URL: postgres.url},
});
await postgres.remove();
process.exitCode = status ?? 1;
