import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import tailwind from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

// Libraries ship their own `.web` files; the app has none.
const extensions = [
  ...['.web.tsx', '.web.ts', '.web.mjs', '.web.js'],
  ...['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'],
];
const WORKLET_IMPORT = /react-native-(reanimated|gesture-handler|worklets)/;

// Without this transform, worklets throw on the dev server and do nothing in a production build.
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.tsx?$/, exclude: /node_modules/ }, code: WORKLET_IMPORT },
    async handler(code, id) {
      const result = await transformAsync(code, {
        filename: id,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: id.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
};

const serviceWorkerPlugin = VitePWA({
  injectRegister: false,
  manifest: false,
  workbox: {
    globPatterns: ['**/*'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    // Online, a page comes from the server, so that it always matches the API's version.
    directoryIndex: null,
    navigateFallback: null,
    runtimeCaching: [
      {
        urlPattern: ({ request }) => request.mode === 'navigate',
        handler: 'NetworkOnly',
        options: { precacheFallback: { fallbackURL: '/index.html' } },
      },
    ],
  },
});

export default defineConfig(({ mode }) => {
  const define = { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') };
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    root: 'web',
    plugins: [workletsPlugin, react({ jsxImportSource: 'nativewind' }), serviceWorkerPlugin],
    define,
    css: { postcss: { plugins: [tailwind()] } },
    resolve: {
      extensions,
      // Omits `jsnext:main`, which would load a second copy of moment without its locales.
      mainFields: ['browser', 'module', 'main'],
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    worker: { format: 'es' },
    optimizeDeps: {
      exclude: ['@evolu/sqlite-wasm'],
      rolldownOptions: { resolve: { extensions }, moduleTypes, transform: { define } },
    },
    build: { outDir: '../dist/web', emptyOutDir: true, rolldownOptions: { moduleTypes } },
  };
});
