import type {Endpoint} from '../platform/endpoint';

export const mediaRoutes: Endpoint[] = [];
