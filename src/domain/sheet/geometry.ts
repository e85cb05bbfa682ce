import type { Point } from './layout';
import type { Displacement, Homography } from './reading';

/** Maps the unit square's corners, clockwise from the origin, to `corners`. */
function mapUnitSquare([first, second, third, fourth]: readonly Point[]): Homography {
  const skewX = first.x - second.x + third.x - fourth.x;
  const skewY = first.y - second.y + third.y - fourth.y;
  const right = { x: second.x - third.x, y: second.y - third.y };
  const bottom = { x: fourth.x - third.x, y: fourth.y - third.y };
  const determinant = right.x * bottom.y - bottom.x * right.y;
  const perspectiveX = (skewX * bottom.y - bottom.x * skewY) / determinant;
  const perspectiveY = (right.x * skewY - skewX * right.y) / determinant;
  const createRow = (axis: keyof Point) => [
    second[axis] * (1 + perspectiveX) - first[axis],
    fourth[axis] * (1 + perspectiveY) - first[axis],
    first[axis],
  ];
  return [...createRow('x'), ...createRow('y'), perspectiveX, perspectiveY, 1];
}

/** Returns the adjugate, which is the inverse up to a scale that projection cancels. */
function invertHomography(matrix: Homography): Homography {
  const getCell = (row: number, column: number) => matrix[(row % 3) * 3 + (column % 3)];
  return matrix.map((_, index) => {
    const row = index % 3;
    const column = Math.floor(index / 3);
    return (
      getCell(row + 1, column + 1) * getCell(row + 2, column + 2) -
      getCell(row + 1, column + 2) * getCell(row + 2, column + 1)
    );
  });
}

/** Returns the transform that takes each of four `sources` to the matching one of `targets`. */
export function computeHomography(
  sources: readonly Point[],
  targets: readonly Point[],
): Homography {
  const left = mapUnitSquare(targets);
  const right = invertHomography(mapUnitSquare(sources));
  return left.map((_, index) => {
    const column = index % 3;
    const start = index - column;
    return (
      left[start] * right[column] +
      left[start + 1] * right[column + 3] +
      left[start + 2] * right[column + 6]
    );
  });
}

export function projectPoint(matrix: Homography, x: number, y: number): Point {
  const scale = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / scale,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / scale,
  };
}

/** The corners of a rectangle at the origin, clockwise from the top left. */
export function listCorners({ width, height }: { width: number; height: number }): Point[] {
  return [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ];
}

/** Estimates the offset at a page point by inverse distance weighting. */
export function interpolateOffset(displacements: Displacement[], x: number, y: number): Point {
  let sumX = 0;
  let sumY = 0;
  let totalWeight = 0;
  for (let index = 0; index < displacements.length; index++) {
    const known = displacements[index];
    const distanceX = known.x - x;
    const distanceY = known.y - y;
    const squaredDistance = distanceX * distanceX + distanceY * distanceY + 1;
    const weight = 1 / (squaredDistance * squaredDistance);
    sumX += known.offsetX * weight;
    sumY += known.offsetY * weight;
    totalWeight += weight;
  }
  return { x: sumX / totalWeight, y: sumY / totalWeight };
}
