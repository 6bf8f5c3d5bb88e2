import {
  getPrinter,
  listCartridges,
  listPrinterBrands,
  listPrinters,
} from '@supply/contract/printers';
import {
  createSavedPrinter,
  deleteSavedPrinter,
  listSavedPrinters,
  updateSavedPrinter,
} from '@supply/contract/saved-printers';
import {DONE, endpoint} from '../platform/endpoint';
import {found} from '../platform/errors';
import {pageAt} from '../platform/paging';
import {priceCartridges, searchCartridges} from './cartridge-search';
import {listSaved} from './list-saved';
import {modelIndex} from './model-index';
import {searchModels, toFoundPrinter} from './model-search';
import {loadPrinters} from './printer-details';
import {changePrinter, removePrinter, savePrinter} from './saved-printers';

export const printerRoutes = [
  endpoint(listPrinters, async ({ctx, query}) => {
    const matches = searchModels(await modelIndex(ctx.db), query);
    const {items, nextCursor} = pageAt(matches, query);
    return {items: items.map(toFoundPrinter), nextCursor, total: matches.length};
  }),

  endpoint(getPrinter, async ({ctx, caller, params}) => {
    const [printer] = await loadPrinters(ctx.db, caller.companyId, [params.id]);
    return found(printer, 'Printer');
  }),

  endpoint(listPrinterBrands, async ({ctx}) => ({
    items: (await modelIndex(ctx.db)).brands,
    nextCursor: null,
  })),

  endpoint(listCartridges, async ({ctx, caller, query}) => {
    const {items, nextCursor} = pageAt(await searchCartridges(ctx.db, query.q), query);
    return {items: await priceCartridges(ctx.db, caller.companyId, items), nextCursor};
  }),

  endpoint(listSavedPrinters, ({ctx, caller}) => listSaved(ctx, caller)),

  endpoint(createSavedPrinter, ({ctx, caller, body}) => savePrinter(ctx.db, caller, body)),

  endpoint(updateSavedPrinter, ({ctx, caller, params, body}) =>
    changePrinter(ctx.db, caller, params.id, body),
  ),

  endpoint(deleteSavedPrinter, async ({ctx, caller, params}) => {
    await removePrinter(ctx.db, caller, params.id);
    return DONE;
  }),
];
