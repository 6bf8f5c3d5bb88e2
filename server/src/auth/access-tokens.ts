import {jwtVerify, SignJWT} from 'jose';
import {MINUTE, shifted} from '@supply/contract/time';
import type {Context} from '../platform/context';
import {unauthorized} from '../platform/errors';

const LIFETIME_MS = 15 * MINUTE;

export const signAccessToken = ({signingKey, now}: Context, userId: string, sessionId: string) =>
  new SignJWT({sid: sessionId})
    .setProtectedHeader({alg: 'HS256'})
    .setSubject(userId)
    .setIssuedAt(now())
    .setExpirationTime(shifted(now(), LIFETIME_MS))
    .sign(signingKey);

export async function sessionIdIn({signingKey, now}: Context, token: string) {
  try {
    const {payload} = await jwtVerify<{sid: string}>(token, signingKey, {
      algorithms: ['HS256'],
      currentDate: now(),
    });
    return payload.sid;
  } catch {
    throw unauthorized();
  }
}
