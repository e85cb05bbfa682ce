import type { GreyImage } from '../image/greyImage';
import { type Box, listIdentityAreas, type SheetLayout, type SheetPage } from '../sheet/layout';

/** Covers handwriting that strays outside its box. */
const MASK_MARGIN_MM = 3;
const MASK_GREY = 225;

export function findAnswerArea(page: SheetPage, answerIndex: number): Box | undefined {
  const region =
    page.groups.find(group => group.kind === 'answer' && group.index === answerIndex) ??
    page.writeInBoxes.find(box => box.questionIndex === answerIndex);
  return region?.area;
}

export function expandBox({ x, y, width, height }: Box, margin: number): Box {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** Returns a copy of an upright page with its name, signature and number overwritten. */
export function maskIdentity(image: GreyImage, layout: SheetLayout, pageIndex: number): GreyImage {
  const pixels = image.pixels.slice();
  const toPixels = (lengthMm: number, limit: number) =>
    Math.min(limit, Math.max(0, Math.round((lengthMm * image.width) / layout.width)));
  for (const area of listIdentityAreas(layout.pages[pageIndex])) {
    const { x, y, width, height } = expandBox(area, MASK_MARGIN_MM);
    const left = toPixels(x, image.width);
    const right = toPixels(x + width, image.width);
    for (let row = toPixels(y, image.height); row < toPixels(y + height, image.height); row++) {
      pixels.fill(MASK_GREY, row * image.width + left, row * image.width + right);
    }
  }
  return { ...image, pixels };
}
