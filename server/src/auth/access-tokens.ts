import {randomUUID} from 'node:crypto';
import {jwtVerify, SignJWT} from 'jose';
import {LRUCache} from 'lru-cache';
import {MINUTE, SECOND, shifted} from '@supply/contract/time';
import type {Context} from '../platform/context';
import {unauthorized} from '../platform/errors';

const LIFETIME_MS = 15 * MINUTE;

export const signAccessToken = ({signingKey, now}: Context, userId: string, sessionId: string) =>
  new SignJWT({sid: sessionId})
    .setProtectedHeader({alg: 'HS256'})
    .setSubject(userId)
    // Without it, two tokens of one second would be the same, and the app could not tell old from new.
    .setJti(randomUUID())
    .setIssuedAt(now())
    .setExpirationTime(shifted(now(), LIFETIME_MS))
    .sign(signingKey);

/** Checking a signature costs more than the rest of a simple request, and its outcome never changes. */
const verified = new LRUCache<string, {signingKey: Buffer; sid: string; exp: number}>({
  max: 10_000,
});

async function verify({signingKey, now}: Context, token: string) {
  const {payload} = await jwtVerify<{sid: string; exp: number}>(token, signingKey, {
    algorithms: ['HS256'],
    currentDate: now(),
  }).catch(() => Promise.reject(unauthorized()));

  verified.set(token, {signingKey, sid: payload.sid, exp: payload.exp});
  return payload.sid;
}

export function sessionIdIn(ctx: Context, token: string) {
  const known = verified.get(token);
  const isGood = known?.signingKey === ctx.signingKey && ctx.now().getTime() < known.exp * SECOND;
  return isGood ? known.sid : verify(ctx, token);
}
