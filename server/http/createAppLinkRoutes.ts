import { Hono } from 'hono';
import type { ServerConfig } from '../config';

const APPLICATION_ID = 'app.marksheaf';

export type AppLinkConfig = Pick<ServerConfig, 'APPLE_TEAM_ID' | 'ANDROID_CERTIFICATE_SHA256'>;

/** Serves the files by which iOS and Android verify that join links may open the installed app. */
export function createAppLinkRoutes({
  APPLE_TEAM_ID,
  ANDROID_CERTIFICATE_SHA256,
}: AppLinkConfig): Hono {
  const routes = new Hono();
  if (APPLE_TEAM_ID) {
    const details = [
      { appIDs: [`${APPLE_TEAM_ID}.${APPLICATION_ID}`], components: [{ '/': '/join*' }] },
    ];
    routes.get('/apple-app-site-association', request => request.json({ applinks: { details } }));
  }
  if (ANDROID_CERTIFICATE_SHA256) {
    const statement = {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APPLICATION_ID,
        sha256_cert_fingerprints: [ANDROID_CERTIFICATE_SHA256],
      },
    };
    routes.get('/assetlinks.json', request => request.json([statement]));
  }
  routes.get('*', request => request.notFound());
  return routes;
}
