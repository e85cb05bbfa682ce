import type { Feature, ServerContext } from '../../context';
import type { Database } from '../../database/database';

export const createClassroomFeature: (context: ServerContext, db: Database) => Feature = () => ({
  routes: [],
});
