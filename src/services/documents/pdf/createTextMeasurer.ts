import type { EncodedGlyph, FontSet } from './createFontSet';
import type { TextStyle } from './types';

const ELLIPSIS = '…';
/** Absorbs float error, so that text fits a `maxWidth` that was measured from the same text. */
const WIDTH_TOLERANCE = 0.001;

export function sumGlyphWidths(glyphs: EncodedGlyph[]): number {
  let width = 0;
  for (let index = 0; index < glyphs.length; index++) width += glyphs[index].width;
  return width;
}

export type TextMeasurer = ReturnType<typeof createTextMeasurer>;

export function createTextMeasurer(fontSet: FontSet) {
  function measureText(text: string, style: TextStyle): number {
    return sumGlyphWidths(fontSet.encodeText(text, style.face)) * style.size;
  }

  function fitsWidth(text: string, style: TextStyle, maxWidth: number): boolean {
    return measureText(text, style) <= maxWidth + WIDTH_TOLERANCE;
  }

  /** Splits `text` between characters into parts of at most `maxWidth`, each non-empty. */
  function splitText(text: string, style: TextStyle, maxWidth: number): string[] {
    const parts = [''];
    let partWidth = 0;
    for (const character of text) {
      const width = measureText(character, style);
      if (partWidth > 0 && partWidth + width > maxWidth + WIDTH_TOLERANCE) {
        parts.push('');
        partWidth = 0;
      }
      parts[parts.length - 1] += character;
      partWidth += width;
    }
    return parts;
  }

  function wrapParagraph(paragraph: string, style: TextStyle, maxWidth: number): string[] {
    if (fitsWidth(paragraph, style, maxWidth)) return [paragraph];
    const spaceWidth = measureText(' ', style);
    const lines: string[] = [];
    let lineWidth = Infinity;
    for (const word of paragraph.trim().split(/[ \t]+/)) {
      const wordWidth = measureText(word, style);
      if (lineWidth + spaceWidth + wordWidth <= maxWidth) {
        lines[lines.length - 1] += ` ${word}`;
        lineWidth += spaceWidth + wordWidth;
      } else {
        lines.push(...(wordWidth <= maxWidth ? [word] : splitText(word, style, maxWidth)));
        lineWidth = measureText(lines[lines.length - 1], style);
      }
    }
    return lines;
  }

  return {
    measureText,
    splitText,

    /** Breaks at newlines and spaces, and inside a word that is wider than `maxWidth`. */
    wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
      return text.split(/\r?\n/).flatMap(paragraph => wrapParagraph(paragraph, style, maxWidth));
    },

    truncateText(text: string, style: TextStyle, maxWidth: number): string {
      if (fitsWidth(text, style, maxWidth)) return text;
      const [prefix] = splitText(text, style, maxWidth - measureText(ELLIPSIS, style));
      return `${prefix.trimEnd()}${ELLIPSIS}`;
    },
  };
}
