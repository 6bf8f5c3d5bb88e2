import pg from 'pg';
import {uniqueName} from './client';

/** An empty database on the PostgreSQL server at `serverUrl`. */
export async function createDatabase(serverUrl) {
  const name = uniqueName('supply_');
  async function run(statement) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  await run(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {url: url.href, drop: () => run(`drop database ${name} with (force)`)};
}
