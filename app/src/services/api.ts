import type {Route, RouteInput} from '@supply/contract/route';
import {ApiError} from './api-error';
import {send} from './http';
import {accessToken} from './tokens';

/** Calls a route of the contract as the signed-in user. A 401 triggers one refresh. */
export async function call<R extends Route>(route: R, input: RouteInput<R>, signal?: AbortSignal) {
  const bearer = await accessToken();
  try {
    return await send(route, input, {signal, bearer});
  } catch (error) {
    if (error instanceof ApiError && error.status === 401) {
      return send(route, input, {signal, bearer: await accessToken(bearer)});
    }
    throw error;
  }
}
