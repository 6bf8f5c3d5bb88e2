import type {z} from 'zod';

/**
 * Who may call a route. `approver` includes admins. `store` takes a store's counter key or the
 * operator key.
 */
export type Access = 'open' | 'user' | 'approver' | 'store' | 'operator';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Parameters are written `:name`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  /** Absent where the reply is not JSON. */
  reply?: z.ZodType;
}

/** Declares a route once, for the server's validation, the app's calls and the OpenAPI file. */
export const route = <const R extends Route>(definition: R) => definition;

type Part = 'params' | 'query' | 'headers' | 'body';

export type RouteInput<R extends Route> = {[P in Part & keyof R]: z.input<R[P]>};
export type ParsedInput<R extends Route> = {[P in Part & keyof R]: z.output<R[P]>};
export type RouteReply<R extends Route> = R['reply'] extends z.ZodType
  ? z.output<R['reply']>
  : unknown;
