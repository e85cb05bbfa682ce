import type { Feature, ServerContext } from '../../context';
import type { Database } from '../../database/database';
import { createAccountRoutes } from './routes';
import { createSqlAccountStore } from './sqlStore';

export function createAccountFeature(context: ServerContext, db: Database): Feature {
  return { routes: createAccountRoutes(context, createSqlAccountStore(db)) };
}
