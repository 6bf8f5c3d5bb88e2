import type {ErrorBody} from '@supply/contract/fields';

const NO_REPLY: ErrorBody = {
  code: 'no_reply',
  message: 'Could not reach the server. Check your connection.',
};
const UNREADABLE: ErrorBody = {code: 'server_error', message: 'Something went wrong. Try again.'};
const WORTH_RETRYING = [401, 408, 429];

export class ApiError extends Error {
  readonly body: ErrorBody;

  /** `status` is 0 when no reply came. A proxy's error page has no usable body. */
  constructor(
    readonly status: number,
    body?: Partial<ErrorBody>,
  ) {
    const known =
      body?.code && body.message ? (body as ErrorBody) : status === 0 ? NO_REPLY : UNREADABLE;
    super(known.message);
    this.body = known;
  }
}

/** The server understood and said no, so sending the same again is pointless. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  error.status >= 400 &&
  error.status < 500 &&
  !WORTH_RETRYING.includes(error.status);

export const messageOf = (error: unknown) =>
  error instanceof ApiError ? error.message : UNREADABLE.message;

export const codeOf = (error: unknown) => (error instanceof ApiError ? error.body.code : undefined);

export const fieldErrorsOf = (error: unknown) =>
  (error instanceof ApiError && error.body.fields) || {};
