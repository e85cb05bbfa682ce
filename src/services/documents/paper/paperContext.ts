import type { Course } from '../../../domain/course/records';
import type { Exam, ExamGeneration, PaperSettings } from '../../../domain/exam/records';
import type { RecordReader } from '../../workspace/recordReader';
import type { DocumentContext } from '../documentContext';
import type { PdfDocument } from '../pdf/createPdfDocument';
import type { PaperAssets } from './createPaperAssets';
import type { TextFrame } from './layOutRichText';
import type { PaperMetrics } from './paperMetrics';

/** Under a half, so that a line fits a page even with one formula above it and another below. */
const MAX_GRAPHIC_PAGE_SHARE = 0.48;

export interface PaperInput {
  course: Pick<Course, 'code' | 'name' | 'term'>;
  exam: Pick<Exam, 'name' | 'date'>;
  generation: ExamGeneration;
  settings: PaperSettings;
  /** Null when wrong answers cost nothing. */
  penaltyDivisor: number | null;
  isLargePrint: boolean;
  readFile: RecordReader['readFile'];
}

export interface PaperContext extends PaperInput, DocumentContext {
  pdf: PdfDocument;
  assets: PaperAssets;
  metrics: PaperMetrics;
}

export function createTextFrame({ pdf, assets, metrics }: PaperContext, width: number): TextFrame {
  const maxHeight = metrics.pageHeight * MAX_GRAPHIC_PAGE_SHARE;
  return { pdf, assets, width, maxHeight, fontSize: metrics.fontSize };
}
