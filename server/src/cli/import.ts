import {openAsBlob} from 'node:fs';
import {readdir, stat} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {importKind, type ImportProblem, type ImportSummary} from '@supply/contract/imports';
import {StartupError} from '../platform/errors';
import {operatorVariables, readVariables, urlOf} from '../platform/settings';

export async function run([path]: string[]) {
  if (!path) {
    throw new StartupError('Usage: supply import PATH');
  }
  const {HOST, PORT, OPERATOR_KEY} = readVariables(operatorVariables);
  const files = (await stat(path)).isDirectory()
    ? (await readdir(path)).map(name => join(path, name))
    : [path];
  for (const kind of importKind.options) {
    for (const file of files.filter(each => basename(each) === `${kind}.csv`)) {
      const response = await fetch(`${urlOf(HOST, PORT)}/operator/import/${kind}`, {
        method: 'POST',
        headers: {authorization: `Bearer ${OPERATOR_KEY}`, 'content-type': 'text/csv'},
        body: await openAsBlob(file),
      });
      if (!response.ok) {
        const {message, problems = []} = (await response.json()) as {
          message: string;
          problems?: ImportProblem[];
        };
        throw new StartupError(
          [
            `${file}: ${message}`,
            ...problems.map(each => `  Row ${each.row}, ${each.column}: ${each.message}`),
          ].join('\n'),
        );
      }
      const {added, changed, unchanged} = (await response.json()) as ImportSummary;
      console.log(`${kind}: ${added} added, ${changed} changed, ${unchanged} unchanged`);
    }
  }
}
