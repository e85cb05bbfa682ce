import type { Feature, ServerContext } from '../../context';
import type { Database } from '../../database/database';
import { createAuthRoutes } from './routes';
import { createSqlAuthStore, purgeExpiredCredentials } from './sqlStore';

export function createAuthFeature(context: ServerContext, db: Database): Feature {
  return {
    routes: createAuthRoutes(context, createSqlAuthStore(db)),
    purgeExpired: () => purgeExpiredCredentials(db, context.clock.now()),
  };
}
