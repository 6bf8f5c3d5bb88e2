import type {Context} from '../platform/context';
import type {Db} from '../platform/database/db';
import {found} from '../platform/errors';
import {hashOf, newSecret} from '../platform/secrets';
import {findStore} from '../stores/directory';

export async function issueStoreKey({db, now, publicUrl}: Context, storeId: string, label: string) {
  await findStore(db, storeId);
  const [key, createdAt] = [newSecret(), now()];
  const {id} = await db
    .insertInto('storeKeys')
    .values({storeId, label, hash: hashOf(key), createdAt})
    .returning('id')
    .executeTakeFirstOrThrow();
  return {
    id,
    label,
    key,
    url: `${publicUrl()}/counter/#key=${key}`,
    createdAt: createdAt.toISOString(),
  };
}

export async function storeKeysOf(db: Db, storeId: string) {
  await findStore(db, storeId);
  const keys = await db
    .selectFrom('storeKeys')
    .select(['id', 'label', 'createdAt'])
    .where('storeId', '=', storeId)
    .orderBy('createdAt')
    .execute();
  return keys.map(key => ({...key, createdAt: key.createdAt.toISOString()}));
}

export async function removeStoreKey(db: Db, storeId: string, keyId: string) {
  found(
    await db
      .deleteFrom('storeKeys')
      .where('storeId', '=', storeId)
      .where('id', '=', keyId)
      .returning('id')
      .executeTakeFirst(),
    'Key',
  );
}

export const staffWithKey = (db: Db, key: string) =>
  db.selectFrom('storeKeys').select('storeId').where('hash', '=', hashOf(key)).executeTakeFirst();
