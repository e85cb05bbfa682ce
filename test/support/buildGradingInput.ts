import { createRange } from '../../src/domain/common/collections';
import { createSeededRandom } from '../../src/domain/common/random';
import { buildBooklets } from '../../src/domain/exam/buildBooklets';
import type { ExamGeneration } from '../../src/domain/exam/records';
import { createBlankResult } from '../../src/domain/grading/createBlankResult';
import type { ExamGradingInput } from '../../src/domain/grading/gradeExam';
import type { SheetResult } from '../../src/domain/grading/records';
import {
  buildBubbleAnswers,
  buildGeneratedExam,
  buildGeneration,
  buildItem,
  buildStudent,
} from './buildRecords';

/** A result on booklet A. `marks` are as for `buildBubbleAnswers`. */
export function buildMarkedResult(
  generation: ExamGeneration,
  studentNumber: string,
  marks: string[],
  overrides: Partial<SheetResult> = {},
): SheetResult {
  return {
    ...createBlankResult(generation, `${generation.id}:${studentNumber}`, 0),
    studentNumber,
    booklet: 'A',
    answers: buildBubbleAnswers(marks),
    ...overrides,
  };
}

/** An exam of one generation, with no roster and no corrections. */
export function buildGradingInput(
  generation: ExamGeneration,
  results: SheetResult[],
  overrides: Partial<ExamGradingInput> = {},
): ExamGradingInput {
  return {
    exam: buildGeneratedExam(generation),
    generations: [generation],
    corrections: [],
    policy: null,
    results,
    absences: [],
    students: [],
    ...overrides,
  };
}

interface SimulationOptions {
  studentCount: number;
  questionCount: number;
  seed?: number;
}

/** Four shuffled booklets on outcomes lo-0 to lo-4, answered by students of varying ability. */
export function simulateGradingInput({ studentCount, questionCount, seed = 1 }: SimulationOptions) {
  const random = createSeededRandom(seed);
  const items = createRange(questionCount).map(index =>
    buildItem(`item-${index}`, {
      stem: `Which statement about the derivative of $x^{${index}}$ at the origin is true?`,
      outcomeIds: [`lo-${index % 5}`],
    }),
  );
  const content = buildBooklets(items, { bookletCount: 4, shufflesOptions: true }, random);
  const generation = buildGeneration(items, { ...content, examId: `exam-${seed}` });
  const students = createRange(studentCount, 20_270_001).map(number => buildStudent(`${number}`));
  const results = students.map((student, index) => {
    const { letter, entries } = generation.booklets[index % generation.booklets.length];
    const ability = 0.15 + 0.8 * random();
    const marks = entries.map(({ optionOrder }) => {
      const guessedIndex = Math.floor(random() * (optionOrder.length + 0.2));
      return 'ABCD'.charAt(random() < ability ? optionOrder.indexOf(0) : guessedIndex);
    });
    return buildMarkedResult(generation, student.number, marks, { booklet: letter });
  });
  return buildGradingInput(generation, results, { students });
}
