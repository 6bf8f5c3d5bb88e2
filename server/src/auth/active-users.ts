import type {Db} from '../platform/database/db';

/** The users who may sign in and act. */
export const activeUsers = (db: Db) =>
  db
    .selectFrom('users')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .where('users.active', '=', true)
    .where('companies.retired', '=', false);
