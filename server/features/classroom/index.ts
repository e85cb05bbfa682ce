import type { Feature, ServerContext } from '../../context';
import type { Database } from '../../database/database';
import { createCodeResolvers } from './codeResolvers';
import { createSqlClassroom } from './createSqlClassroom';
import { assembleClassroomFeature } from './routes';
import { startNoticeServer } from './startNoticeServer';

export function createClassroomFeature(context: ServerContext, db: Database): Feature {
  const classroom = createSqlClassroom(context, db);
  return {
    ...assembleClassroomFeature(context, classroom, createCodeResolvers(context, classroom)),
    start: async httpServer => startNoticeServer(httpServer, context, db),
  };
}
