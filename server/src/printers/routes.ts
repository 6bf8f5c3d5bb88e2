import type {Endpoint} from '../platform/endpoint';

export const printerRoutes: Endpoint[] = [];
