import { healthEndpoints } from '../../../src/contract/health';
import type { Feature } from '../../context';
import type { Database } from '../../database/database';
import { createRoute } from '../../http/route';

export function createHealthFeature(db: Database): Feature {
  return {
    routes: [
      createRoute(healthEndpoints.getHealth, async () => {
        await db.execute('SELECT 1');
        return { status: 'ok' as const };
      }),
    ],
  };
}
