import { renderFilledSheet, type SheetMarks } from '../../dev/sheets/renderFilledSheet';
import { createRange } from '../../src/domain/common/collections';
import { createSeededRandom } from '../../src/domain/common/random';
import { EMPTY_BLUEPRINT } from '../../src/domain/exam/blueprint';
import type { BookletLetter } from '../../src/domain/exam/records';
import type { Plan } from '../../src/domain/plan/plan';
import { listKeyBubbles } from '../../src/i18n/formatAnswers';
import { createCourse } from '../../src/services/courses/courses';
import { generateExam } from '../../src/services/exams/exams';
import { loadGradedExam } from '../../src/services/grading/loadGradedExam';
import { saveDraft } from '../../src/services/grading/results';
import { createPageReader } from '../../src/services/scanning/createPageReader';
import { exportSheetLayout } from '../../src/services/sheets/sheetLayouts';
import { buildCourse, buildQuestion } from './buildRecords';
import { createTestWorkspace } from './createTestWorkspace';
import { nodeImageCodec } from './nodeImageCodec';

const ROSTER = ['Mira Tolland', 'Jonas Okafor', 'Nell Varrow', 'Abel Quist'].map((name, index) => ({
  name,
  number: String(1001 + index),
}));
const WRITTEN_QUESTION = {
  type: 'short' as const,
  options: [],
  correctOptionIndex: null,
  acceptedAnswers: ['42'],
};

interface FixtureOptions {
  choiceCount?: number;
  writtenCount?: number;
  plan?: Plan;
}

/** A workspace with students 1001 to 1004 and a printed two-booklet exam of one-point questions. */
export async function createScanningFixture({
  choiceCount = 20,
  writtenCount = 0,
  plan,
}: FixtureOptions = {}) {
  const { workspace, clock } = await createTestWorkspace({ plan });
  const courseId = await createCourse(workspace, buildCourse(), ROSTER);
  const questions = createRange(choiceCount + writtenCount).map(index =>
    buildQuestion(`q${index}`, { courseId, ...(index >= choiceCount && WRITTEN_QUESTION) }),
  );

  async function printExam(name: string) {
    const details = { name, date: '2027-03-15', bookletCount: 2 };
    const input = { courseId, details, blueprint: EMPTY_BLUEPRINT, questions };
    const exam = await workspace.getRecord(
      'exam',
      await generateExam(workspace, input, createSeededRandom(1)),
    );
    return exportSheetLayout(workspace, exam!.currentGenerationId!);
  }

  const layout = await printExam('Midterm');
  const { examId } = layout;
  const loadExam = async () => (await loadGradedExam(workspace, examId))!;
  const answerKey = (await loadExam()).answerKeysByGenerationId.get(layout.generationId)!;
  const listRightAnswers = (booklet: BookletLetter = 'A') =>
    answerKey.entriesByBooklet
      .get(booklet)!
      .map(entry => (entry.item.type === 'short' ? '42' : listKeyBubbles(entry)));

  let seed = 0;
  /** Draws a perfect booklet-A sheet of student 1001, in a new hand each time. */
  function drawSheet(overrides: Partial<SheetMarks> = {}, pageIndex = 0, sheetLayout = layout) {
    const marks = {
      name: 'Mira Tolland',
      studentNumber: '1001',
      booklet: 'A',
      answers: listRightAnswers(),
      ...overrides,
    };
    return renderFilledSheet(sheetLayout, marks, { pageIndex, seed: ++seed });
  }

  async function scanSheet(overrides?: Partial<SheetMarks>, pageIndex?: number) {
    clock.advanceBy(1000);
    const readPage = await createPageReader(workspace, nodeImageCodec, examId);
    const scan = await readPage(drawSheet(overrides, pageIndex));
    if (!scan.ok) throw new Error(`The sheet was refused with cause=${scan.cause}`);
    return scan.value;
  }

  const saveSheet = async (overrides?: Partial<SheetMarks>, pageIndex?: number) =>
    saveDraft(workspace, await scanSheet(overrides, pageIndex));

  return {
    workspace,
    courseId,
    examId,
    layout,
    printExam,
    loadExam,
    listRightAnswers,
    drawSheet,
    scanSheet,
    saveSheet,
  };
}
