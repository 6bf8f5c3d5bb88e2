import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {programAt} from '../../../testing/client';
import {App} from '../../src/App';
import {checkConnection, http} from '../../src/services/http';
import {queryClient} from '../../src/services/query-client';
import {endSession} from '../../src/services/tokens';

configure({asyncUtilTimeout: 30_000});

// A real server answers in its own time, outside any `act`.
const logError = console.error;
console.error = (...args) => String(args[0]).includes('not wrapped in act') || logError(...args);

/** The real server, with the fixtures of `testing/`. */
export const program = programAt(process.env.TEST_API_URL);

let isOffline = false;
http.interceptors.request.use(request =>
  isOffline ? Promise.reject(new AxiosError('Network Error')) : request,
);

export async function setOffline(value) {
  isOffline = value;
  await act(checkConnection);
}

export const see = text => screen.findAllByText(text).then(([first]) => first);
export const seeNo = text => waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
export const control = (name, role = 'button') =>
  screen.findAllByRole(role, {name}).then(([first]) => first);
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Waits until the control is there and enabled. */
export async function tap(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, {name, disabled: false}))[0]);
}

export const openTab = name => tap(new RegExp(`^${name}`), 'tab');

export async function signIn(email) {
  await type('Work e-mail', email);
  const {code} = await program.nextCode(email, () => tap('Send code'));
  await type('Six-digit code', code);
  await see(/^Hello, /);
}

/** Starts the app and, given an address, signs in through its screens. */
export async function openApp(email?) {
  render(<App />);
  if (email) {
    await signIn(email);
  }
}

afterEach(async () => {
  cleanup();
  await setOffline(false);
  await endSession();
});

// Cached queries would keep timers, and with them Jest, alive.
const {queries, mutations} = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: {...queries, gcTime: Infinity},
  mutations: {...mutations, gcTime: Infinity},
});
