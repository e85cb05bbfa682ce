import type { StudentParams } from '../params/student';
import type { RouteTable } from './routeTable';

export const studentRoutes: RouteTable<StudentParams> = {};
