import type { Feature, ServerContext } from '../../../server/context';
import { assembleAttendanceFeature } from '../../../server/features/attendance/routes';
import { createCodeResolvers } from '../../../server/features/classroom/codeResolvers';
import { createClassroom } from '../../../server/features/classroom/createClassroom';
import { assembleClassroomFeature } from '../../../server/features/classroom/routes';
import { assembleLiveFeature } from '../../../server/features/live/routes';
import { createMemoryAttendanceStore } from './attendance';
import {
  createMemoryProjectorLinkStore,
  createMemorySessionStore,
  type MemorySessions,
} from './classroom';
import { createMemoryLiveStore } from './live';

export function createMemoryClassroomFeatures(context: ServerContext): Feature[] {
  const sessionsById: MemorySessions = new Map();
  const store = { ...createMemorySessionStore(sessionsById), ...createMemoryProjectorLinkStore() };
  // The in-memory backend has no sockets to notify.
  const classroom = createClassroom(context, store, () => undefined);
  const attendanceStore = createMemoryAttendanceStore(sessionsById);
  const codeResolvers = createCodeResolvers(context, classroom, attendanceStore);
  return [
    assembleClassroomFeature(context, classroom, codeResolvers),
    assembleAttendanceFeature(context, classroom, attendanceStore),
    assembleLiveFeature(context, classroom, createMemoryLiveStore(sessionsById)),
  ];
}
