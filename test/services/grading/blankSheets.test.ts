import { expect, test } from 'vitest';
import { createDuplicateDetector } from '../../../src/domain/grading/repeatedScans';
import { correctStudent } from '../../../src/services/roster/correctStudent';
import { createScanningFixture } from '../../support/createScanningFixture';

/** Both pages of an unanswered sheet are saved. The second holds only write-in boxes. */
async function saveUnusedSheet() {
  const fixture = await createScanningFixture({ choiceCount: 100, writtenCount: 8 });
  await fixture.saveSheet({ answers: [] }, 0);
  return { ...fixture, joined: await fixture.saveSheet({ answers: [] }, 1) };
}

test('an unanswered sheet stays in doubt when a page of write-in boxes joins it', async () => {
  const { joined } = await saveUnusedSheet();
  expect(joined.readingDoubts).toEqual(['noAnswers']);
});

test('a named page of written answers is no duplicate of the same page unused', async () => {
  const { joined, scanSheet } = await saveUnusedSheet();
  const [unused, written] = [joined, (await scanSheet({}, 1)).result].map(result => ({
    ...result,
    pages: result.pages.map(page => ({ ...page, isHandFilled: false })),
  }));
  expect(createDuplicateDetector([unused])(written)).toBe(false);
});

test('an unanswered sheet stays in doubt when its student’s number is corrected', async () => {
  const { workspace, saveSheet, loadExam } = await createScanningFixture();
  await saveSheet({ answers: [] });
  const [student] = (await loadExam()).roster;
  await correctStudent(workspace, student, { ...student, number: '01001' });
  expect((await loadExam()).gradedResults).toMatchObject([
    { student: { number: '01001' }, doubts: ['noAnswers'] },
  ]);
});
