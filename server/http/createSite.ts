import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import { type AppLinkConfig, createAppLinkRoutes } from './createAppLinkRoutes';

const setSecurityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    // SQLite, pdf.js and Lottie run WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // react-native-web writes its styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    connectSrc: ["'self'", 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
  permissionsPolicy: { camera: ['self'], microphone: [], geolocation: [] },
  xFrameOptions: 'DENY',
});

/** A file under /assets has its content hash in its name, so it never changes. */
const setCacheControl: MiddlewareHandler = async (request, next) => {
  await next();
  const isImmutable = request.res.ok && request.req.path.startsWith('/assets/');
  request.header('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
};

/** Serves `api`, and the built browser app in `webDirectory` for every other path. */
export function createSite(api: Hono, webDirectory: string, appLinkConfig: AppLinkConfig): Hono {
  const site = new Hono();
  // The API comes first: it sets its own headers, and a page's policies mean nothing for JSON.
  site.route('/', api);

  site.use(setSecurityHeaders, setCacheControl);
  site.route('/.well-known', createAppLinkRoutes(appLinkConfig));
  site.get('*', serveStatic({ root: webDirectory, precompressed: true }));
  site.get('/assets/*', request => request.notFound());
  site.get('*', serveStatic({ root: webDirectory, path: 'index.html' }));
  return site;
}
