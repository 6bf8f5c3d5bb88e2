import Papa from 'papaparse';
import type {ImportProblem} from '@supply/contract/imports';
import type {Kind} from './kind';

export function readRows(kind: Kind, csv: string) {
  const {data, meta} = Papa.parse<Record<string, string | undefined>>(csv, {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  });
  const problems: ImportProblem[] = [];
  const rows = data.map((cells, index) => {
    const row = index + 2;
    const values: Record<string, unknown> = {row};
    for (const [column, {cell, blank}] of Object.entries(kind.columns)) {
      const raw = cells[column]?.trim();
      const parsed = raw ? cell.safeParse(raw) : undefined;
      values[column] = parsed ? parsed.data : blank;
      if (parsed?.error || (!parsed && blank === undefined)) {
        problems.push({row, column, message: parsed?.error?.issues[0]?.message ?? 'Fill this in.'});
      }
    }
    return problems.length > 0 ? values : {...values, ...kind.derive?.(values)};
  });
  return {rows, header: meta.fields ?? [], problems};
}
