import { createRange } from '../../../src/domain/common/collections';
import type { ExamGeneration } from '../../../src/domain/exam/records';
import type { ExamGradingInput } from '../../../src/domain/grading/gradeExam';
import { buildGradingInput, buildMarkedResult } from '../../support/buildGradingInput';
import { buildGeneration, buildItem, EXAM_ID } from '../../support/buildRecords';

/** Each of `rows` is one student's letters, with "-" for a blank. Numbers count up from 1. */
export function buildResults(generation: ExamGeneration, rows: string[], firstNumber = 1) {
  return rows.map((row, index) => {
    const marks = [...row].map(letter => letter.replace('-', ''));
    return buildMarkedResult(generation, String(firstNumber + index), marks);
  });
}

/** An exam of one-point items q1, q2 and so on, whose keys are all A. */
export function buildExam(
  rows: string[],
  overrides: Partial<ExamGradingInput> = {},
  examId = EXAM_ID,
): ExamGradingInput {
  const items = createRange(rows[0].length, 1).map(number => buildItem(`q${number}`));
  const generation = buildGeneration(items, { examId });
  const input = buildGradingInput(generation, buildResults(generation, rows), overrides);
  return { ...input, exam: { ...input.exam, name: examId } };
}

export function repeatRow(row: string, count: number): string[] {
  return new Array<string>(count).fill(row);
}
