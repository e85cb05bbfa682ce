import type { Feature, ServerContext } from '../../context';
import type { Database } from '../../database/database';

export const createLiveFeature: (context: ServerContext, db: Database) => Feature = () => ({
  routes: [],
});
