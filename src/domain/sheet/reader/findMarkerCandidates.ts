import type { GreyImage } from '../../image/greyImage';
import { type Marker, MARKER_CORE_RATIO, MARKER_GAP_RATIO } from '../layout';

// Runs in the camera's frame processor: each function is a worklet and is defined before its use.

const MAX_CORE_GRID_STEPS = 10;
const MIN_CONTRAST = 24;
const RATIO_TOLERANCE = 0.16;
const MIN_RING_WIDTH_RATIO = 0.14;
const CORE_TO_DEPTH_RATIO = 6;

interface Probe {
  image: GreyImage;
  /** The change in grey level that counts as an edge. */
  edgeContrast: number;
  minCoreSize: number;
  maxDistance: number;
}

/**
 * Counts the steps from (`x`, `y`) to the next edge towards light (`polarity` 1) or dark (-1).
 * The new level must hold `minDepth` steps later, so that a streak or a pen line is no edge.
 * Returns 0 when there is none within `probe.maxDistance` or the image.
 */
function measureRun(
  probe: Probe,
  x: number,
  y: number,
  stepX: number,
  stepY: number,
  polarity: number,
  minDepth: number,
): number {
  'worklet';
  const { width, height, pixels } = probe.image;
  const { edgeContrast } = probe;
  let limit = probe.maxDistance;
  if (stepX !== 0) limit = Math.min(limit, stepX > 0 ? width - 1 - x : x);
  if (stepY !== 0) limit = Math.min(limit, stepY > 0 ? height - 1 - y : y);
  const stride = stepY * width + stepX;
  let offset = y * width + x;
  // Inverting the levels makes an edge towards dark a rise too.
  const inversionMask = polarity > 0 ? 0 : 255;
  const lastDistance = limit - minDepth;
  let minLevel = pixels[offset] ^ inversionMask;
  let edgeLevel = minLevel + edgeContrast;
  for (let distance = 1; distance <= lastDistance; distance++) {
    offset += stride;
    const level = pixels[offset] ^ inversionMask;
    if (level < minLevel) {
      minLevel = level;
      edgeLevel = level + edgeContrast;
    } else if (
      level > edgeLevel &&
      (pixels[offset + minDepth * stride] ^ inversionMask) > edgeLevel
    ) {
      return distance;
    }
  }
  return 0;
}

/** Returns the steps to the outer edge, or 0 unless core, gap and ring have a marker's ratios. */
function measureRay(probe: Probe, x: number, y: number, stepX: number, stepY: number): number {
  'worklet';
  const core = measureRun(probe, x, y, stepX, stepY, 1, 0);
  if (core === 0) return 0;
  const depth = (core / CORE_TO_DEPTH_RATIO) | 0;
  const gap = core + measureRun(probe, x + core * stepX, y + core * stepY, stepX, stepY, -1, depth);
  if (gap === core) return 0;
  const ring = gap + measureRun(probe, x + gap * stepX, y + gap * stepY, stepX, stepY, 1, depth);
  const tolerance = RATIO_TOLERANCE * ring + 0.5;
  const hasMarkerRatios =
    ring - gap >= MIN_RING_WIDTH_RATIO * ring &&
    Math.abs(core - MARKER_CORE_RATIO * ring) <= tolerance &&
    Math.abs(gap - MARKER_GAP_RATIO * ring) <= tolerance;
  if (!hasMarkerRatios) return 0;

  // A filled bubble among the thin rings of its neighbours has the ratios too, but a paler ring.
  const { width, pixels } = probe.image;
  const start = y * width + x;
  const ringLevel = pixels[start + ((gap + ring) >> 1) * (stepY * width + stepX)];
  return ringLevel - pixels[start] < 2 * probe.edgeContrast ? ring : 0;
}

/** Checks four diameters through (`x`, `y`), and refines the centre from their midpoints. */
function measureMarker(probe: Probe, x: number, y: number): Marker | null {
  'worklet';
  const marker = { x: x + 0.5, y: y + 0.5, size: 0 };
  for (let direction = 0; direction < 4; direction++) {
    const stepX = direction < 3 ? 1 : 0;
    const stepY = direction < 3 ? direction - 1 : 1;
    const forward = measureRay(probe, x, y, stepX, stepY);
    const backward = forward && measureRay(probe, x, y, 0 - stepX, 0 - stepY);
    const diameter = forward + backward;
    if (backward === 0 || Math.abs(forward - backward) > RATIO_TOLERANCE * diameter + 1)
      return null;
    marker.x += (stepX * (forward - backward)) / 4;
    marker.y += (stepY * (forward - backward)) / 4;
    marker.size += (Math.hypot(stepX, stepY) * diameter) / 4;
  }
  return marker;
}

/** Moves to the middle of the dark patch that ends `right` steps from (`x`, `y`), and measures it. */
function probeDarkPatch(probe: Probe, x: number, y: number, right: number): Marker | null {
  'worklet';
  const { minCoreSize } = probe;
  const left = measureRun(probe, x, y, -1, 0, 1, 0);
  if (left === 0 || left + right < minCoreSize) return null;
  // Probes of one marker keep to different columns, since a feeder streak may run down any one.
  const columnShift = ((left - right) / 12) | 0;
  const centerX = x + ((right - left) >> 1) + columnShift;
  const down = measureRun(probe, centerX, y, 0, 1, 1, 0);
  const up = down && measureRun(probe, centerX, y, 0, -1, 1, 0);
  if (up === 0 || up + down < minCoreSize) return null;
  const centerY = y + ((down - up) >> 1);
  const shiftX =
    measureRun(probe, centerX, centerY, 1, 0, 1, 0) -
    measureRun(probe, centerX, centerY, -1, 0, 1, 0);
  return measureMarker(probe, centerX + (shiftX >> 1) + columnShift, centerY);
}

function isInsideAnyMarker(markers: Marker[], x: number, y: number): boolean {
  'worklet';
  for (let index = 0; index < markers.length; index++) {
    const marker = markers[index];
    if (y - marker.y < marker.size && Math.hypot(x - marker.x, y - marker.y) < marker.size / 2) {
      return true;
    }
  }
  return false;
}

/**
 * Samples `image` on a grid with `gridLineCount` lines across its short side, and probes each
 * sample that is much darker than those to its left. A marker's core must span two grid steps.
 */
export function findMarkerCandidates(image: GreyImage, gridLineCount: number): Marker[] {
  'worklet';
  const { width, height, pixels } = image;
  const gridStep = Math.max(2, Math.floor(Math.min(width, height) / gridLineCount));
  const probe = {
    image,
    edgeContrast: 0,
    minCoreSize: gridStep,
    maxDistance: MAX_CORE_GRID_STEPS * gridStep,
  };
  const lineWidth = Math.round(gridStep / 3);
  const markers: Marker[] = [];
  for (let y = gridStep; y < height - lineWidth; y += gridStep) {
    const rowOffset = y * width;
    let paperLevel = 0;
    for (let x = 0; x < width; x += gridStep) {
      const level = pixels[rowOffset + x];
      paperLevel -= paperLevel >> 4;
      if (level >= paperLevel) {
        paperLevel = level;
        continue;
      }
      const darkLevel = paperLevel >> 1;
      if (level >= darkLevel || paperLevel - level < MIN_CONTRAST) continue;
      const isThinLine =
        pixels[rowOffset + x + lineWidth] >= darkLevel ||
        pixels[rowOffset + x + lineWidth * width] >= darkLevel;
      if (isThinLine) continue;

      probe.edgeContrast = ((paperLevel - level) >> 2) + 3;
      const right = measureRun(probe, x, y, 1, 0, 1, 0);
      const marker = right > 0 ? probeDarkPatch(probe, x, y, right) : null;
      if (marker && !isInsideAnyMarker(markers, marker.x, marker.y)) markers.push(marker);
      x += right - (right % gridStep);
    }
  }
  return markers;
}
