import type {Endpoint} from '../platform/endpoint';

export const counterRoutes: Endpoint[] = [];
