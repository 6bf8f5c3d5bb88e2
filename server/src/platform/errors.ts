/** A refusal that the caller can act on. Its message is shown to people as it is. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

/** Stops a command with its message alone, without a stack trace. */
export class StartupError extends Error {}

export const invalid = (field: string, message: string) =>
  new ApiError(400, 'invalid_input', message, {fields: {[field]: message}});

export const unauthorized = (message = 'Sign in again.') =>
  new ApiError(401, 'unauthorized', message);

export const forbidden = (message: string) => new ApiError(403, 'forbidden', message);

export const notFound = (what: string) => new ApiError(404, 'not_found', `${what} not found.`);

export const conflict = (code: string, message: string, details?: Record<string, unknown>) =>
  new ApiError(409, code, message, details);

/** The row, or a 404 that names what was looked for. */
export function found<T>(row: T | undefined, what: string): T {
  if (row === undefined) {
    throw notFound(what);
  }
  return row;
}
