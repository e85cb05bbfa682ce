import type { AccreditationParams } from '../params/accreditation';
import type { RouteTable } from './routeTable';

export const accreditationRoutes: RouteTable<AccreditationParams> = {};
