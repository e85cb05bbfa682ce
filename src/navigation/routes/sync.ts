import type { SyncParams } from '../params/sync';
import type { RouteTable } from './routeTable';

export const syncRoutes: RouteTable<SyncParams> = {};
