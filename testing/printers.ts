import {uniqueName} from './client';

const toner = (part, color, pages, price, columns = {}) => ({
  part_number: part,
  name: `${part} ${color} Toner`,
  color,
  page_yield: pages,
  price,
  ...columns,
});

/**
 * A made-up brand of its own, with a color laser ("ColorPress 1320") and a mono one ("ColorPress
 * 1320n") that share nothing. `sku(part)` gives a supply's SKU, and `change` imports new columns for it.
 */
export async function newPrinterBrand(program) {
  const brand = uniqueName('Make').replace(/\d/g, digit => 'abcdefghij'[digit]);
  const sku = part => `${brand}-${part}`;
  const colorSupplies = [
    toner('CP-41K', 'Black', 1500, '45.00'),
    toner('CP-42K', 'black', 4500, '90.00'),
    toner('RE-42K', 'Black', 4600, '46.00', {brand: 'Refillco'}),
    toner('CP-41C', 'Cyan', 1200, '50.00'),
    toner('CP-42C', 'Cyan', 3000, '95.00'),
    toner('CP-41M', 'magenta', 1200, '50.00'),
    toner('CP-42M', 'Magenta', 3000, '95.00'),
    toner('CP-41Y', 'yellow', 1200, '50.00'),
    toner('DR-40', '', 20000, '120.00', {name: 'DR-40 Drum Unit', supply_type: 'drum'}),
  ];
  const monoSupplies = [toner('MO-90', 'Black', 2000, '60.00')];
  const rows = [...colorSupplies, ...monoSupplies].map(columns => ({
    sku: sku(columns.part_number),
    brand,
    category: 'Ink & Toner > Toner',
    stock: '100',
    supply_type: 'toner',
    ...columns,
  }));
  const fits = (model, supplies) =>
    supplies.map(({part_number}) => ({brand, model, sku: sku(part_number)}));
  await program.load('products', rows);
  await program.load('printers', [
    ...fits('ColorPress 1320', colorSupplies),
    ...fits('ColorPress 1320n', monoSupplies),
  ]);
  return {
    brand,
    sku,
    change: (part, columns) =>
      program.load('products', [{...rows.find(row => row.part_number === part), ...columns}]),
    /** Saves a model for a signed-in user, and returns the saved printer's id. */
    async save(user, settings, model = 'ColorPress 1320') {
      const [printer] = (await user.get(`/printers?brand=${brand}&q=${model}`)).items;
      return (await user.post('/saved-printers', {printerId: printer.id, ...settings})).id;
    },
  };
}
