import type { ExamParams } from '../params/exams';
import type { RouteTable } from './routeTable';

export const examRoutes: RouteTable<ExamParams> = {};
