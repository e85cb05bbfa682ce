import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Result } from '../../domain/common/result';
import { indexByStudentNumber } from '../../domain/course/roster';
import { buildAnswerKey } from '../../domain/grading/answerKey';
import { createScannedResult } from '../../domain/grading/createScannedResult';
import type { SheetResult } from '../../domain/grading/records';
import type { GreyImage } from '../../domain/image/greyImage';
import { interpretReading } from '../../domain/sheet/interpretReading';
import type { SheetReading, SheetRefusal } from '../../domain/sheet/reading';
import { readSheet } from '../../domain/sheet/readSheet';
import { rectifyPage } from '../../domain/sheet/rectifyPage';
import type { ImageCodec } from '../../platform/types/scanning';
import type { SheetPicture } from '../grading/loadSheetPictures';
import { loadSheetLayouts } from '../sheets/sheetLayouts';
import type { Workspace } from '../workspace/createWorkspace';

/** Keeps a page at about 100 KB. */
const SHEET_JPEG_QUALITY = 45;

/** A page that has been read and is not saved yet. */
export interface PageScan extends SheetPicture {
  result: SheetResult;
}

export interface ScanRefusal {
  cause: SheetRefusal['cause'];
  /** The course code and name of the exam that the sheet belongs to, when that is another one. */
  otherExamName?: string;
}

export type PageReader = (image: GreyImage) => Promise<Result<PageScan, ScanRefusal>>;

async function describeRefusal(workspace: Workspace, refusal: SheetRefusal): Promise<ScanRefusal> {
  const examId = refusal.cause === 'other-exam' ? refusal.examId : null;
  const exam = examId === null ? null : await workspace.getRecord('exam', examId);
  const course = exam && (await workspace.getRecord('course', exam.courseId));
  return {
    cause: refusal.cause,
    otherExamName: course ? `${course.code} ${exam.name}` : undefined,
  };
}

/** Only the same pixels give the same measurements, which are far shorter to hash. */
function computeChecksum({ groups, geometry }: SheetReading): string {
  const measurements = [geometry.homography, groups.map(group => group.darkness)];
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(measurements)))).slice(0, 32);
}

/** Loads what reading an exam's pages needs. The camera and the file import both use the result. */
export async function createPageReader(
  workspace: Workspace,
  images: ImageCodec,
  examId: string,
): Promise<PageReader> {
  const [layouts, generations, corrections] = await Promise.all([
    loadSheetLayouts(workspace),
    workspace.listRecords('examGeneration', { examId }),
    workspace.listRecords('keyCorrection', { examId }),
  ]);
  const students = await workspace.listRecords('student', {
    courseId: generations.at(0)?.courseId ?? '',
  });
  const studentsByNumber = indexByStudentNumber(students);

  return async image => {
    const outcome = readSheet(image, { examId, layouts });
    if (!outcome.ok) return { ok: false, ...(await describeRefusal(workspace, outcome)) };
    const reading = outcome.value;
    const { layout, pageIndex } = reading;
    const generation = generations.find(({ id }) => id === layout.generationId);
    if (!generation) return { ok: false, cause: 'unknown-layout' };

    const result = createScannedResult(interpretReading(reading, studentsByNumber), {
      generation,
      answerKey: buildAnswerKey(generation, corrections),
      page: {
        layoutId: layout.id,
        pageIndex,
        fileId: workspace.createId(),
        checksum: computeChecksum(reading),
      },
      id: workspace.createId(),
      now: workspace.clock.now(),
    });
    const jpegBytes = await images.encodeJpeg(rectifyPage(image, reading), SHEET_JPEG_QUALITY);
    return { ok: true, value: { result, layout, pageIndex, jpegBytes } };
  };
}
