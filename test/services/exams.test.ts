import { describe, expect, test } from 'vitest';
import { createSeededRandom } from '../../src/domain/common/random';
import { EMPTY_BLUEPRINT } from '../../src/domain/exam/blueprint';
import { getCurrentGeneration } from '../../src/domain/exam/examState';
import type { ExamGeneration } from '../../src/domain/exam/records';
import { exportKeyPdf, exportPaperPdf } from '../../src/services/exams/examDocuments';
import { generateExam, reviseExam, saveExam } from '../../src/services/exams/exams';
import { markGenerationExported } from '../../src/services/exams/generations';
import { saveKeyOnlyExam } from '../../src/services/exams/saveKeyOnlyExam';
import { loadGradedExam } from '../../src/services/grading/loadGradedExam';
import type { Workspace } from '../../src/services/workspace/createWorkspace';
import { buildMarkedResult } from '../support/buildGradingInput';
import { buildValidKeyOnlyContent } from '../support/buildKeyOnlyValues';
import { buildCourse, buildQuestion, COURSE_ID } from '../support/buildRecords';
import { createDocumentContext } from '../support/createDocumentContext';
import { createTestWorkspace } from '../support/createTestWorkspace';
import { extractPdfText } from '../support/renderPdf';

const DETAILS = { name: 'Midterm', date: '2027-04-12', bookletCount: 1 };
const QUESTIONS = ['q1', 'q2', 'q3'].map(id => buildQuestion(id));
const INPUT = {
  courseId: COURSE_ID,
  details: DETAILS,
  blueprint: EMPTY_BLUEPRINT,
  questions: QUESTIONS,
};
const random = createSeededRandom(1);

async function setUpExam(createExam: (workspace: Workspace) => Promise<string>) {
  const { workspace } = await createTestWorkspace();
  await workspace.runTransaction(transaction => transaction.putRecord('course', buildCourse()));
  const examId = await createExam(workspace);

  async function loadExam() {
    const gradedExam = (await loadGradedExam(workspace, examId))!;
    return { ...gradedExam, current: getCurrentGeneration(gradedExam)! };
  }
  return { workspace, examId, loadExam, first: (await loadExam()).current };
}

function markExported(workspace: Workspace, { id }: ExamGeneration) {
  return workspace.runTransaction(transaction =>
    markGenerationExported(workspace, transaction, id),
  );
}

function saveResult(workspace: Workspace, generation: ExamGeneration, marks: string) {
  return workspace.runTransaction(transaction =>
    transaction.putRecord('sheetResult', buildMarkedResult(generation, '1', [...marks])),
  );
}

describe('an exam from the bank', () => {
  const setUpBankExam = () => setUpExam(workspace => generateExam(workspace, INPUT, random));

  test('regenerating before any export replaces the generation', async () => {
    const { workspace, examId, loadExam } = await setUpBankExam();
    await generateExam(workspace, { ...INPUT, examId }, random);
    expect((await loadExam()).generations).toMatchObject([{ sequenceNumber: 1 }]);
  });

  test('a replaced generation can no longer be exported', async () => {
    const { workspace, examId, first } = await setUpBankExam();
    await generateExam(workspace, { ...INPUT, examId }, random);
    await expect(markExported(workspace, first)).rejects.toMatchObject({
      messageKey: 'exams.errors.generationReplaced',
    });
  });

  test('regenerating after the paper is exported keeps the printed generation', async () => {
    const { workspace, examId, loadExam, first } = await setUpBankExam();
    await exportPaperPdf(workspace, first.id, createDocumentContext());
    const printed = (await loadExam()).current;
    await generateExam(workspace, { ...INPUT, examId }, random);
    const { generations, current } = await loadExam();
    expect(generations).toContainEqual(printed);
    expect(current.sequenceNumber).toBe(2);
  });

  test('a result keeps the points of its generation after a revision', async () => {
    const { workspace, examId, loadExam, first } = await setUpBankExam();
    await saveResult(workspace, first, 'AAA');
    const items = first.items.map(item => ({ ...item, points: 500 }));
    await reviseExam(workspace, { examId, items }, random);
    expect((await loadExam()).gradedResults[0].score.maxPoints).toBe(300);
  });

  test('an item keeps its id across generations only while its content is unchanged', async () => {
    const { workspace, examId, loadExam, first } = await setUpBankExam();
    await markExported(workspace, first);
    const questions = [
      { ...QUESTIONS[0], points: 900, topic: 'Series' },
      { ...QUESTIONS[1], correctOptionIndex: 3 },
      { ...QUESTIONS[2], stem: 'Edited' },
    ];
    await generateExam(workspace, { ...INPUT, examId, questions }, random);
    const { items } = (await loadExam()).current;
    expect(items.map((item, index) => item.id === first.items[index].id)).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('changing only points keeps the order of questions and options', async () => {
    const { workspace, examId, loadExam, first } = await setUpBankExam();
    const items = first.items.map(item => ({ ...item, points: 500 }));
    await reviseExam(workspace, { examId, items }, random);
    expect((await loadExam()).current).toMatchObject({ items, booklets: first.booklets });
  });

  test('renaming keeps the generation', async () => {
    const { workspace, examId, loadExam, first } = await setUpBankExam();
    await saveExam(workspace, { ...INPUT, examId, details: { ...DETAILS, name: 'Final' } }, random);
    expect(await loadExam()).toMatchObject({ exam: { name: 'Final' }, current: first });
  });

  test('adding booklets keeps the questions', async () => {
    const { workspace, examId, loadExam, first } = await setUpBankExam();
    await saveExam(
      workspace,
      { ...INPUT, examId, details: { ...DETAILS, bookletCount: 2 } },
      random,
    );
    expect((await loadExam()).current).toMatchObject({
      items: first.items,
      booklets: [{ letter: 'A' }, { letter: 'B' }],
    });
  });
});

describe('a key-only exam', () => {
  function saveKey(workspace: Workspace, key: string, examId?: string) {
    const content = buildValidKeyOnlyContent([{ key }]);
    return saveKeyOnlyExam(workspace, { examId, courseId: COURSE_ID, details: DETAILS, content });
  }
  const setUpKeyOnlyExam = () => setUpExam(workspace => saveKey(workspace, 'ABC'));

  test('a letter corrected after grading regrades the sheets', async () => {
    const { workspace, examId, loadExam, first } = await setUpKeyOnlyExam();
    await saveResult(workspace, first, 'ABD');
    await saveKey(workspace, 'ABD', examId);
    expect((await loadExam()).gradedResults[0].score.points).toBe(300);
  });

  test('a letter corrected after a change of points regrades the earlier sheets', async () => {
    const { workspace, examId, loadExam, first } = await setUpKeyOnlyExam();
    await saveResult(workspace, first, 'ABD');
    const items = first.items.map(item => ({ ...item, points: 500 }));
    await reviseExam(workspace, { examId, items }, random);
    await saveKey(workspace, 'ABD', examId);
    expect((await loadExam()).gradedResults[0].score.points).toBe(300);
  });

  test('another paper shares no item with the first, although some letters agree', async () => {
    const { workspace, examId, loadExam, first } = await setUpKeyOnlyExam();
    await markExported(workspace, first);
    await saveKey(workspace, 'ADDB', examId);
    expect((await loadExam()).current.items[0].id).not.toBe(first.items[0].id);
  });

  test('a corrected item keeps its id when a question is appended', async () => {
    const { workspace, examId, loadExam, first } = await setUpKeyOnlyExam();
    await markExported(workspace, first);
    await saveKey(workspace, 'ABD', examId);
    await saveKey(workspace, 'ABDA', examId);
    expect((await loadExam()).current.items[2].id).toBe(first.items[2].id);
  });

  test('a question added after grading leaves the sheets on their own key', async () => {
    const { workspace, examId, loadExam, first } = await setUpKeyOnlyExam();
    await saveResult(workspace, first, 'ABC');
    await saveKey(workspace, 'DABC', examId);
    expect((await loadExam()).gradedResults[0].score).toMatchObject({
      points: 300,
      maxPoints: 300,
    });
  });

  test('editing the key keeps the points set in the review', async () => {
    const { workspace, examId, loadExam, first } = await setUpKeyOnlyExam();
    const items = first.items.map((item, index) => ({ ...item, points: 100 * (index + 1) }));
    await reviseExam(workspace, { examId, items }, random);
    await saveKey(workspace, 'ADCA', examId);
    expect((await loadExam()).current.items.map(item => item.points)).toEqual([100, 200, 300, 100]);
  });

  test('an added booklet gets the points of booklet A', async () => {
    const { workspace, examId, loadExam, first } = await setUpKeyOnlyExam();
    const items = first.items.map((item, index) => ({ ...item, points: 100 * (index + 1) }));
    await reviseExam(workspace, { examId, items }, random);
    const content = buildValidKeyOnlyContent([{ key: 'ABC' }, { key: 'CBA' }]);
    const details = { ...DETAILS, bookletCount: 2 };
    await saveKeyOnlyExam(workspace, { examId, courseId: COURSE_ID, details, content });
    expect((await loadExam()).current.items.slice(3).map(item => item.points)).toEqual([
      100, 200, 300,
    ]);
  });

  test('the key PDF shows the corrected key', async () => {
    const { workspace, examId, first } = await setUpKeyOnlyExam();
    await markExported(workspace, first);
    await saveKey(workspace, 'ADC', examId);
    const [text] = await extractPdfText(
      await exportKeyPdf(workspace, first.id, createDocumentContext()),
    );
    expect(text).toContain('Question Answer Points 1 A 1 2 D 1 3 C 1');
  });
});
