import type { ImportParams } from '../params/imports';
import type { RouteTable } from './routeTable';

export const importRoutes: RouteTable<ImportParams> = {};
