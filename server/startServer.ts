import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { MINUTE_MS } from '../src/domain/common/time';
import type { ServerApp } from './app';
import type { StopFunction } from './context';

const PURGE_INTERVAL_MS = 5 * MINUTE_MS;
/** A whole class connects all at once; Node's default queue of 511 would drop connections. */
const CONNECTION_BACKLOG = 4096;
/** Longer than the 60 s for which proxies commonly reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  stop: StopFunction;
}

export async function purgeExpiredData({ features, context }: ServerApp): Promise<void> {
  for (const feature of features) {
    await feature
      .purgeExpired?.()
      .catch((error: Error) => context.logger.error({ stack: error.stack }, 'Purge failed'));
  }
}

/** Listens on `port` (0 picks a free one) and starts the background work of each feature. */
export async function startServer(
  app: ServerApp,
  { host, port }: { host: string; port: number },
): Promise<RunningServer> {
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener(app.hono.fetch),
  );
  httpServer.listen({ host, port, backlog: CONNECTION_BACKLOG });
  await once(httpServer, 'listening');

  const stopFunctions = await Promise.all(app.features.map(feature => feature.start?.(httpServer)));
  const purgeTimer = setInterval(() => purgeExpiredData(app), PURGE_INTERVAL_MS);

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      clearInterval(purgeTimer);
      const closed = once(httpServer.close(), 'close');
      await Promise.all(stopFunctions.map(stopFeature => stopFeature?.()));
      await closed;
    },
  };
}
