import type { BookletLetter } from '../../../domain/exam/records';
import { describeVersion } from '../../../i18n/describeExam';
import type { PdfCanvas } from '../pdf/createCanvas';
import { COLORS, stackBoxes } from './box';
import type { ColumnSet } from './paginateBlocks';
import type { PaperContext } from './paperContext';
import { COLUMN_GAP, PAGE_MARGIN } from './paperMetrics';

const HAIRLINE = { stroke: COLORS.rule, lineWidth: 0.5 };

function drawRunningHeader(paper: PaperContext, page: PdfCanvas, letter: BookletLetter): void {
  const { course, exam, metrics, t } = paper;
  const unit = metrics.smallFontSize;
  const right = PAGE_MARGIN + metrics.contentWidth;
  const y = PAGE_MARGIN + unit * 2;
  const bookletWidth = page.drawText(t('exams.booklet', { letter }), {
    x: right,
    y,
    size: unit * 1.7,
    face: 'bold',
    align: 'right',
  });
  const maxWidth = metrics.contentWidth - bookletWidth - unit;
  page.drawText(`${course.code} · ${exam.name}`, { x: PAGE_MARGIN, y, size: unit * 1.1, maxWidth });
  const ruleY = PAGE_MARGIN + metrics.runningHeaderHeight;
  page.drawLine({ x: PAGE_MARGIN, y: ruleY }, { x: right, y: ruleY });
}

function drawFooter(paper: PaperContext, page: PdfCanvas, pageNumber: number, pageCount: number) {
  const { metrics, generation, t } = paper;
  const size = metrics.smallFontSize;
  const style = { size, y: page.height - PAGE_MARGIN + size, color: COLORS.muted };
  const version = describeVersion(generation, t);
  page.drawText(version, { ...style, x: PAGE_MARGIN });
  page.drawText(t('paper.page', { pageNumber, pageCount }), {
    ...style,
    x: page.width / 2,
    align: 'center',
  });
  page.drawText(t(pageNumber < pageCount ? 'paper.continues' : 'paper.ends'), {
    ...style,
    x: page.width - PAGE_MARGIN,
    align: 'right',
    face: 'bold',
  });
}

function drawColumnSets(paper: PaperContext, page: PdfCanvas, sets: ColumnSet[], pageTop: number) {
  const { columnWidth, fontSize } = paper.metrics;
  for (const { top, height, columns } of sets) {
    columns.map(stackBoxes).forEach((column, index) => {
      const x = PAGE_MARGIN + index * (columnWidth + COLUMN_GAP);
      column.draw(page, x, pageTop + top + column.ascent);
    });
    if (!columns[1]?.length) continue;
    const x = page.width / 2;
    page.drawLine({ x, y: pageTop + top + fontSize }, { x, y: pageTop + top + height }, HAIRLINE);
  }
}

export function drawBooklet(paper: PaperContext, letter: BookletLetter, pages: ColumnSet[][]) {
  pages.forEach((columnSets, pageIndex) => {
    const page = paper.pdf.addPage();
    if (pageIndex > 0) drawRunningHeader(paper, page, letter);
    const headerHeight = pageIndex > 0 ? paper.metrics.runningHeaderHeight : 0;
    drawColumnSets(paper, page, columnSets, PAGE_MARGIN + headerHeight);
    drawFooter(paper, page, pageIndex + 1, pages.length);
  });
}

/** Fills the back of a booklet's last leaf, so that duplex printing starts the next on its own. */
export function drawBlankPage(paper: PaperContext, letter: BookletLetter): void {
  const page = paper.pdf.addPage();
  drawRunningHeader(paper, page, letter);
  page.drawText(paper.t('paper.blankPage'), {
    x: page.width / 2,
    y: PAGE_MARGIN + 2 * paper.metrics.runningHeaderHeight,
    size: paper.metrics.smallFontSize,
    color: COLORS.muted,
    align: 'center',
  });
}
