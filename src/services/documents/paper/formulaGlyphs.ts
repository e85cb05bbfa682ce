import parseSvgPath from 'svgpath';
import { PATH_UNITS_PER_EM, type TypesetFormula } from '../../../domain/richText/typesetText';

/** A taller formula may be a matrix of three rows, whose middle row lies on the baseline. */
const MAX_BREAKABLE_HEIGHT_EM = 3.8;
/** TeX leaves this much white space only around operators and relations. */
const MIN_BREAK_GAP = 0.3 * PATH_UNITS_PER_EM;

interface PositionedGlyph {
  x: number;
  y: number;
  /** Path data relative to (`x`, `y`), equal for equal glyphs. */
  outline: string;
}

export function listGlyphs(formula: TypesetFormula): PositionedGlyph[] {
  return formula.path.split('M').flatMap(glyphPath => {
    const outlineIndex = glyphPath.search(/[mlq]/);
    if (outlineIndex < 0) return [];
    const [x, y] = glyphPath.slice(0, outlineIndex).split(' ').map(Number);
    return [{ x, y, outline: glyphPath.slice(outlineIndex) }];
  });
}

function measureGlyph(glyph: PositionedGlyph) {
  const xCoordinates: number[] = [];
  parseSvgPath(`M${glyph.x} 0${glyph.outline}`).iterate((segment, _index, startX) => {
    if (segment[0].toLowerCase() !== 'm') xCoordinates.push(startX);
  });
  return { ...glyph, left: Math.min(...xCoordinates), right: Math.max(...xCoordinates) };
}

/** Splits `formula` at the gaps around the operators on its baseline, where a line may break. */
export function splitFormula(formula: TypesetFormula): TypesetFormula[] {
  if (formula.height + formula.depth > MAX_BREAKABLE_HEIGHT_EM) return [formula];
  const glyphs = listGlyphs(formula)
    .map(measureGlyph)
    .sort((first, second) => first.left - second.left);

  const parts = [{ left: 0, path: '' }];
  let right = glyphs[0]?.left ?? 0;
  for (const glyph of glyphs) {
    const isBreakable = glyph.y === 0 && glyph.left - right >= MIN_BREAK_GAP;
    if (isBreakable) parts.push({ left: glyph.left, path: '' });
    const part = parts[parts.length - 1];
    part.path += `M${glyph.x - part.left} ${glyph.y}${glyph.outline}`;
    right = Math.max(right, glyph.right);
  }
  return parts.map(({ left, path }, index) => {
    const nextLeft = parts[index + 1]?.left ?? formula.width * PATH_UNITS_PER_EM;
    return { ...formula, path, width: (nextLeft - left) / PATH_UNITS_PER_EM };
  });
}
