import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {hasZodFastifySchemaValidationErrors} from 'fastify-type-provider-zod';
import {ApiError} from '../platform/errors';

const MAX_FIELDS_NAMED = 20;

function asRefusal(error: FastifyError) {
  if (error instanceof ApiError) {
    return error;
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields: Record<string, string> = {};
    for (const {instancePath, message} of error.validation.slice(0, MAX_FIELDS_NAMED)) {
      fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= message ?? 'Not valid.';
    }
    const summary = Object.entries(fields).map(([field, message]) => `${field}: ${message}`);
    return new ApiError(400, 'invalid_input', summary.join(' '), {fields});
  }
  const {statusCode = 500} = error;
  return statusCode < 500 ? new ApiError(statusCode, 'bad_request', error.message) : undefined;
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = asRefusal(error);
  if (!refusal) {
    request.log.error({err: error}, 'Request failed');
    return reply
      .status(500)
      .send({code: 'server_error', message: 'Something went wrong on our side. Try again.'});
  }
  return reply
    .status(refusal.status)
    .send({code: refusal.code, message: refusal.message, ...refusal.details});
}
