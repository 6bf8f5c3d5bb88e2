import {openAsBlob} from 'node:fs';
import {basename} from 'node:path';
import {createInterface} from 'node:readline';
import {Readable} from 'node:stream';
import {z} from 'zod';
import {
  dateOrder,
  importEvent,
  importFileWithProgress,
  type ImportKind,
  importKind,
  type ImportProgress,
  type ImportSummary,
} from '@supply/contract/imports';
import {countOf} from '@supply/contract/words';
import {StartupError} from '../platform/errors';
import {pathAndOptions} from './arguments';
import {filesAt} from './import-files';
import {callAsOperator, describeRefusal} from './running-server';

const USAGE = `import PATH [--dry-run] [--kind KIND] [--dates ${dateOrder.options.join('|')}]`;
const CLEAR_LINE = '\r\x1b[K';
/** In a log, where a line cannot be rewritten, smaller files show no progress. */
const LOGGED_FROM_ROWS = 10_000;

const optionsRule = z.object({
  'dry-run': z.boolean().default(false),
  kind: z
    .enum(importKind.options, `--kind is one of: ${importKind.options.join(', ')}.`)
    .optional(),
  dates: z.enum(dateOrder.options, `--dates is ${dateOrder.options.join(' or ')}.`).optional(),
});

function progressPrinter(name: string) {
  const {isTTY} = process.stderr;
  let shown = '';
  return ({step, rowsRead, rows}: ImportProgress) => {
    const stride = isTTY ? 1 : 25;
    const percent = Math.floor(((rowsRead / (rows || 1)) * 100) / stride) * stride;
    const line = `${name}: ${countOf(rows, 'row')}, ${step}${step === 'reading' ? ` ${percent}%` : ''}`;
    if (line !== shown && (isTTY || rows >= LOGGED_FROM_ROWS)) {
      process.stderr.write(isTTY ? CLEAR_LINE + line : `${line}\n`);
    }
    shown = line;
  };
}

async function send(file: string, kind: ImportKind, query: URLSearchParams) {
  const path = `${importFileWithProgress.path.replace(':kind', kind)}?${query}`;
  const reply = await callAsOperator(path, await openAsBlob(file));
  const showProgress = progressPrinter(basename(file));
  try {
    for await (const line of createInterface(Readable.from(reply))) {
      if (line) {
        const event = importEvent.parse(JSON.parse(line));
        if (!('progress' in event)) {
          return event;
        }
        showProgress(event.progress);
      }
    }
  } catch {
    // Reported below, like a reply that ends early.
  } finally {
    process.stderr.write(process.stderr.isTTY ? CLEAR_LINE : '');
  }
  throw new StartupError(
    'The server went away, so the file is in whole or not at all. Sending it again is safe.',
  );
}

function describeSummary(summary: ImportSummary) {
  const {kind, dryRun, rows, unchanged, ignoredColumns, changes = []} = summary;
  const counts = (['added', 'changed', 'removed', 'unchanged'] as const).map(
    outcome => `${summary[outcome].toLocaleString('en-US')} ${outcome}`,
  );
  const unlisted = dryRun ? rows - unchanged - changes.length : 0;
  return [
    `${kind}: ${counts.join(', ')}${dryRun ? ' (dry run: nothing was written)' : ''}`,
    ...ignoredColumns.map(name => `  Ignored the unknown column "${name}".`),
    ...changes.map(({row, key, outcome, columns}) =>
      `  Row ${row}, ${key}: ${outcome} ${columns.join(', ')}`.trimEnd(),
    ),
    ...(unlisted > 0 ? [`  And ${countOf(unlisted, 'more row')}.`] : []),
  ].join('\n');
}

export async function run(args: string[]) {
  const {path, options} = pathAndOptions(args, USAGE, {
    'dry-run': {type: 'boolean'},
    kind: {type: 'string'},
    dates: {type: 'string'},
  });
  const {data, error} = optionsRule.safeParse(options);
  if (error) {
    throw new StartupError(error.issues[0]?.message);
  }
  const {'dry-run': dryRun, kind: namedKind, dates} = data;
  const query = new URLSearchParams({dryRun: String(dryRun), ...(dates && {dates})});
  const files = await filesAt(path, namedKind);
  for (const [index, {file, kind}] of files.entries()) {
    const outcome = await send(file, kind, query);
    if ('refusal' in outcome) {
      const unsent = files.slice(index + 1).map(each => basename(each.file));
      throw new StartupError(
        [
          `${file}: ${describeRefusal(outcome.refusal)}`,
          dryRun && index > 0 && 'A dry run checks each file without the rows of the earlier ones.',
          unsent.length > 0 && `Not sent: ${unsent.join(', ')}.`,
        ]
          .filter(Boolean)
          .join('\n'),
      );
    }
    console.log(describeSummary(outcome.summary));
  }
}
