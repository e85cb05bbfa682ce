import type { HistogramBin } from '../../../domain/analysis/descriptiveStatistics';
import type { PdfCanvas } from '../pdf/createCanvas';
import type { Rectangle, TextStyle } from '../pdf/types';
import { type Band, COLORS, drawLines, type Frame, getLineHeight, wrapUnsplitText } from './band';
import type { ReportBar, ReportFigure } from './types';

const CAPTION_STYLE: TextStyle = { size: 7.5, color: COLORS.muted };
const LABEL_STYLE: TextStyle = { size: 8.5 };
const VALUE_STYLE: TextStyle = { size: 8.5, face: 'bold' };
const FIGURE_STYLE: TextStyle = { size: 16, face: 'bold' };
const PHRASE_SCALE = 0.65;
const TILE_GAP = 8;
const BAR_THICKNESS = 7;
const HISTOGRAM_PLOT_HEIGHT = 72;

export function layOutFigures(frame: Frame, figures: readonly ReportFigure[]): Band {
  const width = (frame.width - TILE_GAP * (figures.length - 1)) / figures.length;
  const textWidth = width - 12;
  const labels = figures.map(({ label }) => frame.wrapText(label, CAPTION_STYLE, textWidth));
  const labelLineCount = Math.max(1, ...labels.map(lines => lines.length));
  const height = 39 + labelLineCount * getLineHeight(CAPTION_STYLE);
  return {
    height,
    draw(canvas, top) {
      figures.forEach(({ value, suffix = '', isPhrase }, index) => {
        const x = frame.left + index * (width + TILE_GAP);
        const tileStyle = { stroke: COLORS.divider, cornerRadius: 8 };
        canvas.drawRectangle({ x, y: top, width, height }, tileStyle);
        const suffixWidth = frame.measureText(suffix, CAPTION_STYLE);
        const fullWidth = frame.measureText(value, FIGURE_STYLE);
        const scale = Math.min(isPhrase ? PHRASE_SCALE : 1, (textWidth - suffixWidth) / fullWidth);
        const centerX = x + width / 2;
        const valueEnd = { x: centerX + (fullWidth * scale - suffixWidth) / 2, y: top + 25 };
        const size = FIGURE_STYLE.size * scale;
        canvas.drawText(value, { ...FIGURE_STYLE, ...valueEnd, size, align: 'right' });
        if (suffix) canvas.drawText(suffix, { ...CAPTION_STYLE, ...valueEnd });
        drawLines(canvas, labels[index], {
          ...CAPTION_STYLE,
          x: centerX,
          y: top + 31,
          align: 'center',
        });
      });
    },
  };
}

function drawBar(canvas: PdfCanvas, { ratio, markerRatio, tone }: ReportBar, track: Rectangle) {
  const cornerRadius = track.height / 2;
  canvas.drawRectangle(track, { fill: COLORS.divider, cornerRadius });
  if (ratio > 0) {
    const width = Math.max(track.height, track.width * Math.min(1, ratio));
    canvas.drawRectangle({ ...track, width }, { fill: COLORS[tone ?? 'dock'], cornerRadius });
  }
  if (markerRatio === undefined) return;
  const start = { x: track.x + track.width * markerRatio, y: track.y - 3 };
  const end = { x: start.x, y: track.y + track.height + 3 };
  canvas.drawLine(start, end, { stroke: COLORS.paper, lineWidth: 3.6 });
  canvas.drawLine(start, end, { stroke: COLORS.ink, lineWidth: 1.2 });
}

export function layOutBars(frame: Frame, bars: readonly ReportBar[]): Band[] {
  const measureWidest = (texts: string[], style: TextStyle) =>
    Math.max(...texts.map(text => frame.measureText(text, style)));
  const labels = bars.map(bar => bar.label);
  const values = bars.map(bar => bar.valueText);
  const labelWidth = Math.min(0.45 * frame.width, Math.max(60, measureWidest(labels, LABEL_STYLE)));
  const valueWidth = Math.min(0.3 * frame.width, measureWidest(values, VALUE_STYLE));
  const captions = bars.flatMap(bar => bar.caption ?? []);
  const captionWidth = captions.length > 0 ? measureWidest(captions, CAPTION_STYLE) + 12 : 0;
  const valueRight = frame.left + frame.width - captionWidth;
  const track = {
    x: frame.left + labelWidth + 12,
    width: frame.width - labelWidth - valueWidth - captionWidth - 24,
    height: BAR_THICKNESS,
  };
  return bars.map((bar, index) => {
    const lines = wrapUnsplitText(frame, bar.label, LABEL_STYLE, labelWidth);
    const height = lines.length * getLineHeight(LABEL_STYLE) + 6;
    return {
      height,
      // A chart as short as one question's options is not split.
      keepsWithNext: bars.length <= 6 && index < bars.length - 1,
      draw(canvas, top) {
        const middle = top + height / 2;
        drawLines(canvas, lines, { ...LABEL_STYLE, x: frame.left, y: top + 3 });
        drawBar(canvas, bar, { ...track, y: middle - BAR_THICKNESS / 2 });
        const baseline = { y: middle + 3 };
        canvas.drawText(bar.valueText, {
          ...VALUE_STYLE,
          ...baseline,
          x: valueRight,
          align: 'right',
          maxWidth: valueWidth,
        });
        if (bar.caption) {
          canvas.drawText(bar.caption, { ...CAPTION_STYLE, ...baseline, x: valueRight + 12 });
        }
      },
    };
  });
}

export function layOutHistogram(frame: Frame, bins: readonly HistogramBin[]): Band {
  const binWidth = frame.width / bins.length;
  const maxCount = Math.max(1, ...bins.map(bin => bin.count));
  return {
    height: HISTOGRAM_PLOT_HEIGHT + 28,
    draw(canvas, top) {
      const baseline = top + 14 + HISTOGRAM_PLOT_HEIGHT;
      bins.forEach(({ count, containsMean, startPercent, endPercent }, index) => {
        const height = Math.max(1, (HISTOGRAM_PLOT_HEIGHT * count) / maxCount);
        const left = frame.left + index * binWidth;
        const barColor = count > 0 ? COLORS.dock : COLORS.divider;
        canvas.drawRectangle(
          { x: left + 4, y: baseline - height, width: binWidth - 8, height },
          { fill: containsMean ? COLORS.gold : barColor, cornerRadius: Math.min(3, height / 2) },
        );
        const centered = { x: left + binWidth / 2, align: 'center' } as const;
        const range = `${startPercent}–${endPercent}`;
        canvas.drawText(range, { ...CAPTION_STYLE, ...centered, y: baseline + 12 });
        if (count === 0) return;
        canvas.drawText(String(count), { ...VALUE_STYLE, ...centered, y: baseline - height - 4 });
      });
    },
  };
}
