import type {FastifyReply, FastifyRequest} from 'fastify';
import type {ParsedInput, Route, RouteReply} from '@supply/contract/route';
import type {Caller, Staff} from './caller';
import type {Context} from './context';

export interface IdentityFor {
  open: undefined;
  user: Caller;
  approver: Caller;
  store: Staff;
  operator: undefined;
}

type Call<R extends Route> = ParsedInput<R> & {
  ctx: Context;
  caller: IdentityFor[R['access']];
  request: FastifyRequest;
  reply: FastifyReply;
};

/** A reply that the database has already written as JSON. It is sent unchecked. */
export class JsonText {
  constructor(readonly text: string) {}
}

export interface Endpoint {
  route: Route;
  handle: (call: never) => Promise<unknown>;
}

/** Pairs a route of the contract with its handler, which gets checked input and a checked caller. */
export const endpoint = <R extends Route>(
  route: R,
  handle: (call: Call<R>) => Promise<RouteReply<R> | JsonText | FastifyReply>,
): Endpoint => ({route, handle});

export const DONE = {ok: true} as const;
