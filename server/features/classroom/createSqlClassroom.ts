import type { ServerContext } from '../../context';
import type { Database } from '../../database/database';
import { type Classroom, createClassroom } from './createClassroom';
import { createSqlNoticePublisher } from './notices';
import { createSqlProjectorLinkStore } from './sqlProjectorLinkStore';
import { createSqlSessionStore } from './sqlSessionStore';

export function createSqlClassroom(context: ServerContext, db: Database): Classroom {
  const store = { ...createSqlSessionStore(db), ...createSqlProjectorLinkStore(db) };
  return createClassroom(context, store, createSqlNoticePublisher(context, db));
}
