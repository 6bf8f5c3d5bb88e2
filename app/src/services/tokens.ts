import {onlineManager} from '@tanstack/react-query';
import {jwtDecode} from 'jwt-decode';
import {refreshSession, signOut, type Tokens} from '@supply/contract/auth';
import {SECOND} from '@supply/contract/time';
import {eraseTokens, readTokens, writeTokens} from '../device/credentials';
import {withLock} from '../device/lock';
import {sessionExpired, signedIn, signedOut} from '../features/session';
import {persistor, store} from '../features/store';
import {ApiError} from './api-error';
import {send} from './http';
import {queryClient} from './query-client';

const RENEW_EARLY_MS = 30 * SECOND;

let held: (Tokens & {userId: string; renewAt: number}) | undefined;
let refreshing: Promise<string> | undefined;

const claimsOf = (tokens: Tokens) =>
  jwtDecode<{sub: string; iat: number; exp: number}>(tokens.accessToken);

async function keep(tokens: Tokens) {
  const {sub, iat, exp} = claimsOf(tokens);
  // Counted from now, because the phone's clock need not agree with the server's.
  held = {...tokens, userId: sub, renewAt: Date.now() + (exp - iat) * SECOND - RENEW_EARLY_MS};
  await writeTokens(tokens);
}

async function forget(reason: typeof sessionExpired | typeof signedOut) {
  held = undefined;
  store.dispatch(reason());
  queryClient.clear();
  await Promise.all([eraseTokens(), persistor.flush()]);
}

const storedRefreshToken = async () => (held ?? (await readTokens()))?.refreshToken;

async function refresh() {
  const before = store.getState().session;
  try {
    const tokens = await send(refreshSession, {body: {refreshToken: await storedRefreshToken()}});
    // Meanwhile the user may have signed out, or someone else signed in from another tab.
    const {status, userId} = store.getState().session;
    if (status !== 'signed-in' || claimsOf(tokens).sub !== userId) {
      throw new ApiError(401);
    }
    await keep(tokens);
    return tokens.accessToken;
  } catch (error) {
    if (error instanceof ApiError && error.status === 401 && store.getState().session === before) {
      await forget(sessionExpired);
    }
    throw error;
  }
}

/** A usable access token other than `refused`. Calls that need a new one share one refresh. */
export async function accessToken(refused?: string) {
  const {userId} = store.getState().session;
  if (held?.userId === userId && held.accessToken !== refused && Date.now() < held.renewAt) {
    return held.accessToken;
  }
  refreshing ??= withLock('refresh', refresh).finally(() => (refreshing = undefined));
  return refreshing;
}

export async function beginSession(tokens: Tokens) {
  await keep(tokens);
  queryClient.clear();
  store.dispatch(signedIn(claimsOf(tokens).sub));
  await persistor.flush();
}

/** Offline, it tries again on reconnect, unless someone has signed in by then and owns the cookie. */
const revoke = (refreshToken: string | undefined) =>
  send(signOut, {body: {refreshToken}}).catch(() => {
    const stopWaiting = onlineManager.subscribe(isOnline => {
      if (isOnline) {
        stopWaiting();
        if (refreshToken || store.getState().session.status === 'signed-out') {
          void revoke(refreshToken);
        }
      }
    });
  });

/** Leaves nothing on the phone, whether or not the server can be told. */
export async function endSession() {
  const refreshToken = await storedRefreshToken();
  await forget(signedOut);
  await revoke(refreshToken);
}
