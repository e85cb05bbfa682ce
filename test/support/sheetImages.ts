import type { GreyImage } from '../../src/domain/image/greyImage';
import type { SheetLayout } from '../../src/domain/sheet/layout';
import type { SheetReading } from '../../src/domain/sheet/reading';
import { readSheet } from '../../src/domain/sheet/readSheet';

/** `page` is flat and edge to edge; `mapLevel` receives each pixel's position in millimetres. */
export function mapPageLevels(
  page: GreyImage,
  layout: SheetLayout,
  mapLevel: (level: number, x: number, y: number) => number,
): GreyImage {
  const scale = layout.width / page.width;
  const pixels = page.pixels.map((level, index) => {
    const mapped = mapLevel(level, (index % page.width) * scale, (index / page.width) * scale);
    return Math.max(0, Math.min(255, mapped));
  });
  return { ...page, pixels };
}

export function tryReadPage(image: GreyImage, layout: SheetLayout) {
  return readSheet(image, { examId: layout.examId, layouts: [layout] });
}

export function readPage(image: GreyImage, layout: SheetLayout): SheetReading {
  const result = tryReadPage(image, layout);
  if (!result.ok) throw new Error(`readSheet refused the image with cause=${result.cause}`);
  return result.value;
}

/** One string for each bubble row: its marked letters, and "?" when it needs review. */
export function formatAnswers({ groups }: SheetReading): string[] {
  return groups
    .filter(({ group }) => group.kind === 'answer')
    .map(({ group, markedIndexes, doubt }) => {
      const letters = markedIndexes.map(index => group.bubbles[index].value).join('');
      return doubt ? `${letters}?` : letters;
    });
}

/** Halves the light beyond a diagonal edge that is 2 mm wide. */
export function applyShadow(level: number, x: number, y: number): number {
  return level * (1 - 0.5 * Math.max(0, Math.min(1, (0.6 * x + 0.8 * y - 170) / 2)));
}
