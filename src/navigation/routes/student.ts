import { JoinScreen } from '../../screens/student/JoinScreen';
import type { StudentParams } from '../params/student';
import type { RouteTable } from './routeTable';

export const studentRoutes: RouteTable<StudentParams> = {
  Join: { path: 'join/:code?', screen: JoinScreen },
};
