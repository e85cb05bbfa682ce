import type { Feature, ServerContext } from '../../context';
import type { Database } from '../../database/database';
import { createSqlClassroom } from '../classroom/createSqlClassroom';
import { assembleLiveFeature } from './routes';
import { createSqlLiveStore } from './sqlStore';

export function createLiveFeature(context: ServerContext, db: Database): Feature {
  return assembleLiveFeature(context, createSqlClassroom(context, db), createSqlLiveStore(db));
}
