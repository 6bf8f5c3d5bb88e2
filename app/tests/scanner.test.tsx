import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {checkMultiple, openSettings, requestMultiple} from 'react-native-permissions';
import {labelUrlOf} from '@supply/contract/printer-labels';
import {eventually} from '../../testing/client';
import {navigationRef} from '../src/navigation/navigation-ref';
import {createHeldCodes, OUT_OF_VIEW_MS} from '../src/screens/scanner/held-codes';
import {selectCart} from '../src/features/cart';
import {store} from '../src/features/store';
import {http} from '../src/services/http';
import {control, openApp, openTab, program, see, seeNo, setOffline, tap, type} from './support/app';

const PAPER_UPC = '040000000013';
const PAPER = 'Copy Paper, Letter, 10 Reams';
const FIELD = 'SKU or barcode number';

const show = async (...codes) =>
  fireEvent(
    await screen.findByTestId('camera'),
    'objectsScanned',
    codes.map(value => ({value})),
  );
const cartLines = () => selectCart(store.getState()).lines;
const isCameraOn = () => screen.queryByTestId('camera', {includeHiddenElements: true}) !== null;
const setForeground = value => act(async () => focusManager.setFocused(value));

async function openScanner() {
  const company = await program.newCompany();
  await openApp(company.emails.buyer);
  await tap(/^Scan/);
  return company;
}

test('check 2: a valid UPC opens the quick-add sheet, and Add puts 1 unit in the cart', async () => {
  const company = await openScanner();
  const requests = jest.spyOn(http, 'request');
  await show(PAPER_UPC);
  await show(PAPER_UPC);
  await see(PAPER);
  await tap('Add to cart');
  await seeNo('Quick add');
  expect(cartLines()).toMatchObject([{sku: 'PAPER-1', qty: 1}]);

  // The box is still in view, and another comes beside it.
  await show(`0${PAPER_UPC}`, 'CHAIR-1');
  await see('Mesh Task Chair');
  const lookups = requests.mock.calls.filter(([{url}]) => url === '/scan');
  expect(lookups.map(([{params}]) => params.code)).toEqual([PAPER_UPC, 'CHAIR-1']);
  requests.mockRestore();

  const buyer = await company.signIn('buyer');
  await eventually(async () => (await buyer.get('/cart')).lines[0]?.qty === 1);
});

test('check 3: an unknown code shows "Item not found", leaves the cart and keeps scanning', async () => {
  await openScanner();
  await show('4006381333931');
  await see('Item not found');
  expect(cartLines()).toEqual([]);

  await show('PEN-OLD');
  await see(/cannot be ordered now/);
  await seeNo('Item not found');
  expect(await control('Add to cart')).toBeDisabled();
});

test('without the camera, codes are typed and the settings are one tap away', async () => {
  requestMultiple.mockResolvedValueOnce({camera: 'blocked'});
  await openScanner();
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalledWith('application');
  expect(isCameraOn()).toBe(false);

  await tap('Look up');
  await see('Enter a SKU or a barcode number.');
  await type(FIELD, 'paper 1');
  await tap('Look up');
  await type(`Quantity of ${PAPER}`, '4');
  await tap('Add to cart');
  expect(cartLines()).toMatchObject([{sku: 'PAPER-1', qty: 4}]);

  checkMultiple.mockResolvedValueOnce({camera: 'granted'});
  await setForeground(false);
  await setForeground(true);
  fireEvent(await screen.findByTestId('camera'), 'error', new Error('No camera'));
  await see('The camera did not start');
});

test('the camera runs only while the Scanner is in front', async () => {
  await openScanner();
  await screen.findByTestId('camera');
  await setForeground(false);
  expect(isCameraOn()).toBe(false);
  await setForeground(true);
  expect(isCameraOn()).toBe(true);
  await openTab('Cart');
  await waitFor(() => expect(isCameraOn()).toBe(false));
});

test('offline it says why, and the code in view is looked up on reconnect', async () => {
  await openScanner();
  await setOffline(true);
  await see(/needs a connection/);
  expect(await control('Look up')).toBeDisabled();
  await show(PAPER_UPC);
  await setOffline(false);
  await show(PAPER_UPC);
  await see(PAPER);
});

test('for the finder, a cartridge goes back there instead of opening the sheet', async () => {
  await openScanner();
  await act(async () => navigationRef.setParams({for: 'finder'}));
  await show('040000000075');
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({name: 'Finder', params: {q: 'TONER-K'}}),
  );
  await seeNo('Quick add');
});

test("a printer's label opens that printer, even offline", async () => {
  const id = '0b0e7c52-5c0c-4b6e-9d57-3f1f4f1f8a10';
  await openScanner();
  await setOffline(true);
  await show(labelUrlOf(program.url, id));
  expect(navigationRef.getCurrentRoute()).toMatchObject({name: 'SavedPrinter', params: {id}});
});

test('a code counts again only after it has been out of view', () => {
  let now = 0;
  const held = createHeldCodes(() => now);
  held.hold(PAPER_UPC);
  for (let frame = 0; frame < 3; frame++) {
    now += OUT_OF_VIEW_MS;
    expect(held.newAmong([`https://id.example/01/00${PAPER_UPC}`])).toEqual([]);
  }
  now += OUT_OF_VIEW_MS + 1;
  expect(held.newAmong([PAPER_UPC])).toEqual([PAPER_UPC]);
});
