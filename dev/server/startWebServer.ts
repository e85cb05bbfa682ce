import path from 'node:path';
import type { InlineConfig } from 'vite';
import { API_PREFIX } from '../../src/contract/endpoint';
import { MAILBOX_PATH } from '../mailbox/fetchMailbox';

interface WebServerOptions {
  host: string;
  port: number;
  apiPort: number;
  /** Serves one bundle instead of live modules. Pages load much faster, without hot reload. */
  isBundled: boolean;
}

/** Serves the browser's dev entry, and proxies the API and the mailbox. */
export async function startWebServer({
  host,
  port,
  apiPort,
  isBundled,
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
    build: { outDir: path.resolve(`.cache/dev-web-${port}`), reportCompressedSize: false },
    server,
    preview: server,
  };

  if (isBundled) {
    await vite.build(config);
    await vite.preview(config);
  } else {
    await (await vite.createServer(config)).listen();
  }
}
