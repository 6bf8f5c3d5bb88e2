import {sql} from 'kysely';
import {z} from 'zod';
import {id, moment} from '@supply/contract/fields';
import {shifted} from '@supply/contract/time';
import {SESSION_IDLE_MS} from '../auth/sessions';
import type {Caller} from '../platform/caller';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/db';
import {found} from '../platform/errors';
import {type Paging, readCursor, toPage} from '../platform/paging';

const position = z.tuple([moment, id]);

export async function findDevices({db, now}: Context, caller: Caller, {cursor, limit}: Paging) {
  const after = readCursor(position, cursor);
  const live = db
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', caller.id)
    .where('lastUsedAt', '>=', shifted(now(), -SESSION_IDLE_MS));
  const rest = after
    ? live.where(sql<boolean>`(last_used_at, id) < (${new Date(after[0])}, ${after[1]}::uuid)`)
    : live;
  const sessions = await rest
    .orderBy('lastUsedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const devices = sessions.map(session => ({
    id: session.id,
    name: session.deviceName,
    current: session.id === caller.sessionId,
    signedInAt: session.createdAt.toISOString(),
    lastUsedAt: session.lastUsedAt.toISOString(),
  }));
  return toPage(devices, limit, device => [device.lastUsedAt, device.id]);
}

const deleteOwn = (db: Db, caller: Caller) =>
  db.deleteFrom('sessions').where('userId', '=', caller.id);

export async function removeDevice(db: Db, caller: Caller, sessionId: string) {
  const removal = deleteOwn(db, caller).where('id', '=', sessionId).returning('id');
  found(await removal.executeTakeFirst(), 'Device');
}

export const removeOtherDevices = (db: Db, caller: Caller) =>
  deleteOwn(db, caller).where('id', '<>', caller.sessionId).execute();
