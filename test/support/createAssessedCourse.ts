import { buildMarkedResult } from './buildGradingInput';
import {
  buildCourse,
  buildGeneratedExam,
  buildGeneration,
  buildItem,
  buildLearningOutcome,
  buildProgramOutcome,
  buildStudent,
} from './buildRecords';
import { createTestWorkspace } from './createTestWorkspace';

/**
 * A workspace in which three students sat one exam of three one-point questions.
 * LO1 (q1, q2) is at 4 of 6 points and LO2 (q3) at 1 of 3. LO3 is neither assessed nor mapped.
 */
export async function createAssessedCourse() {
  const { workspace } = await createTestWorkspace();
  const generation = buildGeneration([
    buildItem('q1', { outcomeIds: ['LO1'] }),
    buildItem('q2', { outcomeIds: ['LO1'] }),
    buildItem('q3', { outcomeIds: ['LO2'] }),
  ]);
  const students = [
    buildStudent('90001', { name: 'Mira Tolland' }),
    buildStudent('90002', { name: 'Jonas Okafor' }),
    buildStudent('90003', { name: 'Işıl Yıldız' }),
  ];
  const results = ['AAA', 'AAB', 'BBB'].map((marks, index) =>
    buildMarkedResult(generation, students[index].number, [...marks]),
  );
  const outcomes = [
    buildLearningOutcome('LO1', { programOutcomeWeights: { PO1: 3 } }),
    buildLearningOutcome('LO2', { programOutcomeWeights: { PO1: 1 } }),
    buildLearningOutcome('LO3'),
  ];
  await workspace.runTransaction(transaction => {
    transaction.putRecord('course', buildCourse());
    transaction.putRecord('exam', buildGeneratedExam(generation));
    transaction.putRecord('examGeneration', generation);
    transaction.putRecord('programOutcome', buildProgramOutcome('PO1'));
    outcomes.forEach(outcome => transaction.putRecord('learningOutcome', outcome));
    students.forEach(student => transaction.putRecord('student', student));
    results.forEach(result => transaction.putRecord('sheetResult', result));
  });
  return { workspace, generation, students, outcomes };
}
