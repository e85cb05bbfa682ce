import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { listPictureIds } from '../../../src/domain/bank/questionPictures';
import type { Question } from '../../../src/domain/bank/records';
import {
  isSelectedByDefault,
  toImportedDraft,
} from '../../../src/domain/bankFormats/importPreview';
import { createRange } from '../../../src/domain/common/collections';
import { PlanLimitError } from '../../../src/domain/plan/plan';
import { parseMarkup } from '../../../src/domain/richText/parseMarkup';
import { copyQuestions } from '../../../src/services/bank/copyQuestions';
import { exportBank } from '../../../src/services/bank/exportBank';
import { previewImport } from '../../../src/services/bank/previewImport';
import { addQuestions, deleteQuestions, listQuestions } from '../../../src/services/bank/questions';
import type { BankSource } from '../../../src/services/bank/readBank';
import { createTestPicture, readTestBank } from '../../support/banks';
import {
  buildCourse,
  buildLearningOutcome,
  buildQuestion,
  COURSE_ID,
} from '../../support/buildRecords';
import { createDocumentContext } from '../../support/createDocumentContext';
import { createTestWorkspace } from '../../support/createTestWorkspace';
import { markupArbitrary } from '../../support/markupArbitrary';
import { nodeImageCodec } from '../../support/nodeImageCodec';

const DEFAULT_TAGS = { topic: '', week: 1, outcomeIds: [] };
const OUTCOME = buildLearningOutcome('LO1', { id: 'lo1', text: 'Evaluate limits' });
const QUESTIONS = [
  buildQuestion('q1', {
    stem: 'Area of $f$?\n![Graph](picture:f1 160x80)',
    options: ['-1', "'=2", 'None of the above'],
    correctOptionIndex: 2,
    topic: 'Input/output',
    week: 12,
    outcomeIds: ['lo1'],
    points: 250,
    estimatedDifficulty: 'hard',
  }),
  buildQuestion('q2', { type: 'tf', options: [], correctOptionIndex: 1, topic: '' }),
  buildQuestion('q3', {
    type: 'short',
    options: [],
    correctOptionIndex: null,
    acceptedAnswers: ['2*x', 'true'],
  }),
  buildQuestion('q4', { keepOptionOrder: true }),
];
const context = createDocumentContext();

async function createBank(questions: Question[] = QUESTIONS) {
  const { workspace } = await createTestWorkspace();
  const bytes = await createTestPicture();
  await workspace.runTransaction(transaction => {
    transaction.putRecord('learningOutcome', OUTCOME);
    transaction.putFile({
      id: 'f1',
      courseId: COURSE_ID,
      name: 'graph.png',
      mimeType: 'image/png',
      bytes,
    });
    questions.forEach(question => transaction.putRecord('question', question));
  });
  const bank = { course: buildCourse(), questions, outcomes: [OUTCOME], statistics: new Map() };
  const previewSource = (source: BankSource) =>
    previewImport(workspace, { bank, source, images: nodeImageCodec });
  return { workspace, bank, previewSource };
}

describe.each(['xml', 'csv'] as const)('a bank exported as %s', format => {
  test('imports back with every field, and is recognised as already in the bank', async () => {
    const { workspace, bank, previewSource } = await createBank();
    const { candidates } = await previewSource(
      await exportBank(workspace, { ...bank, format }, context),
    );
    expect(QUESTIONS).toMatchObject(
      candidates.map(candidate => toImportedDraft(candidate, DEFAULT_TAGS)),
    );
    expect(candidates.filter(isSelectedByDefault)).toEqual([]);
  });

  test('carries its pictures to another workspace', async () => {
    const { workspace, bank } = await createBank();
    const { questions, pictures } = await readTestBank(
      await exportBank(workspace, { ...bank, format }, context),
    );
    expect(listPictureIds(questions).map(id => pictures.get(id)?.mimeType)).toEqual(['image/png']);
  });

  test('keeps any rich text', async () => {
    const stems = fc.sample(markupArbitrary, { seed: 3, numRuns: 1000 });
    const { workspace } = await createTestWorkspace();
    const questions = stems.map(stem => buildQuestion('q1', { stem }));
    const imported = await readTestBank(
      await exportBank(workspace, { questions, outcomes: [], format }, context),
    );
    expect(imported.questions.map(({ stem }) => parseMarkup(stem))).toEqual(stems.map(parseMarkup));
  });
});

test('the preview spots a repeat whose options are in another order, but not one with another key', async () => {
  const { previewSource } = await createBank([]);
  const { candidates } = await previewSource(
    'Is $x$? {=a ~b}\n\nIs  \\(x\\)? {~b =a}\n\nIs $x$? {~a =b}',
  );
  expect(candidates.map(({ duplicateOf }) => duplicateOf)).toEqual([null, 'source', null]);
});

test('the preview reports a week and an outcome that the course lacks', async () => {
  const { previewSource } = await createBank([]);
  const { candidates } = await previewSource(
    'Question,Answer,Week,Outcomes\nOne,true,15,"lo1, LO9"',
  );
  expect(candidates).toMatchObject([
    { week: undefined, outcomeIds: ['lo1'], warnings: ['unknownOutcome', 'invalidWeek'] },
  ]);
});

test('an import past the free limit saves nothing', async () => {
  const { workspace } = await createTestWorkspace({ plan: { tier: 'free', expiresAt: null } });
  const drafts = createRange(301).map(index => buildQuestion(`q${index}`));
  await expect(addQuestions(workspace, { courseId: COURSE_ID, drafts })).rejects.toThrow(
    PlanLimitError,
  );
  expect(await workspace.countRecords('question')).toBe(0);
});

test('deleting a question keeps its picture for frozen exams', async () => {
  const { workspace } = await createBank();
  await deleteQuestions(workspace, ['q1']);
  expect(await workspace.readFile('f1')).not.toBeNull();
});

describe('a copy in another course', () => {
  async function copyFirstQuestion() {
    const { workspace } = await createBank();
    await copyQuestions(workspace, {
      questions: [QUESTIONS[0]],
      targetCourse: { id: 'course-2', weekCount: 8 },
    });
    return { workspace, copies: await listQuestions(workspace, 'course-2') };
  }

  test('fits the weeks and outcomes of that course', async () => {
    expect((await copyFirstQuestion()).copies).toMatchObject([{ week: 8, outcomeIds: [] }]);
  });

  test('keeps its picture when the first course is deleted', async () => {
    const { workspace, copies } = await copyFirstQuestion();
    await workspace.runTransaction(transaction => transaction.deleteCourse(COURSE_ID));
    expect(await workspace.readFile(listPictureIds(copies)[0])).not.toBeNull();
  });
});
