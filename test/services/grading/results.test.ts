import { describe, expect, it } from 'vitest';
import { listMissingStudents } from '../../../src/domain/grading/missingStudents';
import { FREE_PLAN, PlanLimitError } from '../../../src/domain/plan/plan';
import { moveStudentResults } from '../../../src/services/grading/moveStudentResults';
import {
  deleteRepeatedScans,
  deleteResult,
  editResult,
  keepResult,
  saveDraft,
  setAbsences,
} from '../../../src/services/grading/results';
import { addStudent } from '../../../src/services/roster/roster';
import { createScanningFixture } from '../../support/createScanningFixture';

describe('saving a scanned sheet', () => {
  it('derives the id from the exam and the student number', async () => {
    const { examId, saveSheet } = await createScanningFixture();
    expect((await saveSheet()).id).toBe(`${examId}:1001`);
  });

  it('grades each booklet with its own key', async () => {
    const { saveSheet, listRightAnswers, loadExam } = await createScanningFixture();
    await saveSheet({ booklet: 'B', answers: listRightAnswers('B') });
    expect((await loadExam()).gradedResults).toMatchObject([
      { score: { points: 2000, incompleteReasons: [] } },
    ]);
  });

  it.each([
    ['unknownNumber', { studentNumber: '9001' }],
    ['unclearBooklet', { booklet: null }],
    ['unlikelyBooklet', { booklet: 'B' }],
    ['noAnswers', { answers: [] }],
  ])('keeps a sheet provisional for the doubt %s', async (doubt, marks) => {
    const { saveSheet, loadExam } = await createScanningFixture();
    await saveSheet(marks);
    expect((await loadExam()).gradedResults).toMatchObject([
      { doubts: [doubt], score: { incompleteReasons: ['unreviewedDoubt'] } },
    ]);
  });

  it('keeps two sheets without a number apart', async () => {
    const { saveSheet, loadExam } = await createScanningFixture();
    await saveSheet({ studentNumber: '' });
    await saveSheet({ studentNumber: '' });
    expect((await loadExam()).results.map(result => result.readingDoubts)).toEqual([
      ['unclearNumber'],
      ['unclearNumber'],
    ]);
  });

  it('ends the doubt about an unknown number when the student joins the roster', async () => {
    const { workspace, courseId, saveSheet, loadExam } = await createScanningFixture();
    await saveSheet({ studentNumber: '9001' });
    await addStudent(workspace, courseId, { number: '9001', name: 'Ida Brenn' });
    expect((await loadExam()).gradedResults).toMatchObject([
      { doubts: [], student: { name: 'Ida Brenn' } },
    ]);
  });
});

describe('two sheets with one number', () => {
  async function createClash() {
    const fixture = await createScanningFixture();
    const first = await fixture.saveSheet();
    const second = await fixture.saveSheet({ answers: fixture.listRightAnswers().slice(0, 15) });
    return { ...fixture, first, second };
  }

  it('keeps both, and counts neither', async () => {
    const { loadExam } = await createClash();
    const clashing = { doubts: ['numberClash'], score: { incompleteReasons: ['unreviewedDoubt'] } };
    expect((await loadExam()).gradedResults).toMatchObject([clashing, clashing]);
  });

  it('resolves both when the first turns out to be someone else’s', async () => {
    const { workspace, examId, first, loadExam } = await createClash();
    await editResult(workspace, {
      resultId: first.id,
      edit: { kind: 'number', studentNumber: '1002' },
    });
    const scores = (await loadExam()).gradedResults.map(({ result, score }) => [
      result.id,
      score.points,
      score.incompleteReasons,
    ]);
    expect(scores.sort()).toEqual([
      [`${examId}:1001`, 1500, []],
      [`${examId}:1002`, 2000, []],
    ]);
  });

  it('deletes the other sheet and its picture when one is kept', async () => {
    const { workspace, examId, second, loadExam } = await createClash();
    await keepResult(workspace, second.id);
    expect((await loadExam()).gradedResults).toMatchObject([
      { result: { id: `${examId}:1001` }, score: { points: 1500 } },
    ]);
    expect(await workspace.listRecords('file')).toMatchObject([{ id: second.pages[0].fileId }]);
  });

  it('does not overwrite a result when another sheet is given its number', async () => {
    const { workspace, saveSheet, loadExam } = await createScanningFixture();
    await saveSheet();
    const other = await saveSheet({ studentNumber: '1002' });
    await editResult(workspace, {
      resultId: other.id,
      edit: { kind: 'number', studentNumber: '1001' },
    });
    expect((await loadExam()).gradedResults.map(graded => graded.doubts)).toEqual([
      ['numberClash'],
      ['numberClash'],
    ]);
  });

  it('deletes only the later scans with the same marks as repeats', async () => {
    const { workspace, examId, first, second, saveSheet, loadExam } = await createClash();
    await saveSheet();
    await deleteRepeatedScans(workspace, examId);
    const fileIds = (await loadExam()).results.map(result => result.pages[0].fileId);
    expect(fileIds.sort()).toEqual([first.pages[0].fileId, second.pages[0].fileId].sort());
  });
});

describe('the monthly limit', () => {
  it('does not count a rescan', async () => {
    const { workspace, saveSheet, scanSheet } = await createScanningFixture({ plan: FREE_PLAN });
    const first = await saveSheet();
    await saveDraft(workspace, { ...(await scanSheet()), replacedResultId: first.id });
    expect(await workspace.getUsedCount('monthlySheets')).toBe(1);
  });

  it('gives nothing back for a deleted sheet', async () => {
    const { workspace, saveSheet } = await createScanningFixture({ plan: FREE_PLAN });
    await deleteResult(workspace, (await saveSheet()).id);
    expect(await workspace.getUsedCount('monthlySheets')).toBe(1);
  });

  it('saves neither result nor picture once it is reached', async () => {
    const { workspace, saveSheet } = await createScanningFixture({ plan: FREE_PLAN });
    await workspace.runTransaction(transaction => transaction.countScannedSheets(100));
    await expect(saveSheet()).rejects.toBeInstanceOf(PlanLimitError);
    expect([
      await workspace.countRecords('sheetResult'),
      await workspace.countRecords('file'),
    ]).toEqual([0, 0]);
  });
});

describe('absences', () => {
  async function createAbsence() {
    const fixture = await createScanningFixture();
    const { exam } = await fixture.loadExam();
    await setAbsences(fixture.workspace, { exam, studentNumbers: ['1001'], status: 'absent' });
    return fixture;
  }

  it('gives an absent student a status and no score', async () => {
    const gradedExam = await (await createAbsence()).loadExam();
    expect(listMissingStudents(gradedExam).map(({ status }) => status)).toEqual([
      'absent',
      null,
      null,
      null,
    ]);
    expect(gradedExam.gradedResults).toEqual([]);
  });

  it('doubts a sheet with an absent student’s number', async () => {
    const { saveSheet, loadExam } = await createAbsence();
    await saveSheet();
    expect((await loadExam()).gradedResults[0].doubts).toEqual(['markedAbsent']);
  });

  it('removes the absence when that number is confirmed', async () => {
    const { workspace, saveSheet, loadExam } = await createAbsence();
    await editResult(workspace, {
      resultId: (await saveSheet()).id,
      edit: { kind: 'number', studentNumber: '1001' },
    });
    expect(await loadExam()).toMatchObject({ absences: [], gradedResults: [{ doubts: [] }] });
  });
});

describe('moveStudentResults', () => {
  it('refuses when both numbers have a result in one exam', async () => {
    const { workspace, courseId, saveSheet } = await createScanningFixture();
    await saveSheet();
    await saveSheet({ studentNumber: '1002' });
    const moving = workspace.runTransaction(transaction =>
      moveStudentResults(workspace, transaction, {
        courseId,
        fromNumber: '1001',
        toNumber: '1002',
      }),
    );
    await expect(moving).rejects.toMatchObject({ messageKey: 'grading.errors.bothNumbersGraded' });
  });
});
