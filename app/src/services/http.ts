import {onlineManager} from '@tanstack/react-query';
import axios, {isAxiosError, isCancel} from 'axios';
import type {ErrorBody} from '@supply/contract/fields';
import type {Route, RouteInput, RouteReply} from '@supply/contract/route';
import {getHealth} from '@supply/contract/service';
import {SECOND} from '@supply/contract/time';
import {API_URL} from '../device/api-address';
import {ApiError} from './api-error';

export const http = axios.create({
  baseURL: API_URL,
  timeout: 15 * SECOND,
  paramsSerializer: {indexes: null},
});

/** Only a real reply, or the lack of one, decides whether the app is online. */
export async function checkConnection() {
  const isReachable = await http
    .get(getHealth.path, {timeout: 5 * SECOND, validateStatus: null})
    .then(
      () => true,
      () => false,
    );
  onlineManager.setOnline(isReachable);
}

export interface SendOptions {
  signal?: AbortSignal;
  bearer?: string;
}

/** Calls a route as it is, with no session handling. */
export async function send<R extends Route>(
  route: R,
  input: RouteInput<R>,
  {signal, bearer}: SendOptions = {},
) {
  const {
    params = {},
    query,
    headers,
    body,
  } = input as {
    params?: Record<string, string>;
    query?: object;
    headers?: Record<string, string>;
    body?: unknown;
  };
  try {
    const {data} = await http.request<RouteReply<R>>({
      method: route.method,
      url: route.path.replace(/:(\w+)/g, (_match, name: string) =>
        encodeURIComponent(params[name] ?? ''),
      ),
      params: query,
      data: route.method === 'GET' ? undefined : (body ?? {}),
      headers: {...headers, ...(bearer && {authorization: `Bearer ${bearer}`})},
      signal,
    });
    onlineManager.setOnline(true);
    return data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError<ErrorBody>(error)) {
      throw error;
    }
    if (!error.response) {
      void checkConnection();
    }
    throw new ApiError(error.response?.status ?? 0, error.response?.data);
  }
}
