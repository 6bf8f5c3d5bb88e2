import type {Endpoint} from '../platform/endpoint';

export const backupRoutes: Endpoint[] = [];
