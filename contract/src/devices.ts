import {z} from 'zod';
import {done, idParams, pageOf, pageQuery, timestamp} from './fields';
import {route} from './route';

export const device = z.object({
  id: z.string(),
  name: z.string(),
  /** The device that is asking. */
  current: z.boolean(),
  signedInAt: timestamp,
  lastUsedAt: timestamp,
});
export type Device = z.infer<typeof device>;

export const listDevices = route({
  method: 'GET',
  path: '/account/devices',
  summary: 'Where the caller is signed in, last used first',
  access: 'user',
  query: pageQuery,
  reply: pageOf(device),
});

export const signOutDevice = route({
  method: 'DELETE',
  path: '/account/devices/:id',
  summary: "Sign one of the caller's devices out, at once",
  access: 'user',
  params: idParams,
  reply: done,
});

export const signOutOtherDevices = route({
  method: 'DELETE',
  path: '/account/other-devices',
  summary: 'Sign the caller out everywhere but on this device',
  access: 'user',
  reply: done,
});
