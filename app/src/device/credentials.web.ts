import type * as Phone from './credentials';

const SYSTEMS = ['Android', 'iPhone', 'iPad', 'Windows', 'Mac', 'Linux'];
const system = SYSTEMS.find(name => navigator.userAgent.includes(name));

export const DEVICE: typeof Phone.DEVICE = {
  deviceName: system ? `Browser on ${system}` : 'Browser',
  cookie: true,
};

// A browser has no keychain. Its refresh token is an HttpOnly cookie, which scripts never see.
export const readTokens: typeof Phone.readTokens = async () => undefined;
export const writeTokens: typeof Phone.writeTokens = async () => {};
export const eraseTokens: typeof Phone.eraseTokens = async () => {};
