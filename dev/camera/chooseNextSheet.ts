import { createRange } from '../../src/domain/common/collections';
import { createSeededRandom } from '../../src/domain/common/random';
import type { RosterEntry } from '../../src/domain/course/roster';
import { normalizeStudentNumber } from '../../src/domain/course/studentNumber';
import { getNormalizedNumber, type GradedExam } from '../../src/domain/grading/gradeExam';
import type { SheetLayout } from '../../src/domain/sheet/layout';
import type { SheetMarks, SimulatedAnswer } from '../sheets/renderFilledSheet';
import { simulateResponse } from './simulateResponses';

const DOUBTFUL_ANSWER_INDEX = 3;
const SAMPLE_STUDENTS = [
  'Mira Tolland',
  'Jonas Okafor',
  'Nell Varrow',
  'Abel Quist',
  'Sana Irwell',
  'Mats Lindtal',
  'Ida Brenn',
  'Luca Mori',
  'Noor Haddad',
  'Felix Novak',
  'Hana Raman',
  'Kwame Mensah',
].map((name, index) => ({ name, number: String(20240101 + index) }));

export interface SimulatedPage {
  marks: SheetMarks;
  pageIndex: number;
  seed: number;
}

function fillSheet(
  gradedExam: GradedExam,
  layout: SheetLayout,
  student: RosterEntry,
  studentIndex: number,
): SheetMarks {
  const random = createSeededRandom(studentIndex + 1);
  const ability = 0.35 + 0.6 * random();
  const booklet = layout.bookletLetters[studentIndex % layout.bookletLetters.length];
  const entries =
    gradedExam.answerKeysByGenerationId.get(layout.generationId)?.entriesByBooklet.get(booklet) ??
    [];
  const answers: SimulatedAnswer[] = entries.map(entry => simulateResponse(entry, ability, random));
  // Of every six sheets, the first has a double mark and the last a tick.
  if (entries[DOUBTFUL_ANSWER_INDEX]?.item.optionCount) {
    if (studentIndex % 6 === 0) answers[DOUBTFUL_ANSWER_INDEX] = [0, 1];
    if (studentIndex % 6 === 5) answers[DOUBTFUL_ANSWER_INDEX] = [{ index: 1, style: 'tick' }];
  }
  return { name: student.name, studentNumber: student.number, booklet, answers };
}

/**
 * Returns the first page of the class that is not saved yet, after passing over `skipCount` of them.
 * Once all are saved it returns null, or with a `skipCount` a page to scan again.
 */
export function chooseNextSheet(
  gradedExam: GradedExam,
  layout: SheetLayout,
  skipCount: number,
): SimulatedPage | null {
  const students: RosterEntry[] =
    gradedExam.roster.length > 0 ? gradedExam.roster : SAMPLE_STUDENTS;
  const resultsByNumber = new Map(
    gradedExam.results.map(result => [getNormalizedNumber(result), result]),
  );
  const pages = students.flatMap((student, studentIndex) =>
    createRange(layout.pages.length).map(pageIndex => ({ student, studentIndex, pageIndex })),
  );
  const unsavedPages = pages.filter(({ student, pageIndex }) => {
    const result = resultsByNumber.get(normalizeStudentNumber(student.number));
    return (
      !result ||
      (result.pages.length > 0 && !result.pages.some(page => page.pageIndex === pageIndex))
    );
  });
  if (unsavedPages.length === 0 && skipCount === 0) return null;

  const batch = unsavedPages.length > 0 ? unsavedPages : pages;
  const { student, studentIndex, pageIndex } = batch[skipCount % batch.length];
  return {
    marks: fillSheet(gradedExam, layout, student, studentIndex),
    pageIndex,
    seed: studentIndex + 1,
  };
}
