import { sumBy } from '../../../domain/common/collections';
import type { TextStyle } from '../pdf/types';
import { type Band, COLORS, drawLines, type Frame, getLineHeight, wrapUnsplitText } from './band';
import type { ReportTitle, ReportTone } from './types';

const TITLE_STYLE: TextStyle = { size: 19, face: 'bold' };
const SUBTITLE_STYLE: TextStyle = { size: 10 };
const OVERLINE_STYLE: TextStyle = { size: 8.5, face: 'bold', color: COLORS.muted };
const TITLE_PADDING = 18;

/** `overline` is the institution, which may be empty. */
export function layOutTitle(
  frame: Frame,
  { title, subtitle }: ReportTitle,
  overline: string,
): Band {
  const textWidth = frame.width - 2 * TITLE_PADDING;
  const parts = [
    { text: overline, style: OVERLINE_STYLE },
    { text: title, style: TITLE_STYLE },
    { text: subtitle, style: SUBTITLE_STYLE },
  ].map(({ text, style }) => {
    const lines = text ? wrapUnsplitText(frame, text, style, textWidth) : [];
    return { lines, style, height: lines.length * getLineHeight(style) };
  });
  const height = 28 + sumBy(parts, part => part.height);
  return {
    height,
    draw(canvas, top) {
      const bounds = { x: frame.left, y: top, width: frame.width, height };
      canvas.drawRectangle(bounds, { fill: COLORS['title-bar'], cornerRadius: 10 });
      let y = top + 13;
      for (const part of parts) {
        drawLines(canvas, part.lines, { ...part.style, x: frame.left + TITLE_PADDING, y });
        y += part.height;
      }
    },
  };
}

export function layOutHeading(frame: Frame, text: string, level: 1 | 2): Band {
  const style: TextStyle = { size: level === 1 ? 12.5 : 9.5, face: 'bold' };
  const indent = level === 1 ? 11 : 0;
  const lines = wrapUnsplitText(frame, text, style, frame.width - indent);
  const height = lines.length * getLineHeight(style);
  return {
    height,
    marginTop: level === 1 ? 20 : 13,
    keepsWithNext: true,
    draw(canvas, top) {
      if (level === 1) {
        const accent = { x: frame.left, y: top + 2, width: 4, height: height - 4 };
        canvas.drawRectangle(accent, { fill: COLORS.gold, cornerRadius: 2 });
      }
      drawLines(canvas, lines, { ...style, x: frame.left + indent, y: top });
    },
  };
}

export function layOutParagraph(frame: Frame, text: string, tone?: ReportTone): Band[] {
  const style = { size: tone === 'muted' ? 8 : 9, color: COLORS[tone ?? 'ink'] };
  const lines = frame.wrapText(text, style, frame.width);
  return lines.map((line, index) => ({
    height: getLineHeight(style),
    // A first or last line is never left alone on a page.
    keepsWithNext: lines.length > 1 && (index === 0 || index === lines.length - 2),
    draw: (canvas, top) => drawLines(canvas, [line], { ...style, x: frame.left, y: top }),
  }));
}
