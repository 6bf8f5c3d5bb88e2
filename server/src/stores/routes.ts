import type {Endpoint} from '../platform/endpoint';

export const storeRoutes: Endpoint[] = [];
