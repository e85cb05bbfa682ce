import type { RosterParams } from '../params/roster';
import type { RouteTable } from './routeTable';

export const rosterRoutes: RouteTable<RosterParams> = {};
