import type { AnalysisParams } from '../params/analysis';
import type { RouteTable } from './routeTable';

export const analysisRoutes: RouteTable<AnalysisParams> = {};
