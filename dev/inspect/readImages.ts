import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import type { GreyImage } from '../../src/domain/image/greyImage';
import { getMarkedValue } from '../../src/domain/sheet/interpretReading';
import { readGroups } from '../../src/domain/sheet/reader/readGroups';
import type { GroupReading } from '../../src/domain/sheet/reading';
import { readSheet } from '../../src/domain/sheet/readSheet';
import { type LayoutFile, listFileGroups } from '../sheets/layoutFile';
import { printFileResults } from './printFileResults';

type CornersByFileName = Record<string, [x: number, y: number][] | undefined>;

async function decodeImage(bytes: Buffer): Promise<GreyImage> {
  const pipeline = sharp(bytes).autoOrient().flatten({ background: 'white' }).greyscale().raw();
  const { data, info } = await pipeline.toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: new Uint8Array(data) };
}

function readImage(image: GreyImage, layoutFile: LayoutFile, corners: CornersByFileName[string]) {
  const { layout, markers } = layoutFile;
  if (corners) {
    const page = { markers, groups: listFileGroups(layoutFile) };
    const points = corners.map(([x, y]) => ({ x, y }));
    return { ok: true as const, value: readGroups(image, page, points) };
  }
  if (!layout) throw new Error('layout.json has no "layout" field, so --corners is required');
  return readSheet(image, { examId: layout.examId, layouts: [layout] });
}

function describeGroup(reading: GroupReading) {
  const value = getMarkedValue(reading);
  const review = reading.doubt !== null;
  return [reading.group.id, { value, flagged: review || value === null, review }];
}

async function readImages(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { corners: { type: 'string' }, jitless: { type: 'boolean' } },
  });
  const [directory, ...imagePaths] = positionals;
  const readJson = async (filePath: string) => JSON.parse(await readFile(filePath, 'utf8'));
  const layoutFile: LayoutFile = await readJson(path.join(directory, 'layout.json'));
  const corners: CornersByFileName = values.corners ? await readJson(values.corners) : {};

  await printFileResults(imagePaths, async (bytes, imagePath) => {
    const image = await decodeImage(bytes).catch(() => null);
    if (!image) return { ok: false, reason: 'corrupt-file' };
    const startedAt = performance.now();
    const result = readImage(image, layoutFile, corners[path.basename(imagePath)]);
    const ms = performance.now() - startedAt;
    if (!result.ok) return { ok: false, reason: result.cause };
    return { ok: true, groups: Object.fromEntries(result.value.groups.map(describeGroup)), ms };
  });
}

void readImages(process.argv.slice(2));
