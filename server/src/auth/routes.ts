import type {FastifyReply, FastifyRequest} from 'fastify';
import {refreshSession, requestCode, signOut, verifyCode} from '@supply/contract/auth';
import {MINUTE, SECOND} from '@supply/contract/time';
import {limitAttempts} from '../platform/attempts';
import type {Context} from '../platform/context';
import {DONE, endpoint} from '../platform/endpoint';
import {invalid} from '../platform/errors';
import {endSession, rotateSession, SESSION_IDLE_MS, startSession} from './sessions';
import {redeemCode, redeemLink, sendSignInCode} from './sign-in';

const COOKIE = 'supply_refresh';
const COOKIE_PATH = '/auth';

/** Generous, because a whole office signs in from behind one address. */
const limitByAddress = (ctx: Context, request: FastifyRequest) =>
  limitAttempts(ctx, `sign-in:${request.ip}`, {max: 300, perMs: MINUTE});

function intoCookie(
  ctx: Context,
  reply: FastifyReply,
  tokens: {accessToken: string; refreshToken: string},
) {
  reply.setCookie(COOKIE, tokens.refreshToken, {
    path: COOKIE_PATH,
    httpOnly: true,
    sameSite: 'strict',
    secure: ctx.publicUrl().startsWith('https:'),
    maxAge: SESSION_IDLE_MS / SECOND,
  });
  return {accessToken: tokens.accessToken};
}

function redeem(
  ctx: Context,
  {email, code, token}: {email?: string; code?: string; token?: string},
) {
  if (token) {
    return redeemLink(ctx, token);
  }
  if (!email || !code) {
    throw invalid(
      email ? 'code' : 'email',
      'Send an e-mail address and its code, or a link token.',
    );
  }
  return redeemCode(ctx, email, code);
}

export const authRoutes = [
  endpoint(requestCode, async ({ctx, body, request}) => {
    await limitByAddress(ctx, request);
    await sendSignInCode(ctx, body.email);
    return DONE;
  }),

  endpoint(verifyCode, async ({ctx, body, request, reply}) => {
    await limitByAddress(ctx, request);
    const tokens = await startSession(
      ctx,
      await redeem(ctx, body),
      body.deviceName || 'Unknown device',
    );
    return body.cookie ? intoCookie(ctx, reply, tokens) : tokens;
  }),

  endpoint(refreshSession, async ({ctx, body, request, reply}) => {
    const tokens = await rotateSession(ctx, body.refreshToken ?? request.cookies[COOKIE] ?? '');
    return body.refreshToken ? tokens : intoCookie(ctx, reply, tokens);
  }),

  endpoint(signOut, async ({ctx, body, request, reply}) => {
    await endSession(ctx, body.refreshToken ?? request.cookies[COOKIE] ?? '');
    reply.clearCookie(COOKIE, {path: COOKIE_PATH});
    return DONE;
  }),
];
