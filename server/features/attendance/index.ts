import type { Feature, ServerContext } from '../../context';
import type { Database } from '../../database/database';
import { createSqlClassroom } from '../classroom/createSqlClassroom';
import { assembleAttendanceFeature } from './routes';
import { createSqlAttendanceStore } from './sqlStore';

export function createAttendanceFeature(context: ServerContext, db: Database): Feature {
  const classroom = createSqlClassroom(context, db);
  return assembleAttendanceFeature(context, classroom, createSqlAttendanceStore(db));
}
