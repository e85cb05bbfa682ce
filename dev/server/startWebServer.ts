import path from 'node:path';
import type { InlineConfig } from 'vite';
import * as z from 'zod';
import { API_PREFIX } from '../../src/contract/endpoint';
import { MAILBOX_PATH } from '../mailbox/fetchMailbox';

/**
 * `static` serves one bundle, which behaves like the release: it loads quickly and works offline.
 * `watch` also rebuilds it after each change. `hot` serves modules with React's fast refresh.
 */
export const webModeSchema = z.enum(['static', 'watch', 'hot']);

interface WebServerOptions {
  host: string;
  port: number;
  apiPort: number;
  mode: z.infer<typeof webModeSchema>;
}

/** Resolves after the first build, also when `config` goes on watching. */
async function buildBundle(config: InlineConfig): Promise<void> {
  const output = await (await import('vite')).build(config);
  if (!('on' in output)) return;
  await new Promise<void>(resolve =>
    output.on('event', event => {
      if (event.code === 'BUNDLE_END') console.log('Built the browser app.');
      if (event.code === 'END') resolve();
    }),
  );
}

/** Serves the browser's dev entry, and proxies the API and the mailbox. */
export async function startWebServer({
  host,
  port,
  apiPort,
  mode,
}: WebServerOptions): Promise<void> {
  const vite = await import('vite');
  const apiProxy = { target: `http://127.0.0.1:${apiPort}`, ws: true };
  const server = {
    host,
    port,
    strictPort: true,
    proxy: { [`${API_PREFIX}/`]: apiProxy, [MAILBOX_PATH]: apiProxy },
  };
  const config: InlineConfig = {
    configFile: path.resolve('vite.config.mts'),
    root: path.resolve('dev/web'),
    publicDir: path.resolve('web/public'),
    cacheDir: path.resolve('.cache/vite'),
    logLevel: 'error',
    build: {
      outDir: path.resolve(`.cache/dev-web-${port}`),
      reportCompressedSize: false,
      watch: mode === 'watch' ? {} : null,
    },
    server,
    preview: server,
  };

  if (mode === 'hot') {
    await (await vite.createServer(config)).listen();
  } else {
    await buildBundle(config);
    await vite.preview(config);
  }
}
