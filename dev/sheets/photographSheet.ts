import { createSeededRandom } from '../../src/domain/common/random';
import type { GreyImage } from '../../src/domain/image/greyImage';
import { computeHomography, listCorners, projectPoint } from '../../src/domain/sheet/geometry';
import type { Point } from '../../src/domain/sheet/layout';
import { warpImage } from '../../src/domain/sheet/warpImage';

export const BACKGROUND_LEVEL = 72;
const FRAME_FILL = 0.9;
/** In page heights. */
const CAMERA_DISTANCE = 1.4;

function rotatePoint({ x, y }: Point, degrees: number): Point {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Shows `page` on a desk as a tilted camera sees it, lit from a side that `seed` chooses. */
export function photographSheet(
  page: GreyImage,
  { width = 1080, height = 1440, tiltDegrees = 12, rotationDegrees = 3, seed = 1 } = {},
): GreyImage {
  const pageCorners = listCorners(page);
  const viewedCorners = pageCorners.map(({ x, y }) => {
    const tilted = rotatePoint({ x: y - page.height / 2, y: 0 }, tiltDegrees);
    const depth = CAMERA_DISTANCE * page.height - tilted.y;
    return rotatePoint({ x: (x - page.width / 2) / depth, y: tilted.x / depth }, rotationDegrees);
  });
  const extent = Math.max(
    ...viewedCorners.flatMap(({ x, y }) => [Math.abs(x) / width, Math.abs(y) / height]),
  );
  const zoom = FRAME_FILL / (2 * extent);
  const frameCorners = viewedCorners.map(({ x, y }) => ({
    x: width / 2 + x * zoom,
    y: height / 2 + y * zoom,
  }));

  const frameToPage = computeHomography(frameCorners, pageCorners);
  const lightSlope = rotatePoint({ x: 0.14, y: 0 }, createSeededRandom(seed)() * 360);
  const mapPoint = (x: number, y: number) => ({
    ...projectPoint(frameToPage, x, y),
    gain: 0.88 + lightSlope.x * (x / width - 0.5) + lightSlope.y * (y / height - 0.5),
  });
  return warpImage(page, { width, height }, mapPoint, BACKGROUND_LEVEL);
}
