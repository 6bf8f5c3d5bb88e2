import fc from 'fast-check';
import {expect, test} from 'vitest';
import {indexModels, searchModels} from './model-search';

const MODELS = {
  Brother: ['HL-4040', 'HL-4040CDN', 'HL-4040CN', 'HL-L2350DW', 'MFC-9440CN'],
  Canon: ['MP240', 'PIXMA iP100', 'iPF100'],
  HP: [
    'Colour LaserJet 2550',
    'DeskJet 1220',
    'LaserJet 1320',
    'LaserJet 1320tn',
    'LaserJet P2055',
    'LaserJet Pro 400 M401dn',
    'LaserJet Pro MFP M428fdw',
  ],
  OKI: ['OKIFAX 4500'],
  Xerox: ['WorkCentre 7132'],
};
const index = indexModels(
  Object.entries(MODELS).flatMap(([brand, models]) =>
    models.map(model => ({id: model, brand, model, compatibleSkus: []})),
  ),
);
const find = (q, filters = {}) =>
  searchModels(index, {q, ...filters}).map(({entry, match}) => `${entry.printer.model} ${match}`);

test.each([
  ['hl4040cn', 'HL-4040CN'],
  ['HL 4040 CN', 'HL-4040CN'],
  ['4040cn', 'HL-4040CN'],
  ['Brother HL-4040CN color laser printer', 'HL-4040CN'],
  ['brother hl-4040', 'HL-4040'],
  ['brohter hl4040', 'HL-4040'],
  ['brotherhll2350dw', 'HL-L2350DW'],
  ['l2350dw', 'HL-L2350DW'],
  ['lazerjet 1320', 'LaserJet 1320'],
  ['laser jet 1320', 'LaserJet 1320'],
  ['hplazerjetp2055', 'LaserJet P2055'],
  ['Hewlett-Packard LaserJet 1320 printer', 'LaserJet 1320'],
  ['toner for 1320 laserjet hp', 'LaserJet 1320'],
  ['color laserjet 2550', 'Colour LaserJet 2550'],
  ['m401dn', 'LaserJet Pro 400 M401dn'],
  ['M428fdw MFP', 'LaserJet Pro MFP M428fdw'],
  ['okifax 4500', 'OKIFAX 4500'],
  ['work center 7132', 'WorkCentre 7132'],
])('"%s" is exactly %s', (typed, model) => {
  expect(find(typed)[0]).toBe(`${model} exact`);
});

test('an exact model ranks above its longer siblings', () => {
  expect(find('4040')).toEqual(['HL-4040 exact', 'HL-4040CN longer', 'HL-4040CDN longer']);
});

test('a suffix or series that the data lacks offers the near model, unless one is exact', () => {
  expect(find('1320nw')).toEqual(['LaserJet 1320 near', 'LaserJet 1320tn near']);
  expect(find('pixma mp240')).toEqual(['MP240 near']);
  expect(find('1320tn')).toEqual(['LaserJet 1320tn exact']);
});

test.each(['laserjet 1321', '1230', '13200', '320', 'deskjet 1320', 'brother 1320', 'mfc 4040'])(
  '"%s" finds nothing, because it is another printer',
  typed => expect(find(typed)).toEqual([]),
);

test('a two-letter series is never read as part of another', () => {
  expect(find('ip 100')).toEqual(['PIXMA iP100 exact']);
});

test('an unfinished model lists what it could become, within the chosen brand', () => {
  expect(find('laserjet 13')).toEqual(['LaserJet 1320 partial', 'LaserJet 1320tn partial']);
  expect(find('desk')).toEqual(['DeskJet 1220 partial']);
  expect(find('m', {brand: 'brother'})).toEqual(['MFC-9440CN partial']);
});

test('whatever is typed, every result holds its digits as typed', () => {
  const typed = fc.tuple(fc.constantFrom('', 'hl', 'lazerjet', 'hp'), fc.nat(5000), fc.string());
  fc.assert(
    fc.property(typed, ([series, number, rest]) =>
      find(`${series} ${number} ${rest.replace(/\d/g, '')}`).every(found =>
        found.includes(String(number)),
      ),
    ),
    {seed: 6, numRuns: 2000},
  );
});
