import type {Endpoint} from '../platform/endpoint';

export const shipmentRoutes: Endpoint[] = [];
