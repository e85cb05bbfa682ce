import { execFile } from 'node:child_process';
import { builtinModules } from 'node:module';
import { promisify } from 'node:util';
import { build } from 'esbuild';
import { expect, test } from 'vitest';

const BUNDLE_PATH = '.cache/hermes/workloads.cjs';
const TIMEOUT_MS = 120_000;

async function runWorkloads(nodeOptions: string[]) {
  const { stdout } = await promisify(execFile)(process.execPath, [...nodeOptions, BUNDLE_PATH], {
    timeout: TIMEOUT_MS,
  });
  return JSON.parse(stdout);
}

test(
  'the pure code gives the same output without the globals that Hermes lacks',
  async () => {
    await build({
      entryPoints: ['test/hermes/printWorkloadDigests.ts'],
      outfile: BUNDLE_PATH,
      bundle: true,
      format: 'cjs',
      // Resolves packages as Metro does.
      platform: 'neutral',
      conditions: ['react-native'],
      mainFields: ['react-native', 'browser', 'main'],
      external: [
        ...builtinModules,
        'node:*',
        '@evolu/sqlite-wasm',
        '@napi-rs/canvas',
        'pdfjs-dist',
        'sharp',
      ],
      logLevel: 'error',
    });

    const [expectedDigests, actualDigests] = await Promise.all([
      runWorkloads([]),
      runWorkloads(['--require', './test/hermes/removeMissingGlobals.cjs']),
    ]);

    expect(Object.keys(expectedDigests)).toHaveLength(11);
    expect(actualDigests).toEqual(expectedDigests);
  },
  TIMEOUT_MS,
);
