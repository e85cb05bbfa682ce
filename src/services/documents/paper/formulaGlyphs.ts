import parseSvgPath from 'svgpath';
import { PATH_UNITS_PER_EM, type TypesetFormula } from '../../../domain/richText/typesetText';

/** A taller formula may be a matrix of three rows, whose middle row lies on the baseline. */
const MAX_BREAKABLE_HEIGHT_EM = 3.8;
/** TeX leaves this much white space only around operators and relations. */
const MIN_BREAK_GAP = 0.3 * PATH_UNITS_PER_EM;

/** A glyph's origin, and the offset from there to the start of its outline. */
const GLYPH_START = /^(-?\d+) (-?\d+)m(-?\d+) (-?\d+)/;

interface PositionedGlyph {
  x: number;
  y: number;
  /** Path data that starts at (`x`, `y`), equal for equal glyphs. */
  outline: string;
  isOnBaseline: boolean;
}

export function listGlyphs(formula: TypesetFormula): PositionedGlyph[] {
  return formula.path
    .split('M')
    .slice(1)
    .map(glyphPath => {
      const match = GLYPH_START.exec(glyphPath);
      if (!match) throw new Error(`Glyph path has no initial move in formula ${formula.label}`);
      const [originX, originY, offsetX, offsetY] = match.slice(1).map(Number);
      return {
        x: originX + offsetX,
        y: originY + offsetY,
        outline: glyphPath.slice(match[0].length),
        // A rule, such as a fraction bar, has the formula's own origin wherever it lies.
        isOnBaseline: originY === 0 && originX !== 0,
      };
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
    const isBreakable = glyph.isOnBaseline && glyph.left - right >= MIN_BREAK_GAP;
    if (isBreakable) parts.push({ left: glyph.left, path: '' });
    const part = parts[parts.length - 1];
    part.path += `M0 0m${glyph.x - part.left} ${glyph.y}${glyph.outline}`;
    right = Math.max(right, glyph.right);
  }
  return parts.map(({ left, path }, index) => {
    const nextLeft = parts[index + 1]?.left ?? formula.width * PATH_UNITS_PER_EM;
    return { ...formula, path, width: (nextLeft - left) / PATH_UNITS_PER_EM };
  });
}
