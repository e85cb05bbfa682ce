import svgpath from 'svgpath';

export type Point = [x: number, y: number];
/** An affine transform, in the order of SVG's `matrix()`. */
export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];
export type Outline = { command: 'm' | 'l' | 'q'; points: Point[] }[];

export function multiplyMatrices([a, b, c, d, e, f]: Matrix, inner: Matrix): Matrix {
  return [
    a * inner[0] + c * inner[1],
    b * inner[0] + d * inner[1],
    a * inner[2] + c * inner[3],
    b * inner[2] + d * inner[3],
    a * inner[4] + c * inner[5] + e,
    b * inner[4] + d * inner[5] + f,
  ];
}

function createMatrix(name: string, values: number[]): Matrix {
  if (name === 'translate') return [1, 0, 0, 1, values[0], values[1] ?? 0];
  if (name === 'scale') return [values[0], 0, 0, values[1] ?? values[0], 0, 0];
  if (name === 'matrix') return values as Matrix;
  const angle = (values[0] * Math.PI) / 180;
  return [Math.cos(angle), Math.sin(angle), -Math.sin(angle), Math.cos(angle), 0, 0];
}

/** Applies the value of an SVG `transform` attribute inside `matrix`. */
export function applyTransform(matrix: Matrix, transform: string): Matrix {
  return [...transform.matchAll(/(\w+)\(([^)]*)\)/g)].reduce(
    (outer, [, name, values]) =>
      multiplyMatrices(outer, createMatrix(name, values.split(/[\s,]+/).map(Number))),
    matrix,
  );
}

/** Parses the path data of a TrueType glyph, which has lines and quadratic curves only. */
export function parseOutline(pathData: string): Outline {
  const outline: Outline = [];
  svgpath(pathData)
    .abs()
    .unshort()
    .iterate((segment, _, x, y) => {
      if (segment[0] === 'M') outline.push({ command: 'm', points: [[segment[1], segment[2]]] });
      if (segment[0] === 'L') outline.push({ command: 'l', points: [[segment[1], segment[2]]] });
      if (segment[0] === 'H') outline.push({ command: 'l', points: [[segment[1], y]] });
      if (segment[0] === 'V') outline.push({ command: 'l', points: [[x, segment[1]]] });
      if (segment[0] === 'Q') {
        const control: Point = [segment[1], segment[2]];
        outline.push({ command: 'q', points: [control, [segment[3], segment[4]]] });
      }
    });
  return outline;
}

/** Outlines a stroke clockwise, as glyphs are, so that an overlap with a glyph stays filled. */
export function outlineStroke([x1, y1]: Point, [x2, y2]: Point, thickness: number): Outline {
  const scale = thickness / 2 / (Math.hypot(x2 - x1, y2 - y1) || 1);
  const normalX = (y1 - y2) * scale;
  const normalY = (x2 - x1) * scale;
  return [
    { command: 'm', points: [[x1 + normalX, y1 + normalY]] },
    { command: 'l', points: [[x2 + normalX, y2 + normalY]] },
    { command: 'l', points: [[x2 - normalX, y2 - normalY]] },
    { command: 'l', points: [[x1 - normalX, y1 - normalY]] },
  ];
}

/** Writes `outline` as relative commands with integer coordinates, starting from the origin. */
export function formatOutline(outline: Outline, mapPoint: (point: Point) => Point): string {
  let pathData = '';
  let current = [0, 0];
  let contourStart = current;
  for (const { command, points } of outline) {
    if (command === 'm' && pathData !== '') {
      pathData += 'z';
      current = contourStart;
    }
    const mapped = points.map(point => mapPoint(point).map(Math.round));
    pathData += command + mapped.map(([x, y]) => `${x - current[0]} ${y - current[1]}`).join(' ');
    current = mapped[mapped.length - 1];
    if (command === 'm') contourStart = current;
  }
  return pathData && `${pathData}z`;
}
