import {z} from 'zod';
import {done, email, requiredText, text} from './fields';
import {route} from './route';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;

const signInCode = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'Enter the six digits from the e-mail.');

const secret = requiredText(200);

const tokens = z.object({
  accessToken: z.string(),
  /** Absent where the token travels as a cookie. */
  refreshToken: z.string().optional(),
});
export type Tokens = z.infer<typeof tokens>;

export const requestCode = route({
  method: 'POST',
  path: '/auth/request',
  summary: 'E-mail a one-time code and link',
  access: 'open',
  body: z.object({email}),
  reply: done,
});

export const verifyCode = route({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Exchange an e-mail address and code, or a link token, for a session',
  access: 'open',
  body: z.object({
    email: email.optional(),
    code: signInCode.optional(),
    token: secret.optional(),
    deviceName: text(80).optional(),
    /** Browsers have no keychain, so they ask for the refresh token as an HttpOnly cookie. */
    cookie: z.boolean().optional(),
  }),
  reply: tokens,
});

const refreshBody = z.object({refreshToken: secret.optional()});

export const refreshSession = route({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Rotate the refresh token and get a new access token',
  access: 'open',
  body: refreshBody,
  reply: tokens,
});

export const signOut = route({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End the session that a refresh token belongs to',
  access: 'open',
  body: refreshBody,
  reply: done,
});
