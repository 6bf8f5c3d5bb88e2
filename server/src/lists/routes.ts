import type {Endpoint} from '../platform/endpoint';

export const listRoutes: Endpoint[] = [];
