import type { Feature, ServerContext } from '../../context';
import type { Database } from '../../database/database';
import { createSyncRoutes } from './routes';
import { createSqlSyncStore } from './sqlStore';

export function createSyncFeature(context: ServerContext, db: Database): Feature {
  return { routes: createSyncRoutes(context, createSqlSyncStore(db)) };
}
