import type { ExamGeneration } from '../exam/records';
import type { PageInterpretation } from '../sheet/interpretReading';
import type { AnswerKey } from './answerKey';
import { createBlankResult } from './createBlankResult';
import { areBubblesUntouched, withReadingDoubts } from './doubts';
import type { ReadingDoubt, ScannedPage, SheetResult } from './records';
import { isBookletUnlikely } from './suggestBooklet';

interface ScanDetails {
  generation: ExamGeneration;
  answerKey: AnswerKey;
  page: Omit<ScannedPage, 'answerIndexes' | 'isHandFilled'>;
  id: string;
  now: number;
}

function listReadingDoubts(
  interpretation: PageInterpretation,
  answerKey: AnswerKey,
): ReadingDoubt[] {
  const { numberDoubt, booklet, bookletDoubt, answers } = interpretation;
  const doubts: ReadingDoubt[] = [];
  // An unknown number is not stored as a doubt, because adding the student to the roster ends it.
  if (numberDoubt !== null && numberDoubt !== 'unknown') doubts.push('unclearNumber');

  if (areBubblesUntouched(answers)) doubts.push('noAnswers');

  if (booklet === null || bookletDoubt !== null) doubts.push('unclearBooklet');
  else if (isBookletUnlikely(answers, booklet, answerKey)) doubts.push('unlikelyBooklet');
  return doubts;
}

/** Creates the unsaved result of one scanned page. */
export function createScannedResult(
  interpretation: PageInterpretation,
  { generation, answerKey, page, id, now }: ScanDetails,
): SheetResult {
  const { studentNumber, booklet, answers, isNumberPrinted } = interpretation;
  const answerIndexes = answers.flatMap((answer, index) =>
    answer.kind === 'missing' ? [] : index,
  );
  return withReadingDoubts(
    {
      ...createBlankResult(generation, id, now),
      studentNumber,
      booklet,
      answers,
      isNumberUnconfirmed: true,
      pages: [{ ...page, answerIndexes, isHandFilled: !isNumberPrinted }],
    },
    listReadingDoubts(interpretation, answerKey),
  );
}
