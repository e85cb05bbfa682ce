import type { GreyImage } from '../image/greyImage';
import { type Marker, MARKER_SIZE, type Point } from './layout';
import { findMarkerCandidates } from './reader/findMarkerCandidates';
import { CODE_FRAME } from './sheetCode';

// Runs in the camera's frame processor: each function is a worklet and is defined before its use.

/** Finds a sheet that fills about half of the image's short side, or more. */
export const COARSE_GRID_LINE_COUNT = 180;
const MAX_CANDIDATE_COUNT = 12;
const MARKER_AREA_RATIO = MARKER_SIZE ** 2 / (CODE_FRAME.width * CODE_FRAME.height);
const MAX_SIZE_ERROR = 1.3;

/** Twice the area of the triangle at a corner. It is negative when the corner is concave. */
function measureCornerArea(corners: Point[], index: number): number {
  'worklet';
  const { x, y } = corners[index % 4];
  const next = corners[(index + 1) % 4];
  const previous = corners[(index + 3) % 4];
  return (next.x - x) * (previous.y - y) - (next.y - y) * (previous.x - x);
}

function sortClockwise(markers: Marker[]): Marker[] {
  'worklet';
  const x = (markers[0].x + markers[1].x + markers[2].x + markers[3].x) / 4;
  const y = (markers[0].y + markers[1].y + markers[2].y + markers[3].y) / 4;
  return markers.sort(
    (first, second) =>
      Math.atan2(first.y - y, first.x - x) - Math.atan2(second.y - y, second.x - x),
  );
}

/** Checks that each marker has the size that the perspective of the four positions implies. */
function hasSheetProportions(corners: Marker[]): boolean {
  'worklet';
  for (let index = 0; index < 4; index++) {
    const cornerArea = measureCornerArea(corners, index);
    if (cornerArea <= 0) return false;
    const magnification =
      (measureCornerArea(corners, index + 1) * measureCornerArea(corners, index + 3)) /
      Math.pow(measureCornerArea(corners, index + 2), 2);
    const ratio = corners[index].size / Math.sqrt(cornerArea * magnification * MARKER_AREA_RATIO);
    if (!(ratio < MAX_SIZE_ERROR && ratio > 1 / MAX_SIZE_ERROR)) return false;
  }
  return true;
}

function measureArea(corners: Point[]): number {
  'worklet';
  return (measureCornerArea(corners, 0) + measureCornerArea(corners, 2)) / 2;
}

/**
 * Lists every set of four markers that could be one sheet's, each clockwise. The smallest comes
 * first, because the markers of other sheets in a batch lie outside the top sheet.
 */
export function listMarkerQuads(image: GreyImage, gridLineCount: number): Point[][] {
  'worklet';
  const markers = findMarkerCandidates(image, gridLineCount).sort(
    (first, second) => second.size - first.size,
  );
  const count = Math.min(markers.length, MAX_CANDIDATE_COUNT);
  const quads: Point[][] = [];
  for (let first = 0; first < count; first++) {
    for (let second = first + 1; second < count; second++) {
      for (let third = second + 1; third < count; third++) {
        for (let fourth = third + 1; fourth < count; fourth++) {
          const quad = [markers[first], markers[second], markers[third], markers[fourth]];
          if (hasSheetProportions(sortClockwise(quad))) quads.push(quad);
        }
      }
    }
  }
  return quads.sort((first, second) => measureArea(first) - measureArea(second));
}

/** Returns the centres of a sheet's four markers, clockwise in `image`, or null. */
export function findMarkers(image: GreyImage): Point[] | null {
  'worklet';
  const quads = listMarkerQuads(image, COARSE_GRID_LINE_COUNT);
  return quads.length > 0 ? quads[0] : null;
}
