import type { Course } from '../../../domain/course/records';
import type { Exam, ExamGeneration, PaperSettings } from '../../../domain/exam/records';
import type { RecordReader } from '../../workspace/recordReader';
import type { DocumentContext } from '../documentContext';
import type { PdfDocument } from '../pdf/createPdfDocument';
import type { PaperAssets } from './createPaperAssets';
import type { TextFrame } from './layOutRichText';
import type { PaperMetrics } from './paperMetrics';

/** Leaves room for the stem and options on the page of a tall picture. */
const MAX_PICTURE_PAGE_SHARE = 0.6;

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
  const maxHeight = metrics.pageHeight * MAX_PICTURE_PAGE_SHARE;
  return { pdf, assets, width, maxHeight, fontSize: metrics.fontSize };
}
