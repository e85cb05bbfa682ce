import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import {
  applyTransform,
  formatOutline,
  type Matrix,
  multiplyMatrices,
  type Outline,
  outlineStroke,
  parseOutline,
  type Point,
} from './outline';

/** MathJax sets the thickness of table rules in its style sheet. */
const TABLE_RULE_THICKNESS = 70;

type ClipCorners = [Point, Point];

/** Relative path data by glyph and scale. The fonts bound its size. */
const glyphCache = new Map<string, string>();

function transformPoint([a, b, c, d, e, f]: Matrix, [x, y]: Point): Point {
  return [a * x + c * y + e, b * x + d * y + f];
}

/** MathJax clips only the straight extenders of delimiters, for which clamping is exact. */
function clampPoint(point: Point, [first, second]: ClipCorners): Point {
  const clampAxis = (axis: 0 | 1) =>
    [point[axis], first[axis], second[axis]].sort((low, high) => low - high)[1];
  return [clampAxis(0), clampAxis(1)];
}

function readNumbers(element: LiteElement, names: string[]): number[] {
  return names.map(name => parseFloat(element.attributes[name]) || 0);
}

function outlineElement(element: LiteElement): Outline {
  const { kind, attributes } = element;
  if (kind === 'path') return parseOutline(attributes.d);
  const thickness = parseFloat(attributes['stroke-width']) || TABLE_RULE_THICKNESS;
  if (kind === 'line') {
    const [x1, y1, x2, y2] = readNumbers(element, ['x1', 'y1', 'x2', 'y2']);
    return outlineStroke([x1, y1], [x2, y2], thickness);
  }
  if (kind !== 'rect' || attributes['data-bgcolor']) return [];

  const [x, y, width, height] = readNumbers(element, ['x', 'y', 'width', 'height']);
  const isFrame = attributes['data-frame'] || attributes.fill === 'none';
  if (!isFrame) return outlineStroke([x, y + height / 2], [x + width, y + height / 2], height);
  const overhang = thickness / 2;
  return [
    ...[x, x + width].flatMap(edge => outlineStroke([edge, y], [edge, y + height], thickness)),
    ...[y, y + height].flatMap(edge =>
      outlineStroke([x - overhang, edge], [x + width + overhang, edge], thickness),
    ),
  ];
}

function positionGlyph(pathData: string, [a, b, c, d, e, f]: Matrix): string {
  const key = `${a} ${b} ${d} ${pathData}`;
  let glyph = glyphCache.get(key);
  if (glyph === undefined) {
    const linear: Matrix = [a, b, c, d, 0, 0];
    glyph = formatOutline(parseOutline(pathData), point => transformPoint(linear, point));
    glyphCache.set(key, glyph);
  }
  return glyph && `M${Math.round(e)} ${Math.round(f)}${glyph}`;
}

function flattenViewport(element: LiteElement, matrix: Matrix): string {
  const [x, y, width, height] = readNumbers(element, ['x', 'y', 'width', 'height']);
  const [viewX, viewY] = String(element.attributes.viewBox).split(' ').map(Number);
  const innerMatrix = multiplyMatrices(matrix, [1, 0, 0, 1, x - viewX, y - viewY]);
  return flattenSvg(element, innerMatrix, [
    transformPoint(matrix, [x, y]),
    transformPoint(matrix, [x + width, y + height]),
  ]);
}

function flattenElement(element: LiteElement, outerMatrix: Matrix, clip?: ClipCorners): string {
  const { kind, attributes } = element;
  const { transform } = attributes;
  const matrix = transform ? applyTransform(outerMatrix, transform) : outerMatrix;
  if (kind === 'g') return flattenSvg(element, matrix, clip);
  if (kind === 'svg') return flattenViewport(element, matrix);
  if (kind === 'path' && !clip) return positionGlyph(attributes.d, matrix);

  const pathData = formatOutline(outlineElement(element), point => {
    const transformed = transformPoint(matrix, point);
    return clip ? clampPoint(transformed, clip) : transformed;
  });
  return pathData && `M0 0${pathData}`;
}

/** Merges everything that MathJax drew inside `parent` into the data of one filled path. */
export function flattenSvg(parent: LiteElement, matrix: Matrix, clip?: ClipCorners): string {
  return parent.children
    .map(child => ('attributes' in child ? flattenElement(child, matrix, clip) : ''))
    .join('');
}
