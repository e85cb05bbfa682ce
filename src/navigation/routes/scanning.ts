import type { ScanningParams } from '../params/scanning';
import type { RouteTable } from './routeTable';

export const scanningRoutes: RouteTable<ScanningParams> = {};
