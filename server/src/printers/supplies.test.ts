import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {colorsNeeded, fullSet} from '@supply/contract/full-set';
import {suppliesIn, YIELD_TIERS} from '@supply/contract/supplies';
import {groupSupplies} from './group-supplies';
import {factsOf} from './supply-facts';

function listed(sku, color, columns = {}) {
  const row = {
    name: 'Cartridge',
    uom: 'Each',
    priceCents: 6000,
    supplyType: 'toner',
    pageYield: 2000,
    inStock: true,
    isOriginal: true,
    discontinued: false,
    color,
    ...columns,
  };
  return {...factsOf(row), product: {sku, ...row}, isOriginal: row.isOriginal, replacement: null};
}
const skusOf = supplies => supplies.map(supply => supply.product.sku).join(' ');
const tiersOf = supplies => suppliesIn(groupSupplies(supplies)).map(supply => supply.yieldTier);

describe('groups', () => {
  test('unevenly spelled colors share a group, and everything else has its own', () => {
    const groups = groupSupplies([
      listed('waste', 'Black', {name: 'Waste Toner Box'}),
      listed('drum', 'Black', {supplyType: 'drum'}),
      listed('cmyk', 'black, cyan, Magenta, yellow'),
      listed('cmy', 'Yellow,Cyan,Magenta'),
      listed('tri', 'Tri-colour'),
      listed('pc', 'Cyan', {name: 'BCI-6PC Photo Cyan'}),
      listed('lm', 'Light magenta'),
      listed('vlm', 'Vivid light magenta'),
      listed('y1', 'yellow'),
      listed('y2', ' Yellow'),
      listed('k', null, {name: 'Black Toner'}),
      listed('unknown', null),
    ]);
    expect(groups.map(({title, supplies}) => `${title}: ${skusOf(supplies)}`)).toEqual([
      'Black: k',
      'Yellow: y1 y2',
      'Light magenta: lm vlm',
      'Photo cyan: pc',
      'Tri-color: cmy tri',
      'Multi-color: cmyk',
      'Color not listed: unknown',
      'Drums: drum',
      'Maintenance parts: waste',
    ]);
  });

  test("yield tiers come from the printer's own cartridges, and close yields share one", () => {
    const blacks = yields => yields.map(pageYield => listed('k', 'Black', {pageYield}));
    expect(tiersOf(blacks([9000, null, 1200, 3000, 3100]))).toEqual([
      'standard',
      'high',
      'high',
      'extra_high',
      null,
    ]);
    expect(tiersOf(blacks([9000, 30000]))).toEqual(['standard', 'high']);
  });

  test('a color listed only in the large size is still high yield', () => {
    const sizes = [1500, 4000].map(pageYield => listed('c', 'Cyan', {pageYield}));
    expect(tiersOf([...sizes, listed('m', 'Magenta', {pageYield: 4000})]).at(-1)).toBe('high');
  });
});

describe('cost per page', () => {
  test('a multipack counts its units, and the lowest that is still sold is marked', () => {
    const [{supplies}] = groupSupplies([
      listed('single', 'Black'),
      listed('twin', 'Black', {name: 'Twin Pack', packCount: 2, priceCents: 10000}),
      listed('gone', 'Black', {priceCents: 2000, discontinued: true}),
    ]);
    expect(supplies.map(each => [each.costPerPageCents, each.isLowestCost])).toEqual([
      [3, false],
      [2.5, true],
      [1, false],
    ]);
  });

  test.each([
    {pageYield: null},
    {pageYield: 0},
    {color: 'Cyan,Magenta,Yellow', packCount: 3},
    {supplyType: 'ribbon'},
    {uom: 'Pack'},
    ...[
      'Original Black 2 pc(s)',
      'Black Ink (3 Per Box )',
      'Twinpack T009',
      '2-pack',
      'Toner, 2/PK',
      'Dual Pack',
      '2 x Toner',
      'Toner x2',
      'Box of 4',
    ].map(name => ({name})),
  ])('is not shown for %j', columns => {
    expect(listed('k', 'Black', columns).costPerPageCents).toBeNull();
  });

  test.each(['Singlepack T0661', 'Original Black 1 pc(s)', 'Hewlett-Packard 26X', 'Lexmark X73'])(
    'is shown for "%s"',
    name => expect(listed('k', 'Black', {name}).costPerPageCents).toBe(3),
  );
});

describe('a full set', () => {
  const shipped = {canBuy: product => product.inStock, suitsCart: product => product.inStock};
  const setOf = (supplies, tier = 'standard') => {
    const set = fullSet(groupSupplies(supplies), tier, shipped);
    return [skusOf(set.supplies), set.uncovered];
  };
  const [k, c, m, y] = ['Black', 'Cyan', 'Magenta', 'Yellow'].map(color =>
    listed(color === 'Black' ? 'k' : color[0].toLowerCase(), color),
  );
  const cmy = listed('cmy', 'Cyan,Magenta,Yellow');
  const cmyk = listed('cmyk', 'Black,Cyan,Magenta,Yellow');

  test('takes single cartridges before packs, and never a drum', () => {
    const twin = listed('twin', 'Black', {packCount: 2, priceCents: 1});
    const drum = listed('drum', 'Black', {supplyType: 'drum', priceCents: 1});
    expect(setOf([cmyk, cmy, twin, drum, k, c, m, y])).toEqual(['k c m y', []]);
  });

  test('takes originals first, then the chosen yield or the nearest', () => {
    const highK = listed('k-high', 'Black', {pageYield: 5000});
    const highC = listed('c-refill', 'Cyan', {pageYield: 5000, isOriginal: false});
    expect(setOf([k, highK, c, highC, m, y], 'extra_high')).toEqual(['k-high c m y', []]);
  });

  test('fills a gap with a multi-color item, which displaces the singles that it repeats', () => {
    const noCyan = listed('c', 'Cyan', {inStock: false});
    expect(setOf([k, noCyan, m, y, cmyk, cmy])).toEqual(['k cmy', []]);
  });

  test('names a color that is out of stock or not listed at all', () => {
    expect(setOf([k, c, listed('m', 'Magenta', {inStock: false})])).toEqual([
      'k c',
      ['magenta', 'yellow'],
    ]);
    expect(setOf([listed('pk', 'Photo black'), c, listed('vm', 'Vivid magenta'), y])[1]).toEqual(
      [],
    );
  });

  test('always accounts for each color exactly once, with supplies in stock', () => {
    const supply = fc.record({
      colors: fc.subarray(['black', 'cyan', 'magenta', 'yellow', 'light cyan'], {minLength: 1}),
      inStock: fc.boolean(),
      isOriginal: fc.boolean(),
      pageYield: fc.constantFrom(null, 1000, 3000),
    });
    fc.assert(
      fc.property(fc.array(supply), fc.constantFrom(...YIELD_TIERS), (rows, tier) => {
        const groups = groupSupplies(rows.map((row, at) => listed(at, String(row.colors), row)));
        const {supplies, uncovered} = fullSet(groups, tier, shipped);
        const colors = [...supplies.flatMap(each => each.colors), ...uncovered];
        expect(colors.sort()).toEqual(colorsNeeded(groups).sort());
        expect(supplies.filter(each => !each.product.inStock)).toEqual([]);
      }),
      {seed: 6},
    );
  });
});
