import {describeProblem, importRefusal} from '@supply/contract/imports';
import {StartupError} from '../platform/errors';
import {addressVariables, operatorVariables, readVariables, urlOf} from '../platform/settings';

export function serverAddress() {
  const {HOST, PORT} = readVariables(addressVariables);
  return urlOf(HOST, PORT);
}

export const isServerRunning = () =>
  fetch(`${serverAddress()}/health`).then(
    response => response.ok,
    () => false,
  );

export function describeRefusal(body: unknown) {
  const {data} = importRefusal.safeParse(body);
  const [, ...others] = data?.problems ?? [];
  if (others.length === 0) {
    return data?.message;
  }
  const lines = data?.problems?.map(problem => `  ${describeProblem(problem)}`) ?? [];
  return ['The file was refused and nothing changed.', ...lines].join('\n');
}

/** The body of the running server's reply to the operator. Any failure stops the command. */
export async function callAsOperator(path: string, file?: Blob) {
  const {OPERATOR_KEY} = readVariables(operatorVariables);
  const response = await fetch(serverAddress() + path, {
    method: file ? 'POST' : 'GET',
    headers: {authorization: `Bearer ${OPERATOR_KEY}`, ...(file && {'content-type': 'text/csv'})},
    body: file,
  }).catch(() => {
    throw new StartupError(
      `No server answers at ${serverAddress()}. Start it with "supply serve", or set HOST and PORT.`,
    );
  });
  if (!response.ok || !response.body) {
    const refusal = describeRefusal(await response.json().catch(() => null));
    throw new StartupError(
      refusal ?? `${serverAddress()} answered with status ${response.status}.`,
    );
  }
  return response.body;
}
