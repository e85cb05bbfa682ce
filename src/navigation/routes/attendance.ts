import { RegisterScreen } from '../../screens/attendance/register/RegisterScreen';
import { SessionScreen } from '../../screens/attendance/session/SessionScreen';
import type { AttendanceParams } from '../params/attendance';
import type { RouteTable } from './routeTable';

export const attendanceRoutes: RouteTable<AttendanceParams> = {
  AttendanceSession: { path: 'attendance/:sessionId', screen: SessionScreen },
  AttendanceRegister: { path: 'courses/:courseId/register', screen: RegisterScreen },
};
