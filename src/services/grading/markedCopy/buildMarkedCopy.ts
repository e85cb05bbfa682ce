import type { Exam } from '../../../domain/exam/records';
import type { GradedResult } from '../../../domain/grading/gradeExam';
import { isScoreComplete } from '../../../domain/grading/scoreResult';
import { maskIdentity } from '../../../domain/grading/sheetAreas';
import { PICTURE_JPEG_QUALITY } from '../../../domain/image/picture';
import { formatDay } from '../../../i18n/formatDates';
import { formatScore } from '../../../i18n/formatNumbers';
import type { ImageCodec } from '../../../platform/types/scanning';
import type { DocumentContext } from '../../documents/documentContext';
import type { PdfCanvas } from '../../documents/pdf/createCanvas';
import { createPdfDocument } from '../../documents/pdf/createPdfDocument';
import type { Size } from '../../documents/pdf/types';
import type { RecordReader } from '../../workspace/recordReader';
import { loadSheetPictures, type SheetPicture } from '../loadSheetPictures';
import { drawAnswerTable } from './drawAnswerTable';
import { drawMarkedPage } from './drawMarkedPage';
import { COLORS, PAGE_MARGIN } from './style';

interface MarkedCopyInput {
  workspace: RecordReader;
  images: ImageCodec;
  exam: Exam;
  gradedResult: GradedResult;
  /** Replaces the student's name. Name, signature and number are then removed from pictures and text. */
  anonymousLabel?: string;
}

type HeaderTexts = Record<'title' | 'student' | 'exam' | 'score' | 'scoreNote' | 'footer', string>;

async function anonymizePicture(images: ImageCodec, picture: SheetPicture): Promise<SheetPicture> {
  const image = await images.decodeGreyImage(picture.jpegBytes, Infinity);
  const masked = maskIdentity(image, picture.layout, picture.pageIndex);
  return { ...picture, jpegBytes: await images.encodeJpeg(masked, PICTURE_JPEG_QUALITY) };
}

function drawHeaderAndFooter(canvas: PdfCanvas, { width, height }: Size, texts: HeaderTexts): void {
  const left = { x: PAGE_MARGIN, maxWidth: width * 0.62 };
  const right = { x: width - PAGE_MARGIN, align: 'right' } as const;
  const muted = { size: 9, color: COLORS.muted };
  canvas.drawText(texts.title, { ...left, y: 52, size: 15, face: 'bold' });
  canvas.drawText(texts.student, { ...left, ...muted, y: 68 });
  canvas.drawText(texts.exam, { ...left, ...muted, y: 81 });
  canvas.drawText(texts.score, { ...right, y: 58, size: 20, face: 'bold' });
  canvas.drawText(texts.scoreNote, { ...right, y: 74, size: 9, color: COLORS.caution });
  canvas.drawText(texts.footer, {
    ...muted,
    size: 8,
    x: width / 2,
    y: height - 24,
    align: 'center',
  });
}

/** Builds a student's sheet with its marks, the key and every correction, as for an appeal. */
export async function buildMarkedCopy(
  context: DocumentContext,
  { workspace, images, exam, gradedResult, anonymousLabel }: MarkedCopyInput,
): Promise<Uint8Array> {
  const { t, language } = context;
  const { result, student, score } = gradedResult;
  const isAnonymous = anonymousLabel !== undefined;
  const course = await workspace.getRecord('course', exam.courseId);
  const pdf = await createPdfDocument(context, {
    title: `${exam.name} · ${t('grading.markedCopy.title')}`,
  });

  const pictures = await loadSheetPictures(workspace, result.pages);
  for (const picture of pictures) {
    await drawMarkedPage(
      pdf,
      isAnonymous ? await anonymizePicture(images, picture) : picture,
      score.answers,
    );
  }
  if (score.answers.length > 0) {
    const history = result.history.filter(entry => !isAnonymous || entry.kind !== 'number');
    drawAnswerTable(pdf, { ...gradedResult, result: { ...result, history } }, context);
  }
  if (pdf.pages.length === 0) pdf.addPage();

  const joinParts = (...parts: unknown[]) => parts.filter(Boolean).join(' · ');
  pdf.pages.forEach((canvas, pageIndex) =>
    drawHeaderAndFooter(canvas, pdf.pageSize, {
      title: anonymousLabel ?? student?.name ?? result.studentNumber,
      student: joinParts(
        !isAnonymous && student?.number,
        result.booklet && t('grading.booklet', { letter: result.booklet }),
      ),
      exam: joinParts(course?.code, exam.name, formatDay(exam.date, language)),
      score: result.booklet ? formatScore(score, language) : '',
      scoreNote: isScoreComplete(score) ? '' : t('grading.provisional'),
      footer: joinParts(
        pageIndex < pictures.length && t('grading.markedCopy.legend'),
        t('grading.markedCopy.printedOn', { date: formatDay(context.now, language) }),
        `${pageIndex + 1}/${pdf.pages.length}`,
      ),
    }),
  );
  return pdf.save();
}
