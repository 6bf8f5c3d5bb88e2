import {setImmediate as nextTurn} from 'node:timers/promises';
import {sql} from 'kysely';
import type {DateOrder, ImportKind, ImportProgress, ImportSummary} from '@supply/contract/imports';
import {searchIndexJob} from '../catalog/search/job';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/db';
import {tidyEmbedded} from '../platform/database/upkeep';
import {inTransaction} from '../platform/transaction';
import type {Kind} from './kind';
import {KINDS} from './kinds';
import {limitsOf} from './limits';
import {apply} from './loading/apply';
import {checkAgainstStored, settleRepeatedKeys} from './loading/check';
import {compare, countReplaced, firstChanges} from './loading/compare';
import {stage} from './loading/stage';
import {openSheet} from './reading/sheet';

export interface ImportOptions {
  dryRun?: boolean;
  dates?: DateOrder;
  onProgress?: (progress: ImportProgress) => void;
}

const LARGE_LOAD_ROWS = 2000;

const lastInLine = new WeakMap<Db, Promise<unknown>>();

/** Imports wait here rather than in the database, where each would take a connection from orders. */
function inTurn<T>(db: Db, work: () => Promise<T>) {
  const done = (lastInLine.get(db) ?? Promise.resolve()).then(work);
  lastInLine.set(
    db,
    done.catch(() => {}),
  );
  return done;
}

async function refreshStatistics(ctx: Context, {targets}: Kind) {
  if (ctx.embedded) {
    await tidyEmbedded(ctx);
  } else {
    await sql`analyze ${sql.join(targets.map(({table}) => sql.id(table)))}`.execute(ctx.db);
  }
}

/** Loads a file whole, or throws a refusal and changes nothing. */
export async function runImport(
  ctx: Context,
  kindName: ImportKind,
  source: string | Buffer,
  {dryRun = false, dates, onProgress}: ImportOptions = {},
): Promise<ImportSummary> {
  const kind = KINDS[kindName];
  const bytes = typeof source === 'string' ? Buffer.from(source) : source;
  const sheet = await openSheet(kind, bytes, limitsOf(ctx), dates);
  const rows = sheet.rowCount;

  async function report(step: ImportProgress['step'], rowsRead = rows) {
    onProgress?.({step, rowsRead, rows});
    // The embedded database never yields, so nothing would be sent until the end.
    await nextTurn();
  }

  async function load(tx: Context): Promise<ImportSummary> {
    await sql`set local work_mem = '64MB'`.execute(tx.db);
    const staged = await stage(tx.db, kind, sheet, rowsRead => report('reading', rowsRead));
    await report('checking');
    await settleRepeatedKeys(kind, staged);
    // Against imports through other processes: what is checked must stay true until it is written.
    await sql`select pg_advisory_xact_lock(hashtext('import'))`.execute(tx.db);
    await checkAgainstStored(kind, staged);
    const {added, changed, removed} = await compare(kind, staged);
    const replaced = await countReplaced(tx.db, kind);
    if (!dryRun && added + changed + removed + replaced > 0) {
      await report('writing');
      await apply(tx, kind, staged);
    }
    return {
      kind: kindName,
      dryRun,
      rows,
      added,
      changed,
      removed: removed + replaced,
      unchanged: rows - added - changed - removed,
      ignoredColumns: sheet.header.ignored,
      changes: dryRun ? await firstChanges(tx.db, kind) : undefined,
    };
  }

  await report('waiting', 0);
  const summary = await inTurn(ctx.db, () => inTransaction(ctx, load));
  if (!dryRun && rows - summary.unchanged > LARGE_LOAD_ROWS) {
    await report('tidying');
    // The file is in by now, so a failure here must not be reported as its own.
    await refreshStatistics(ctx, kind).catch((err: unknown) =>
      ctx.log.warn({err}, 'Statistics were not refreshed after an import'),
    );
  }
  ctx.wake(searchIndexJob.name);
  return summary;
}
