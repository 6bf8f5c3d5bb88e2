import type {Endpoint} from '../platform/endpoint';

export const scanRoutes: Endpoint[] = [];
