import { foldText } from '../../src/domain/common/text';
import type { Point } from '../../src/domain/sheet/layout';

/**
 * Strokes are separated by spaces. Each is a run of x and y digits on a grid 4 wide and 6 high,
 * and a leading ~ rounds its corners.
 */
const GLYPHS: Record<string, string | undefined> = {
  a: '062046 1434',
  b: '0006 ~00404303 ~03434606',
  c: '~412000062645',
  d: '0006 ~00404606',
  e: '40000646 0333',
  f: '400006 0333',
  g: '~412000064643 4323',
  h: '0006 4046 0343',
  i: '1016 0020 0626',
  j: '~30360604',
  k: '0006 400346',
  l: '000636',
  m: '0600345056',
  n: '06004640',
  o: '~200006464020',
  p: '0006 ~00404303',
  q: '~200006464020 2447',
  r: '0006 ~00404303 1346',
  s: '~4120000343462605',
  t: '0040 2026',
  u: '~00064640',
  v: '002640',
  w: '0016324660',
  x: '0046 4006',
  y: '002340 2326',
  z: '00400646',
  0: '~200006363020',
  1: '022026',
  2: '~01204206 0646',
  3: '~01204113 ~13442705',
  4: '300444 3036',
  5: '400003 ~03424606',
  6: '~300106464304',
  7: '004016',
  8: '~20000244460604424020',
  9: '~420400404516',
  '+': '0343 2125',
  '-': '0333',
  '=': '0232 0434',
  '/': '3006',
  '*': '0134 3104',
  '^': '021022',
  '.': '0606',
  ',': '1507',
  "'": '0002',
  '(': '~20020426',
  ')': '~00222406',
  '<': '310335',
  '>': '013305',
  '?': '~0120412324 2626',
  π: '0242 1216 3236',
  '√': '04162050',
  '∞': '~33010533616533',
};
const GRID_HEIGHT = 6;
const LETTER_GAP = 0.26;
const SPACE_WIDTH = 0.4;

/** Lengths are fractions of a capital's height; y is 0 on the baseline and negative above it. */
export interface Glyph {
  strokes: Point[][];
  advance: number;
}

/** One step of Chaikin's corner cutting. */
function roundCorners(points: Point[]): Point[] {
  const cuts = points.slice(1).flatMap((end, index) =>
    [0.25, 0.75].map(fraction => ({
      x: points[index].x + (end.x - points[index].x) * fraction,
      y: points[index].y + (end.y - points[index].y) * fraction,
    })),
  );
  return [points[0], ...cuts, points[points.length - 1]];
}

function parseStroke(stroke: string): Point[] {
  const points = (stroke.match(/\d\d/g) ?? []).map(pair => ({
    x: Number(pair[0]) / GRID_HEIGHT,
    y: Number(pair[1]) / GRID_HEIGHT - 1,
  }));
  return stroke.startsWith('~') ? roundCorners(roundCorners(points)) : points;
}

/** Returns a block capital without its diacritics. An unknown character is a space. */
export function getGlyph(character: string): Glyph {
  const strokes = GLYPHS[foldText(character)]?.split(' ').map(parseStroke);
  if (!strokes) return { strokes: [], advance: SPACE_WIDTH + LETTER_GAP };
  return { strokes, advance: Math.max(...strokes.flat().map(point => point.x)) + LETTER_GAP };
}
