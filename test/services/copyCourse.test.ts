import { expect, test } from 'vitest';
import { listPictureIds } from '../../src/domain/bank/questionPictures';
import { createRange } from '../../src/domain/common/collections';
import { type Plan, PlanLimitError } from '../../src/domain/plan/plan';
import { copyCourse } from '../../src/services/courses/copyCourse';
import { deleteCourse } from '../../src/services/courses/courses';
import { buildCourse, buildQuestion, buildStudent, COURSE_ID } from '../support/buildRecords';
import { createTestWorkspace } from '../support/createTestWorkspace';

const PICTURE = { name: 'graph.png', mimeType: 'image/png', bytes: Uint8Array.of(1, 2, 3) };
const OUTCOME = { code: 'LO1', text: 'Evaluate limits', programOutcomeWeights: { po: 3 as const } };
const REQUEST = {
  sourceCourseId: COURSE_ID,
  values: { code: 'MAT101', name: 'Calculus I', term: 'Autumn 2027', weekCount: 14 },
};

async function createSourceWorkspace(questionCount = 1, plan?: Plan) {
  const { workspace } = await createTestWorkspace({ plan });
  await workspace.runTransaction(transaction => {
    transaction.putRecord('course', buildCourse());
    transaction.putRecord('student', buildStudent('1'));
    transaction.putRecord('learningOutcome', { ...OUTCOME, id: 'outcome', courseId: COURSE_ID });
    transaction.putFile({ ...PICTURE, id: 'graph', courseId: COURSE_ID });
    for (const index of createRange(questionCount)) {
      const fields = { stem: '![](picture:graph 10x10)', outcomeIds: ['outcome'] };
      transaction.putRecord('question', buildQuestion(`q${index}`, fields));
    }
  });
  return workspace;
}

test('copied questions are tagged with the copied outcomes', async () => {
  const workspace = await createSourceWorkspace();
  const courseId = await copyCourse(workspace, REQUEST);
  const [outcome] = await workspace.listRecords('learningOutcome', { courseId });
  expect(outcome).toMatchObject(OUTCOME);
  expect(await workspace.listRecords('question', { courseId })).toMatchObject([
    { outcomeIds: [outcome.id] },
  ]);
});

test('students are not copied', async () => {
  const workspace = await createSourceWorkspace();
  const courseId = await copyCourse(workspace, REQUEST);
  expect(await workspace.countRecords('student', { courseId })).toBe(0);
});

test('the copy keeps its pictures when the source is deleted', async () => {
  const workspace = await createSourceWorkspace();
  const courseId = await copyCourse(workspace, REQUEST);
  await deleteCourse(workspace, COURSE_ID);
  const [fileId] = listPictureIds(await workspace.listRecords('question', { courseId }));
  expect(await workspace.readFile(fileId)).toEqual(PICTURE);
});

test('a copy that would exceed the free question limit creates nothing', async () => {
  const workspace = await createSourceWorkspace(151, { tier: 'free', expiresAt: null });
  await expect(copyCourse(workspace, REQUEST)).rejects.toThrow(PlanLimitError);
  expect(await workspace.countRecords('course')).toBe(1);
});
