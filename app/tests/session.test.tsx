import {act, waitFor} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {getGenericPassword} from 'react-native-keychain';
import {getProfile} from '@supply/contract/profile';
import {store} from '../src/features/store';
import {call} from '../src/services/api';
import {http} from '../src/services/http';
import {openApp, openTab, program, see, setOffline, signIn, tap, type} from './support/app';

const heldTokens = async () => JSON.parse((await getGenericPassword()).password);

/** Makes the server refuse the current access token, and passes each refresh request to `onRefresh`. */
async function withRefusedToken(onRefresh, work) {
  const {accessToken} = await heldTokens();
  const interceptor = http.interceptors.request.use(request => {
    if (request.headers.authorization === `Bearer ${accessToken}`) {
      request.headers.authorization = 'Bearer expired';
    }
    return request.url === '/auth/refresh' ? onRefresh(request) : request;
  });
  await work().finally(() => http.interceptors.request.eject(interceptor));
}

test('an address with no account is told so beside the field', async () => {
  await openApp();
  await type('Work e-mail', 'nobody@nowhere.example');
  await tap('Send code');
  expect(await see(/^No account uses this e-mail address/)).toBeVisible();
});

test('parallel 401s share one refresh, and the keychain holds its result', async () => {
  await openApp((await program.newCompany()).emails.buyer);
  const before = await heldTokens();
  const onRefresh = jest.fn(request => request);
  await withRefusedToken(onRefresh, () => Promise.all([1, 2, 3].map(() => call(getProfile, {}))));
  expect(onRefresh).toHaveBeenCalledTimes(1);
  expect((await heldTokens()).refreshToken).not.toBe(before.refreshToken);
});

test('a refresh that fails with a server error signs nobody out', async () => {
  await openApp((await program.newCompany()).emails.buyer);
  const fail = request => Promise.reject(new AxiosError('Down', '', request, null, {status: 503}));
  await withRefusedToken(fail, () =>
    expect(call(getProfile, {})).rejects.toMatchObject({status: 503}),
  );
  expect(store.getState().session.status).toBe('signed-in');
});

test('a refused refresh leads to Sign-in, and an unsynced cart waits for the same user', async () => {
  const company = await program.newCompany();
  await openApp(company.emails.buyer);
  await openTab('Shop');
  await type('Search products', 'gel pens');
  await see(/^1 result/);
  await program.nobody.post('/auth/sign-out', await heldTokens());
  await tap(/^Add Gel Pens/);
  await see('Your session has ended');
  expect(store.getState().copies).toEqual({});
  await signIn(company.emails.buyer);
  const buyer = await company.signIn('buyer');
  await waitFor(async () =>
    expect((await buyer.get('/cart')).lines).toMatchObject([{sku: 'PEN-1', qty: 1}]),
  );
});

test('a sign-out while offline reaches the server on reconnect', async () => {
  const company = await program.newCompany();
  await openApp(company.emails.buyer);
  const otherPhone = await company.signIn('buyer');
  await openTab('Account');
  await setOffline(true);
  await tap('Sign out');
  await tap('Yes, sign out');
  await see('Work e-mail');
  expect(await getGenericPassword()).toBe(false);
  expect((await otherPhone.get('/account/devices')).items).toHaveLength(2);
  await act(() => setOffline(false));
  await waitFor(async () =>
    expect((await otherPhone.get('/account/devices')).items).toHaveLength(1),
  );
});
