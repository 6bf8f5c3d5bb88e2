import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FlatList, Linking} from 'react-native';
import {placeOrder} from '../../testing/client';
import {axisLabel, axisTop} from '../src/components/charts/money-axis';
import {control, openApp, openTab, program, see, seeNo, setOffline, tap, type} from './support/app';

const comeBackToTheApp = () =>
  act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });

test('a change in the back office shows on the next foreground', async () => {
  const company = await program.newCompany();
  await openApp(company.emails.approver);
  await see('Open balance');
  await company.change('approver', {role: 'buyer', spend_limit: '75'});
  await comeBackToTheApp();
  await seeNo('Open balance');
  await tap(/^Order limit/);
  await see('Orders over $75.00 go to Test Admin for approval');

  await company.change('approver', {approver_email: ''});
  await comeBackToTheApp();
  await see(/every order is placed at once, even one over your \$75\.00 limit/);

  await company.change('approver', {active: 'no'});
  await comeBackToTheApp();
  await see('Work e-mail');
});

test('the representative is one tap away, and a device that cannot call says so', async () => {
  const company = await program.newCompany({
    name: 'Smith & Co',
    rep_email: 'rep+desk@program.example',
    rep_phone: '+1 (800) 555-0100 ext. 12',
  });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openApp(company.emails.buyer);
  await openTab('Account');
  await tap(/^E-mail/);
  openURL.mockRejectedValueOnce(new Error('No app for this link'));
  await tap(/^Call/);
  await see(/cannot make calls/);
  expect(openURL.mock.calls.flat()).toEqual([
    `mailto:rep%2Bdesk@program.example?subject=Smith%20%26%20Co%2C%20account%20${company.accountNumber}`,
    'tel:+18005550100,12',
  ]);
});

test('many addresses can be searched, and a default that cannot be saved stays as it was', async () => {
  const company = await program.newCompany();
  await program.load(
    'addresses',
    Array.from({length: 40}, (_unused, n) => ({
      account_number: company.accountNumber,
      label: `Ward ${n}`,
      line1: '3 Example St',
      city: n === 37 ? 'Duluth' : 'Rochester',
      region: 'MN',
      postal: '55802',
    })),
  );
  await openApp(company.emails.buyer);
  await openTab('Account');
  await tap(/^Default ship-to/);
  await type('Search addresses', 'duluth ward');
  await seeNo('Depot');
  await setOffline(true);
  await tap(/^Ward 37/, 'radio');
  await see(/Your default is unchanged/);
  expect(await control(/^Ward 37/, 'radio')).not.toBeChecked();
  await setOffline(false);
  await tap(/^Ward 37/, 'radio');
  await see('Checkout now starts with Ward 37');
  expect(await control(/^Ward 37/, 'radio')).toBeChecked();
});

test('invoices continue past the page that the phone keeps', async () => {
  const company = await program.newCompany();
  const numbers = Array.from({length: 60}, (_unused, n) => `INV-${100 + n}`);
  await program.load(
    'invoices',
    numbers.map(invoice_number => ({
      account_number: company.accountNumber,
      invoice_number,
      issued: '2020-01-01',
      due: '2020-01-31',
      amount: '10',
      paid: '0',
    })),
  );
  await openApp(company.emails.admin);
  await tap(/^Open balance/);
  await see('INV-100');
  const list = () => screen.UNSAFE_getByType(FlatList);
  await waitFor(() => {
    fireEvent(list(), 'endReached');
    expect(list().props.data.map(invoice => invoice.number)).toEqual(numbers);
  });
});

test('the chart gives every month in words, also for a very large amount', async () => {
  const company = await program.newCompany();
  const sku = await program.newProduct({price: '9999999.99', stock: '999'});
  await placeOrder(await company.signIn('admin'), {[sku]: 999});
  await openApp(company.emails.admin);
  await tap(/spend/);
  await control(/^\w+ \d{4}: \$9,989,999,990\.01, 1 order$/, 'radio');
  const idleMonths = await screen.findAllByRole('radio', {name: /: \$0\.00, 0 orders$/});
  expect(idleMonths).toHaveLength(11);
});

test.each([
  [0, '$10', '$5'],
  [100_000, '$1K', '$500'],
  [100_001, '$1.2K', '$600'],
  [99_999_999, '$1M', '$500K'],
  [250_000_000_000, '$3B', '$1.5B'],
])('an axis for %d cents is marked %s and %s', (cents, top, middle) => {
  expect([axisLabel(axisTop(cents)), axisLabel(axisTop(cents) / 2)]).toEqual([top, middle]);
});
