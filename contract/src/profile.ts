import {z} from 'zod';
import {cents, id, requiredText} from './fields';
import {role} from './roles';
import {route} from './route';

const person = z.object({id: z.string(), name: z.string(), email: z.string()});

export const user = person.extend({
  companyId: z.string(),
  role,
  spendLimitCents: cents,
  approverId: z.string().nullable(),
  defaultShipToId: z.string(),
  defaultCostCenter: z.string().nullable(),
});
export type User = z.infer<typeof user>;

export const company = z.object({
  id: z.string(),
  name: z.string(),
  accountNumber: z.string(),
  requiresPO: z.boolean(),
  costCenters: z.array(z.string()),
  terms: z.string().nullable(),
  /** Brand and last four digits, such as "Visa 4242". */
  cardOnFile: z.string().nullable(),
  taxExempt: z.boolean(),
  timeZone: z.string(),
  repName: z.string().nullable(),
  repEmail: z.string().nullable(),
  repPhone: z.string().nullable(),
});
export type Company = z.infer<typeof company>;

/** A ship-to address or a store, as an order keeps it. */
export const place = z.object({
  label: z.string(),
  line1: z.string(),
  city: z.string(),
  region: z.string(),
  postal: z.string(),
});
export type Place = z.infer<typeof place>;

export const formatPlace = ({line1, city, region, postal}: Omit<Place, 'label'>) =>
  `${line1}, ${city}, ${region} ${postal}`;

export const address = place.extend({id: z.string(), companyId: z.string()});
export type Address = z.infer<typeof address>;

export const profile = z.object({
  user,
  company,
  addresses: z.array(address),
  /** While the approver is not `available`, orders still wait, and the company's admins decide them. */
  approver: person.extend({available: z.boolean()}).nullable(),
});
export type Profile = z.infer<typeof profile>;

export const getProfile = route({
  method: 'GET',
  path: '/me',
  summary: 'The caller, their company, its addresses and their approver',
  access: 'user',
  reply: profile,
});

/** A field that is left out stays. Null returns to the back office's ship-to, or to no cost center. */
const defaults = z.object({
  shipToId: id.nullish(),
  costCenter: requiredText(100).nullish(),
});
export type Defaults = z.infer<typeof defaults>;

export const chooseDefaults = route({
  method: 'PATCH',
  path: '/me/defaults',
  summary: 'Choose the ship-to and cost center that checkout starts from',
  access: 'user',
  body: defaults,
  reply: profile,
});
