import type { Feature, ServerContext } from '../../context';
import type { Database } from '../../database/database';
import { createSqlAttendanceStore } from '../attendance/sqlStore';
import { createCodeResolvers } from './codeResolvers';
import { createSqlClassroom } from './createSqlClassroom';
import { assembleClassroomFeature } from './routes';
import { startNoticeServer } from './startNoticeServer';

export function createClassroomFeature(context: ServerContext, db: Database): Feature {
  const classroom = createSqlClassroom(context, db);
  const codeResolvers = createCodeResolvers(context, classroom, createSqlAttendanceStore(db));
  return {
    ...assembleClassroomFeature(context, classroom, codeResolvers),
    start: async httpServer => startNoticeServer(httpServer, context, db),
  };
}
