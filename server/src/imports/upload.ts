import type {FastifyRequest} from 'fastify';
import {ApiError} from '../platform/errors';
import {type Limits, tooLarge} from './limits';

/** Takes in the whole file first, so that a slow sender never holds a transaction open. */
export async function receiveFile({headers, raw}: FastifyRequest, limits: Limits) {
  if (!/^(text\/csv|application\/octet-stream)/i.test(headers['content-type'] ?? '')) {
    throw new ApiError(415, 'bad_request', 'Send the file itself, with Content-Type: text/csv.');
  }
  const size = Number(headers['content-length'] ?? limits.bytes);
  if (size > limits.bytes) {
    throw tooLarge(limits);
  }
  // Pages that are never written take no memory, and joining chunks would take twice the file's size.
  const bytes = Buffer.allocUnsafe(size);
  let received = 0;
  try {
    for await (const chunk of raw.iterator({destroyOnReturn: false}) as AsyncIterable<Buffer>) {
      chunk.copy(bytes, received);
      received += chunk.length;
      if (received > size) {
        break;
      }
    }
  } catch {
    throw new ApiError(400, 'bad_request', 'The upload was cut off. Send the file again.');
  }
  if (received > size) {
    raw.resume();
    throw tooLarge(limits);
  }
  return bytes.subarray(0, received);
}
