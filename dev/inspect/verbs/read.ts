import { spawnSync } from 'node:child_process';
import { build } from 'esbuild';

/** Bundles the reader first, because tsx needs WebAssembly, which `--jitless` turns off. */
export async function runVerb(args: string[]): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: ['dev/inspect/readImages.ts'],
    bundle: true,
    platform: 'node',
    format: 'iife',
    external: ['sharp'],
    write: false,
  });
  const nodeFlags = args.includes('--jitless') ? ['--jitless', '--no-expose-wasm'] : [];
  const { status } = spawnSync(process.execPath, [...nodeFlags, '-', ...args], {
    input: outputFiles[0].contents,
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  process.exitCode = status ?? 1;
}
