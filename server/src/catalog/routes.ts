import {getProduct} from '@supply/contract/products';
import {searchProducts} from '@supply/contract/search';
import {endpoint} from '../platform/endpoint';
import {productDetail} from './product-detail';
import {search} from './search/search';

export const catalogRoutes = [
  endpoint(searchProducts, ({ctx, caller, query}) => search(ctx.db, caller.companyId, query)),
  endpoint(getProduct, ({ctx, caller, params}) =>
    productDetail(ctx.db, caller.companyId, params.sku),
  ),
];
