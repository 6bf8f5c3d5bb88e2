import {createHash, randomBytes, timingSafeEqual} from 'node:crypto';
import type {Db} from './database/db';

export const newSecret = () => randomBytes(32).toString('base64url');

export const hashOf = (value: string) => createHash('sha256').update(value).digest('base64url');

export const secretsMatch = (given: string, expected: string) =>
  timingSafeEqual(Buffer.from(hashOf(given)), Buffer.from(hashOf(expected)));

/** Made on first start and kept in the database, so that every process shares it. */
export async function loadSigningKey(db: Db) {
  const {value} = await db
    .insertInto('secrets')
    .values({name: 'signing-key', value: newSecret()})
    .onConflict(existing => existing.column('name').doUpdateSet({name: 'signing-key'}))
    .returning('value')
    .executeTakeFirstOrThrow();
  return Buffer.from(value, 'base64url');
}
