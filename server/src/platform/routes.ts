import {sql} from 'kysely';
import {getHealth} from '@supply/contract/service';
import {DONE, endpoint} from './endpoint';

export const platformRoutes = [
  endpoint(getHealth, async ({ctx}) => {
    await sql`select 1`.execute(ctx.db);
    return {...DONE, demo: ctx.isDemo};
  }),
];
