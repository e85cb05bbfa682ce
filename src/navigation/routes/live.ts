import type { LiveParams } from '../params/live';
import type { RouteTable } from './routeTable';

export const liveRoutes: RouteTable<LiveParams> = {};
