import { memoize } from '../../../domain/common/memoize';
import { formatDay } from '../../../i18n/formatDates';
import type { DocumentContext } from '../documentContext';
import type { PdfCanvas } from '../pdf/createCanvas';
import { createPdfDocument } from '../pdf/createPdfDocument';
import { type Band, COLORS, type Frame } from './band';
import { layOutBars, layOutFigures, layOutHistogram } from './chartBands';
import { paginateBands } from './paginateBands';
import { createTableLayout, type TableLayout } from './tableBands';
import { layOutHeading, layOutParagraph, layOutTitle } from './textBands';
import type { Report, ReportBlock, ReportColumn } from './types';

const PAGE_MARGIN = 42;
const FOOTER_HEIGHT = 16;
const BLOCK_GAP = 10;
const GAP_AFTER_HEADING = 6;

interface ReportFrame extends Frame {
  /** Tables that share one `columns` array share their equal rows. */
  getTableLayout(columns: readonly ReportColumn[]): TableLayout;
}

function layOutBlock(
  frame: ReportFrame,
  block: Exclude<ReportBlock, { kind: 'pageBreak' }>,
): Band[] {
  switch (block.kind) {
    case 'heading':
      return [layOutHeading(frame, block.text, block.level ?? 1)];
    case 'paragraph':
      return layOutParagraph(frame, block.text, block.tone);
    case 'figures':
      return [layOutFigures(frame, block.figures)];
    case 'table':
      return frame.getTableLayout(block.columns)(block.rows);
    case 'bars':
      return layOutBars(frame, block.bars);
    case 'histogram':
      return [layOutHistogram(frame, block.bins)];
  }
}

/** Returns the bands of each section. A section starts on a new page. */
function layOutSections(frame: ReportFrame, report: Report, institution: string): Band[][] {
  const sections = [[layOutTitle(frame, report, institution)]];
  report.blocks.forEach((block, blockIndex) => {
    if (block.kind === 'pageBreak') {
      sections.push([]);
      return;
    }
    const followsHeading = report.blocks[blockIndex - 1]?.kind === 'heading';
    const marginTop = followsHeading ? GAP_AFTER_HEADING : BLOCK_GAP;
    layOutBlock(frame, block).forEach((band, index) =>
      sections[sections.length - 1].push(index === 0 ? { marginTop, ...band } : band),
    );
  });
  return sections;
}

function drawFooter(canvas: PdfCanvas, frame: Frame, y: number, [left, right]: [string, string]) {
  const style = { size: 7.5, color: COLORS.muted, y };
  const x = frame.left + frame.width;
  const rightWidth = canvas.drawText(right, { ...style, x, align: 'right' });
  canvas.drawText(left, { ...style, x: frame.left, maxWidth: frame.width - rightWidth - 24 });
}

interface ReportWriterOptions extends Pick<Report, 'title' | 'orientation'> {
  /** The number of reports that progress is spread over. */
  reportCount?: number;
}

/** Starts a PDF to which reports are appended. Each has its own title and page numbers. */
export async function createReportWriter(
  context: DocumentContext,
  { title, orientation, reportCount = 1 }: ReportWriterOptions,
) {
  const pdf = await createPdfDocument(context, { title, orientation });
  const frame: ReportFrame = {
    ...pdf,
    left: PAGE_MARGIN,
    width: pdf.pageSize.width - 2 * PAGE_MARGIN,
    getTableLayout: memoize(columns => createTableLayout(frame, columns)),
  };
  const contentHeight = pdf.pageSize.height - 2 * PAGE_MARGIN - FOOTER_HEIGHT;
  const footerY = pdf.pageSize.height - PAGE_MARGIN + FOOTER_HEIGHT / 2;
  const date = formatDay(context.now, context.language);
  let appendedCount = 0;

  // Drawing is the first half of the progress, and compressing the pages is the second.
  async function appendReport(report: Report): Promise<void> {
    const pages = layOutSections(frame, report, context.institution).flatMap(bands =>
      paginateBands(bands, contentHeight),
    );
    const runningTitle = [report.title, report.subtitle].filter(Boolean).join(' · ');
    for (const [index, bands] of pages.entries()) {
      const drawnShare = (appendedCount + index / pages.length) / reportCount;
      await context.reportProgress(Math.min(1, drawnShare), 2);
      const canvas = pdf.addPage();
      for (const { band, top } of bands) band.draw(canvas, PAGE_MARGIN + top);
      const pageText = context.t('analysis.pdf.page', { page: index + 1, total: pages.length });
      drawFooter(canvas, frame, footerY, [runningTitle, `${date} · ${pageText}`]);
    }
    appendedCount++;
  }

  return {
    appendReport,
    save: () =>
      pdf.save((savedCount, pageCount) => context.reportProgress(1 + savedCount / pageCount, 2)),
  };
}

export async function buildReportPdf(
  context: DocumentContext,
  report: Report,
): Promise<Uint8Array> {
  const writer = await createReportWriter(context, report);
  await writer.appendReport(report);
  return writer.save();
}
