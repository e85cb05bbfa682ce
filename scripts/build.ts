import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import manifest from '../package.json';
import { buildServer } from './buildServer';

const COMPRESSIBLE_FILE = /\.(m?js|css|wasm|[ot]tf|svg|json)$/;
/** The default, 11, makes the build far slower for slightly smaller files. */
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

const compressWithBrotli = promisify(zlib.brotliCompress);
const compressWithGzip = promisify(zlib.gzip);

async function precompressFile(filePath: string): Promise<void> {
  const bytes = await readFile(filePath);
  await writeFile(`${filePath}.br`, await compressWithBrotli(bytes, BROTLI_OPTIONS));
  await writeFile(`${filePath}.gz`, await compressWithGzip(bytes, { level: 9 }));
}

async function buildBrowserApp(outputDirectory: string): Promise<void> {
  const vite = await import('vite');
  await vite.build({
    logLevel: 'error',
    build: { outDir: outputDirectory, reportCompressedSize: false },
  });
  const fileNames = await readdir(outputDirectory, { recursive: true });
  const compressibleNames = fileNames.filter(fileName => COMPRESSIBLE_FILE.test(fileName));
  await Promise.all(
    compressibleNames.map(name => precompressFile(path.join(outputDirectory, name))),
  );
}

/** Writes a directory that runs with Node alone, without node_modules. */
async function buildRelease(outputDirectory: string): Promise<void> {
  const serverDirectory = path.join(outputDirectory, 'server');
  await rm(serverDirectory, { recursive: true, force: true });
  await Promise.all([
    buildServer(serverDirectory),
    buildBrowserApp(path.join(outputDirectory, 'web')),
  ]);

  const { name, version, engines } = manifest;
  const scripts = { start: 'node server/main.mjs', 'grant-pro': 'node server/grantPro.mjs' };
  const releaseManifest = { name, version, private: true, engines, scripts };
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(releaseManifest, null, 2),
  );
  console.log(`Built ${outputDirectory}`);
}

void buildRelease(path.resolve(process.argv[2] ?? 'dist'));
