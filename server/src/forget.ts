import {DAY, HOUR, shifted} from '@supply/contract/time';
import {SESSION_IDLE_MS} from './auth/sessions';
import type {Job} from './platform/jobs';

/** Longer than a session lasts unused, so that no signed-in phone still holds an older edit. */
const EDIT_MEMORY_MS = SESSION_IDLE_MS + 30 * DAY;

/** Deletes the rows that only guard against replays and guessing, once they no longer can. */
export const forgetJob: Job = {
  name: 'forget',
  everyMs: HOUR,
  async run({db, now}) {
    const idleSince = shifted(now(), -SESSION_IDLE_MS);
    const editsBefore = shifted(now(), -EDIT_MEMORY_MS);
    await db.deleteFrom('attemptCounts').where('resetsAt', '<', now()).execute();
    await db.deleteFrom('signInCodes').where('expiresAt', '<', now()).execute();
    await db.deleteFrom('sessions').where('lastUsedAt', '<', idleSince).execute();
    await db.deleteFrom('refreshTokens').where('usedAt', '<', idleSince).execute();
    await db.deleteFrom('appliedEdits').where('appliedAt', '<', editsBefore).execute();
    for (const lines of ['cartLines', 'listItems'] as const) {
      await db
        .deleteFrom(lines)
        .where('qty', '=', 0)
        .where('writtenAt', '<', editsBefore)
        .execute();
    }
  },
};
