import { createReader } from 'exifreader/core';
import { jpeg } from 'exifreader/formats';
import { Orientation } from 'exifreader/tags/exif';

const UPRIGHT = 1;
const exifReader = createReader({ formats: [jpeg], tags: [Orientation] });

/** Returns 1 to 8. A file that is not a JPEG, or has no such tag, is upright. */
export async function readExifOrientation(bytes: Uint8Array): Promise<number> {
  const tags = await exifReader.load(bytes).catch(() => null);
  return tags?.exif?.Orientation?.value ?? UPRIGHT;
}
