import type { AttendanceParams } from '../params/attendance';
import type { RouteTable } from './routeTable';

export const attendanceRoutes: RouteTable<AttendanceParams> = {};
