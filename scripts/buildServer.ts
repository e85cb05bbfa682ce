import { cp } from 'node:fs/promises';
import path from 'node:path';
import { build as bundleWithEsbuild } from 'esbuild';

export async function buildServer(outputDirectory: string): Promise<void> {
  await bundleWithEsbuild({
    entryPoints: ['server/main.ts', 'server/grantPro.ts'],
    outdir: outputDirectory,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Bundled CommonJS dependencies call require() for Node's built-in modules.
    banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
  });
  await cp('server/migrations', path.join(outputDirectory, 'migrations'), { recursive: true });
}
