import {getBalance, listInvoices} from '@supply/contract/billing';
import {listDevices, signOutDevice, signOutOtherDevices} from '@supply/contract/devices';
import {chooseDefaults, getProfile} from '@supply/contract/profile';
import {getPersonSpend, getSpend, listTopItems} from '@supply/contract/spend';
import {DONE, endpoint} from '../platform/endpoint';
import {findInvoices, loadBalance} from './billing';
import {findDevices, removeDevice, removeOtherDevices} from './devices';
import {loadProfile, saveDefaults} from './profile';
import {personSpend} from './spend/person';
import {summarizeSpend} from './spend/summary';
import {findTopItems} from './spend/top-items';

export const accountRoutes = [
  endpoint(getProfile, ({ctx, caller}) => loadProfile(ctx.db, caller)),
  endpoint(chooseDefaults, async ({ctx, caller, body}) => {
    await saveDefaults(ctx.db, caller, body);
    return loadProfile(ctx.db, caller);
  }),

  endpoint(getSpend, ({ctx, caller, query}) => summarizeSpend(ctx, caller, query)),
  endpoint(listTopItems, ({ctx, caller, query}) => findTopItems(ctx, caller, query)),
  endpoint(getPersonSpend, ({ctx, caller, params}) => personSpend(ctx, caller, params.id)),

  endpoint(getBalance, ({ctx, caller}) => loadBalance(ctx, caller)),
  endpoint(listInvoices, ({ctx, caller, query}) => findInvoices(ctx, caller, query)),

  endpoint(listDevices, ({ctx, caller, query}) => findDevices(ctx, caller, query)),
  endpoint(signOutDevice, async ({ctx, caller, params}) => {
    await removeDevice(ctx.db, caller, params.id);
    return DONE;
  }),
  endpoint(signOutOtherDevices, async ({ctx, caller}) => {
    await removeOtherDevices(ctx.db, caller);
    return DONE;
  }),
];
