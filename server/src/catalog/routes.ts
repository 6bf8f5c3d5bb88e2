import {getProduct} from '@supply/contract/products';
import {searchProducts} from '@supply/contract/search';
import {endpoint} from '../platform/endpoint';
import {found} from '../platform/errors';
import {productRows, toProduct} from './products';
import {search} from './search';

export const catalogRoutes = [
  endpoint(searchProducts, ({ctx, caller, query}) => search(ctx.db, caller.companyId, query)),

  endpoint(getProduct, async ({ctx, caller, params}) => {
    const query = productRows(ctx.db, caller.companyId)
      .select('description')
      .where('products.sku', '=', params.sku);
    const row = found(await query.executeTakeFirst(), 'Product');
    return {...toProduct(row), description: row.description};
  }),
];
