import type { Course } from '../../../domain/course/records';
import type { Exam, ExamGeneration } from '../../../domain/exam/records';
import type { SheetLayout } from '../../../domain/sheet/layout';
import { describeVersion } from '../../../i18n/describeExam';
import { formatDay } from '../../../i18n/formatDates';
import type { DocumentContext } from '../documentContext';
import type { PdfCanvas } from '../pdf/createCanvas';
import type { PdfDocument } from '../pdf/createPdfDocument';
import { POINTS_PER_MM } from '../pdf/pageSizes';

export const SHEET_COLORS = {
  ink: '#000000',
  paper: '#ffffff',
  muted: '#555555',
  rule: '#999999',
  /** A pale letter leaves the bubble's darkness to the student's mark. */
  bubbleLabel: '#808080',
  /** With this tint, a faint mark is enough to cross a black-and-white scanner's threshold. */
  bubbleFill: '#e9e9e9',
};

export interface SheetSource {
  course: Pick<Course, 'code' | 'name'>;
  exam: Pick<Exam, 'name' | 'date'>;
  generation: Pick<ExamGeneration, 'id' | 'sequenceNumber'>;
  layout: SheetLayout;
}

export interface SheetDocument extends SheetSource {
  context: DocumentContext;
  pdf: PdfDocument;
}

/** Adds a page on which `draw` works in millimetres, font sizes included. */
export function addMillimetrePage(pdf: PdfDocument, draw: (canvas: PdfCanvas) => void): void {
  const canvas = pdf.addPage();
  canvas.drawTransformed({ scale: POINTS_PER_MM }, () => draw(canvas));
}

/** Draws the caption and the exam's version, name and course, centred between the top markers. */
export function drawHeading(
  canvas: PdfCanvas,
  { context, course, exam, generation, layout }: SheetDocument,
  caption: string,
): void {
  const placement = { x: layout.width / 2, align: 'center', maxWidth: layout.width - 54 } as const;
  const details = [
    formatDay(exam.date, context.language),
    `${course.code} ${course.name}`,
    context.institution,
  ];
  const color = SHEET_COLORS.muted;
  const version = describeVersion(generation, context.t);
  canvas.drawText(caption, { ...placement, y: 11, size: 3, face: 'bold', color });
  canvas.drawText(version, { ...placement, y: 15.2, size: 3, face: 'bold' });
  canvas.drawText(exam.name, { ...placement, y: 21, size: 4.8, face: 'bold' });
  canvas.drawText(details.filter(Boolean).join('  ·  '), { ...placement, y: 26, size: 2.9, color });
}

export function drawFooter(
  canvas: PdfCanvas,
  { context, layout }: SheetDocument,
  pageIndex: number,
  pageCount: number,
): void {
  canvas.drawText(context.t('sheet.print.footer', { page: pageIndex + 1, pageCount }), {
    x: layout.width / 2,
    y: layout.height - 10.5,
    size: 2.5,
    color: SHEET_COLORS.muted,
    align: 'center',
  });
}
