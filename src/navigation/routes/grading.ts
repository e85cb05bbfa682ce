import type { GradingParams } from '../params/grading';
import type { RouteTable } from './routeTable';

export const gradingRoutes: RouteTable<GradingParams> = {};
