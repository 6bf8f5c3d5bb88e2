import {Platform} from 'react-native';
import * as Keychain from 'react-native-keychain';
import type {Tokens} from '@supply/contract/auth';

const ENTRY = {service: 'supply.session'};

/** What sign-in tells the server about this device. */
export const DEVICE: {deviceName: string; cookie: boolean} = {
  deviceName: Platform.OS === 'android' ? `${Platform.constants.Model} (Android)` : 'iPhone',
  cookie: false,
};

export async function readTokens(): Promise<Tokens | undefined> {
  const entry = await Keychain.getGenericPassword(ENTRY);
  return entry ? (JSON.parse(entry.password) as Tokens) : undefined;
}

export async function writeTokens(tokens: Tokens) {
  await Keychain.setGenericPassword('session', JSON.stringify(tokens), {
    ...ENTRY,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export async function eraseTokens() {
  await Keychain.resetGenericPassword(ENTRY);
}
