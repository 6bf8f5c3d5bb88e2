import {act, fireEvent, screen} from '@testing-library/react-native';
import {centsIn} from '../src/screens/shop/filters';
import {http} from '../src/services/http';
import {control, openApp, openTab, program, see, seeNo, setOffline, tap, type} from './support/app';

async function openShop() {
  await openApp((await program.newCompany()).emails.buyer);
  await openTab('Shop');
  await see('Categories');
}

test('results stay while the next load, and a slow earlier reply never replaces them', async () => {
  await openShop();
  await type('Search products', 'ground coffee');
  await see(/^\d+ results?$/);

  let release;
  let held;
  const isHeld = new Promise(resolve => (held = resolve));
  const interceptor = http.interceptors.response.use(async response => {
    if (response.data?.items?.[0]?.sku === 'CHAIR-1') {
      held();
      await new Promise(resolve => (release = resolve));
    }
    return response;
  });
  await type('Search products', 'mesh task chair');
  await isHeld;
  expect(screen.getByText('SKU COFFEE-1')).toBeTruthy();
  await type('Search products', 'desktop stapelr');
  await see('SKU STAPLER-1');
  await see('desktop stapler');
  await act(async () => release());
  http.interceptors.response.eject(interceptor);
  expect(screen.queryByText('SKU CHAIR-1')).toBeNull();
  expect(screen.getByText('SKU STAPLER-1')).toBeTruthy();
});

test('filters can be removed, a used search is remembered, and offline search says why it is off', async () => {
  await openShop();
  await type('Search products', 'desktop stapler');
  await see(/^\d+ results?$/);
  fireEvent(screen.getByLabelText('Search products'), 'submitEditing');
  await tap('Filters');
  await type('From ($)', 'lots');
  await see('Enter an amount, such as 12.50.');
  await type('From ($)', '9,000');
  await tap('Show 0 results');
  await control('Remove $9,000 and up');
  await tap('Clear filters');
  await see('SKU STAPLER-1');

  await tap('Clear search');
  await tap('desktop stapler');
  await seeNo('Categories');
  await setOffline(true);
  await see('Search needs a connection');
  expect(screen.getByLabelText('Search products').props.editable).toBe(false);
});

test.each([
  ['', undefined],
  ['$1,200.5', 120050],
  ['12,50', 1250],
  ['19.99', 1999],
  ['1e3', NaN],
  ['.', NaN],
  ['99999999999', NaN],
])('the price %p is %p cents', (typed, cents) => expect(centsIn(typed)).toBe(cents));
