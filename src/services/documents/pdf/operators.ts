import parseSvgPath from 'svgpath';
import type { PdfColor, Rectangle, ShapeStyle, Transform } from './types';

// Content streams are built as strings: pdf-lib's operator objects are slow without a JIT.

/** The control-point distance at which a cubic Bézier curve approximates a quarter circle. */
const KAPPA = 0.5523;

export function formatLength(length: number): number {
  return Math.round(length * 1000) / 1000;
}

function formatOperator(operator: string, ...lengths: number[]): string {
  return `${lengths.map(formatLength).join(' ')} ${operator}`;
}

export function formatColor(color: PdfColor): string {
  const value = parseInt(color.slice(1), 16);
  const formatChannel = (shift: number) => formatLength(((value >> shift) & 255) / 255);
  return `${formatChannel(16)} ${formatChannel(8)} ${formatChannel(0)}`;
}

export function formatMatrix(matrix: readonly number[]): string {
  return `${matrix.map(value => Math.round(value * 1e6) / 1e6).join(' ')} cm`;
}

export function formatTransform({ x = 0, y = 0, scale = 1, rotationDegrees = 0 }: Transform) {
  const radians = (rotationDegrees * Math.PI) / 180;
  const cosine = Math.cos(radians) * scale;
  const sine = Math.sin(radians) * scale;
  return formatMatrix([cosine, sine, -sine, cosine, x, y]);
}

export function formatRectangle({ x, y, width, height }: Rectangle, cornerRadius = 0): string {
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  if (radius <= 0) return formatOperator('re', x, y, width, height);
  const inset = radius * (1 - KAPPA);
  const right = x + width;
  const bottom = y + height;
  return [
    formatOperator('m', x + radius, y),
    formatOperator('l', right - radius, y),
    formatOperator('c', right - inset, y, right, y + inset, right, y + radius),
    formatOperator('l', right, bottom - radius),
    formatOperator('c', right, bottom - inset, right - inset, bottom, right - radius, bottom),
    formatOperator('l', x + radius, bottom),
    formatOperator('c', x + inset, bottom, x, bottom - inset, x, bottom - radius),
    formatOperator('l', x, y + radius),
    formatOperator('c h', x, y + inset, x + inset, y, x + radius, y),
  ].join(' ');
}

/** Converts the `d` attribute of an SVG path. pdf-lib's own converter distorts quadratic curves. */
export function formatSvgPath(pathData: string): string {
  const operators: string[] = [];
  parseSvgPath(pathData)
    .abs()
    .unshort()
    .unarc()
    .iterate((segment, _index, startX, startY) => {
      switch (segment[0]) {
        case 'M':
          return void operators.push(formatOperator('m', segment[1], segment[2]));
        case 'L':
          return void operators.push(formatOperator('l', segment[1], segment[2]));
        case 'H':
          return void operators.push(formatOperator('l', segment[1], startY));
        case 'V':
          return void operators.push(formatOperator('l', startX, segment[1]));
        case 'C': {
          const [, ...coordinates] = segment;
          return void operators.push(formatOperator('c', ...coordinates));
        }
        case 'Q': {
          const [, controlX, controlY, endX, endY] = segment;
          const firstControl = [(startX + 2 * controlX) / 3, (startY + 2 * controlY) / 3];
          const secondControl = [(endX + 2 * controlX) / 3, (endY + 2 * controlY) / 3];
          return void operators.push(
            formatOperator('c', ...firstControl, ...secondControl, endX, endY),
          );
        }
        default:
          return void operators.push('h');
      }
    });
  return operators.join(' ');
}

/** Paints `path`. With neither `fill` nor `stroke`, it is stroked in black. */
export function formatPaintedPath(path: string, style: ShapeStyle): string {
  const { fill, stroke, lineWidth = 1, dash } = style;
  const fillState = fill ? `${formatColor(fill)} rg ` : '';
  if (fill && !stroke) return `${fillState}${path} f`;
  const strokeColor = formatColor(stroke ?? '#000000');
  const strokeState = `${strokeColor} RG ${formatLength(lineWidth)} w [${dash?.join(' ') ?? ''}] 0 d`;
  return `${fillState}${strokeState} ${path} ${fill ? 'B' : 'S'}`;
}
