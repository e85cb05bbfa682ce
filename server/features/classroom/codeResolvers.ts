import type { ServerContext } from '../../context';
import { createAttendanceCodeResolver } from '../attendance/codeResolver';
import type { AttendanceStore } from '../attendance/store';
import { createLiveCodeResolver } from '../live/codeResolver';
import type { CodeResolver } from './admitStudent';
import type { Classroom } from './createClassroom';

/** One resolver for each kind of session, in the order in which they are asked. */
export function createCodeResolvers(
  context: ServerContext,
  classroom: Classroom,
  attendanceStore: AttendanceStore,
): CodeResolver[] {
  return [
    createLiveCodeResolver(context, classroom),
    createAttendanceCodeResolver(context, classroom, attendanceStore),
  ];
}
