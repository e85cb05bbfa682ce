import { sumBy } from '../../../domain/common/collections';
import { splitIntoWords } from '../../../domain/richText/splitIntoWords';
import {
  PATH_UNITS_PER_EM,
  type TypesetBlock,
  type TypesetFormula,
  type TypesetInline,
  type TypesetSpan,
  type TypesetText,
} from '../../../domain/richText/typesetText';
import type { PdfDocument } from '../pdf/createPdfDocument';
import type { TextStyle } from '../pdf/types';
import { type Box, createSpacer, indentBox, joinBoxes, LINE_ASCENT, LINE_DESCENT } from './box';
import { getSpanFace, type PaperAssets } from './createPaperAssets';
import { splitFormula } from './formulaGlyphs';

const SCRIPT_SCALE = 0.72;
const SCRIPT_OFFSETS_EM = { sub: 0.18, sup: -0.38 };
const FORMULA_CLEARANCE_EM = 0.14;
const BLOCK_MARGIN_EM = 0.3;
/** A picture prints at its own size, 96 pixels to the inch, beside text of 10 points. */
const PICTURE_PIXEL_EM = 0.075;
/** How far a formula or a picture may shrink before it is given more width instead. */
const MIN_FORMULA_SCALE = 0.85;
const MIN_PICTURE_SCALE = 0.6;

export interface TextFrame {
  pdf: PdfDocument;
  assets: PaperAssets;
  fontSize: number;
  width: number;
  /** A taller formula or picture is scaled down. */
  maxHeight: number;
}

function getSpanStyle({ fontSize }: TextFrame, span: TypesetSpan): TextStyle {
  return { face: getSpanFace(span), size: span.script ? fontSize * SCRIPT_SCALE : fontSize };
}

function measureInline(frame: TextFrame, inline: TypesetInline): number {
  if (inline.kind === 'formula') return inline.width * frame.fontSize;
  return frame.pdf.measureText(inline.text, getSpanStyle(frame, inline));
}

function layOutFormula(frame: TextFrame, formula: TypesetFormula): Box {
  const { fontSize, width, maxHeight } = frame;
  const totalHeight = formula.height + formula.depth;
  const size = Math.min(fontSize, width / Math.abs(formula.width), maxHeight / totalHeight);
  const form = frame.assets.createFormulaForm(formula);
  const clearance = fontSize * FORMULA_CLEARANCE_EM;
  return {
    width: formula.width * size,
    ascent: Math.max(fontSize * LINE_ASCENT, formula.height * size + clearance),
    descent: Math.max(fontSize * LINE_DESCENT, formula.depth * size + clearance),
    draw: (canvas, x, y) => canvas.drawForm(form, { x, y, scale: size / PATH_UNITS_PER_EM }),
  };
}

function layOutInline(frame: TextFrame, inline: TypesetInline): Box {
  if (inline.kind === 'formula') return layOutFormula(frame, inline);
  const { face, size } = getSpanStyle(frame, inline);
  const offset = inline.script ? SCRIPT_OFFSETS_EM[inline.script] * frame.fontSize : 0;
  return {
    width: measureInline(frame, inline),
    ascent: frame.fontSize * LINE_ASCENT,
    descent: frame.fontSize * LINE_DESCENT,
    draw: (canvas, x, y) => canvas.drawText(inline.text, { face, size, x, y: y + offset }),
  };
}

function splitInline(frame: TextFrame, inline: TypesetInline): TypesetInline[] {
  if (inline.kind === 'text') {
    const parts = frame.pdf.splitText(inline.text, getSpanStyle(frame, inline), frame.width);
    return parts.map(text => ({ ...inline, text }));
  }
  const fitsWhenScaled = measureInline(frame, inline) * MIN_FORMULA_SCALE <= frame.width;
  return fitsWhenScaled ? [inline] : splitFormula(inline);
}

/** Returns the runs that are never broken. A word wider than the frame gives several. */
function layOutWords(frame: TextFrame, inlines: TypesetInline[]): Box[] {
  return splitIntoWords(inlines).flatMap(word => {
    if (sumBy(word, inline => measureInline(frame, inline)) <= frame.width) {
      return joinBoxes(word.map(inline => layOutInline(frame, inline)));
    }
    return word
      .flatMap(inline => splitInline(frame, inline))
      .map(part => layOutInline(frame, part));
  });
}

function breakIntoLines(words: Box[], maxWidth: number): Box[] {
  const lines: Box[][] = [];
  let lineWidth = Infinity;
  for (const word of words) {
    if (lineWidth + word.width > maxWidth) {
      lines.push([]);
      lineWidth = 0;
    }
    lines[lines.length - 1].push(word);
    lineWidth += word.width;
  }
  return lines.map(joinBoxes);
}

function layOutPicture(frame: TextFrame, block: TypesetBlock & { kind: 'picture' }): Box {
  const picture = frame.assets.getPicture(block.fileId);
  const aspectRatio = picture.width / picture.height;
  const preferredWidth = block.width * PICTURE_PIXEL_EM * frame.fontSize;
  const width = Math.min(preferredWidth, frame.width, frame.maxHeight * aspectRatio);
  const height = width / aspectRatio;
  const margin = frame.fontSize * BLOCK_MARGIN_EM;
  // The baseline is that of a first line of text, so that a label sits beside the picture's top.
  const ascent = frame.fontSize * LINE_ASCENT;
  return {
    width,
    ascent,
    descent: height + 2 * margin - ascent,
    draw: (canvas, x, baseline) =>
      canvas.drawPicture(picture, { x, y: baseline - ascent + margin, width, height }),
  };
}

function layOutBlock(frame: TextFrame, block: TypesetBlock): Box[] {
  if (block.kind === 'picture') return [layOutPicture(frame, block)];
  if (block.kind === 'paragraph') {
    if (block.inlines.length === 0) return [createSpacer(frame.fontSize / 2)];
    return breakIntoLines(layOutWords(frame, block.inlines), frame.width);
  }
  const margin = frame.fontSize * BLOCK_MARGIN_EM;
  return breakIntoLines(layOutWords(frame, [block.formula]), frame.width).map(line => ({
    ...indentBox(line, (frame.width - line.width) / 2),
    ascent: line.ascent + margin,
    descent: line.descent + margin,
  }));
}

function isProse(block: TypesetBlock | undefined): block is TypesetBlock & { kind: 'paragraph' } {
  return (
    block?.kind === 'paragraph' &&
    block.inlines.some(inline => inline.kind === 'formula' || !inline.isCode)
  );
}

/** Returns lines. `prefix` leads the first paragraph, or has a line of its own before code. */
export function layOutRichText(frame: TextFrame, text: TypesetText, prefix?: Box): Box[] {
  const layOutBlocks = (blocks: TypesetText) => blocks.flatMap(block => layOutBlock(frame, block));
  if (!prefix) return layOutBlocks(text);
  const [firstBlock, ...otherBlocks] = text;
  if (!isProse(firstBlock)) return [prefix, ...layOutBlocks(text)];
  const firstWords = [prefix, ...layOutWords(frame, firstBlock.inlines)];
  return [...breakIntoLines(firstWords, frame.width), ...layOutBlocks(otherBlocks)];
}

function measureUnwrappedBlock(frame: TextFrame, block: TypesetBlock): number {
  if (block.kind === 'display') return measureInline(frame, block.formula);
  if (block.kind === 'paragraph')
    return sumBy(block.inlines, inline => measureInline(frame, inline));
  return block.width * PICTURE_PIXEL_EM * frame.fontSize * MIN_PICTURE_SCALE;
}

/** The width at which no line of `text` wraps. */
export function measureUnwrappedWidth(frame: TextFrame, text: TypesetText): number {
  return Math.max(0, ...text.map(block => measureUnwrappedBlock(frame, block)));
}

/** The width below which code wraps, a formula breaks, or a picture gets too small. */
export function measureMinWidth(frame: TextFrame, text: TypesetText): number {
  const measureFormula = (inline: TypesetInline) =>
    inline.kind === 'formula' ? measureInline(frame, inline) * MIN_FORMULA_SCALE : 0;
  const widths = text.flatMap(block => {
    if (block.kind === 'display') return measureFormula(block.formula);
    return isProse(block) ? block.inlines.map(measureFormula) : measureUnwrappedBlock(frame, block);
  });
  return Math.max(0, ...widths);
}
