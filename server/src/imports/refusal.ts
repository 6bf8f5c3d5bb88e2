import {describeProblem, type ImportProblem} from '@supply/contract/imports';
import {ApiError} from '../platform/errors';

export const MAX_PROBLEMS = 100;
const MAX_QUOTED_LENGTH = 60;

/** A value from the file, fit to show in a message or a terminal. */
export const quoted = (value: string) =>
  `"${value.slice(0, MAX_QUOTED_LENGTH).replace(/\p{C}/gu, ' ')}${value.length > MAX_QUOTED_LENGTH ? '…' : ''}"`;

export const refusal = (first: ImportProblem, ...rest: ImportProblem[]) =>
  new ApiError(
    422,
    'import_refused',
    `The file was refused and nothing changed. ${describeProblem(first)}`,
    {problems: [first, ...rest].slice(0, MAX_PROBLEMS)},
  );

export function refuseIfAny(problems: ImportProblem[]) {
  const [first, ...rest] = problems.toSorted((a, b) => (a.row ?? 0) - (b.row ?? 0));
  if (first) {
    throw refusal(first, ...rest);
  }
}
