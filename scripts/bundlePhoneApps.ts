import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { MEGABYTE } from '../src/domain/common/fileLimits';

const OUTPUT_DIRECTORY = '.cache/phone';
const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const UNSHIPPED_PATH = /^(dev|test|bench|web|server|src\/platform\/web)\//;

function assertOnlyPhoneCode(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const unshippedSources = sources.filter(source =>
    UNSHIPPED_PATH.test(path.relative('.', source)),
  );
  if (unshippedSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists modules that must not ship: ${unshippedSources.join(', ')}`,
    );
  }
}

/** Builds the release bundle with Metro and compiles it to Hermes bytecode, as a native build does. */
function bundlePlatform(platform: 'ios' | 'android'): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  execFileSync(
    process.execPath,
    [
      ...['node_modules/react-native/cli.js', 'bundle', '--entry-file', 'index.js'],
      ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  assertOnlyPhoneCode(`${bundlePath}.map`);
  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(
    `${platform}: ${(statSync(bytecodePath).size / MEGABYTE).toFixed(1)} MB of Hermes bytecode`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
// One after the other, because starting Metro rewrites nativewind's style files.
bundlePlatform('ios');
bundlePlatform('android');
