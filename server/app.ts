import { Hono } from 'hono';
import type { Feature, ServerContext, ServerOptions } from './context';
import type { Database } from './database/database';
import { createAccountFeature } from './features/account';
import { createAttendanceFeature } from './features/attendance';
import { createAuthFeature } from './features/auth';
import { createClassroomFeature } from './features/classroom';
import { createHealthFeature } from './features/health';
import { createLiveFeature } from './features/live';
import { createSyncFeature } from './features/sync';
import { createApi } from './http/createApi';
import { createSqlRateLimiter, purgeRateLimits } from './rateLimiter';
import { createTokenSigner } from './tokenSigner';

export interface ServerApp {
  hono: Hono;
  features: Feature[];
  context: ServerContext;
}

export function createApp({ db, ...options }: ServerOptions & { db: Database }): ServerApp {
  const context: ServerContext = {
    ...options,
    rateLimiter: createSqlRateLimiter(db, options.clock),
    tokenSigner: createTokenSigner(options.secret, options.clock),
  };
  const features: Feature[] = [
    createHealthFeature(db),
    createAuthFeature(context, db),
    createAccountFeature(context, db),
    createSyncFeature(context, db),
    createClassroomFeature(context, db),
    createLiveFeature(context, db),
    createAttendanceFeature(context, db),
    { routes: [], purgeExpired: () => purgeRateLimits(db, options.clock) },
  ];
  const routes = features.flatMap(feature => feature.routes);
  const hono = new Hono();
  hono.route('/', createApi(routes, context));
  return { hono, features, context };
}
