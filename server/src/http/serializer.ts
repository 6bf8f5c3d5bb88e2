import type {FastifySerializerCompiler} from 'fastify';
import {z} from 'zod';
import {JsonText} from '../platform/endpoint';

/** Passing a reply through its schema drops every field that the contract does not name. */
export const serializerFor: FastifySerializerCompiler<z.ZodType> = ({schema}) => {
  let fast: z.ZodType | undefined;
  return reply =>
    reply instanceof JsonText
      ? reply.text
      : JSON.stringify((fast ??= z.compile(schema)).parse(reply));
};
