import { expect, test } from 'vitest';
import { buildCourse, buildQuestion, COURSE_ID } from '../support/buildRecords';
import { createTestWorkspace } from '../support/createTestWorkspace';

const PICTURE = { name: 'graph.png', mimeType: 'image/png', bytes: new Uint8Array([1, 2, 3]) };

async function createFilledWorkspace() {
  const context = await createTestWorkspace();
  await context.workspace.runTransaction(transaction => {
    transaction.putRecord('course', buildCourse());
    transaction.putRecord('question', buildQuestion('q1'));
    transaction.putRecord('question', buildQuestion('other', { courseId: 'other-course' }));
    transaction.putFile({ ...PICTURE, id: 'picture', courseId: COURSE_ID });
  });
  return context;
}

test('records survive reopening the workspace', async () => {
  const { database, clock } = await createFilledWorkspace();
  const { workspace } = await createTestWorkspace({ database });
  expect(await workspace.getRecord('question', 'q1')).toEqual(
    buildQuestion('q1', { updatedAt: clock.now() }),
  );
});

test('a file is read back with its bytes', async () => {
  const { workspace } = await createFilledWorkspace();
  expect(await workspace.readFile('picture')).toEqual(PICTURE);
});

test('updatedAt increases when the clock goes backwards', async () => {
  const { workspace, clock } = await createFilledWorkspace();
  const firstStamp = clock.now();
  clock.advanceBy(-5000);
  await workspace.runTransaction(transaction => transaction.putRecord('course', buildCourse()));
  expect((await workspace.getRecord('course', COURSE_ID))?.updatedAt).toBe(firstStamp + 1);
});

test('a cached record is replaced by an edit in the same millisecond', async () => {
  const { workspace } = await createFilledWorkspace();
  await workspace.listRecords('course');
  await workspace.runTransaction(transaction =>
    transaction.putRecord('course', buildCourse({ name: 'Edited' })),
  );
  expect(await workspace.listRecords('course')).toMatchObject([{ name: 'Edited' }]);
});

test('a transaction that throws writes nothing', async () => {
  const { workspace } = await createTestWorkspace();
  const failed = workspace.runTransaction(transaction => {
    transaction.putRecord('course', buildCourse());
    throw new Error('Injected failure');
  });
  await expect(failed).rejects.toThrow('Injected failure');
  expect(await workspace.countRecords('course')).toBe(0);
});

test('deleting a course deletes its questions and no others', async () => {
  const { workspace } = await createFilledWorkspace();
  await workspace.runTransaction(transaction => transaction.deleteCourse(COURSE_ID));
  expect(await workspace.listRecords('question')).toMatchObject([{ id: 'other' }]);
});

test('deleting a course deletes the content of its files', async () => {
  const { workspace, database } = await createFilledWorkspace();
  await workspace.runTransaction(transaction => transaction.deleteCourse(COURSE_ID));
  expect(await database.queryRows('SELECT id FROM file_contents')).toEqual([]);
});

test('a workspace of a newer format is refused', async () => {
  const { database } = await createFilledWorkspace();
  await database.executeBatch([{ sql: 'PRAGMA user_version = 999' }]);
  await expect(createTestWorkspace({ database })).rejects.toMatchObject({
    messageKey: 'workspace.newerFormat',
  });
});
