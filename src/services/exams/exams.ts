import type { Question } from '../../domain/bank/records';
import type { RandomSource } from '../../domain/common/random';
import { EMPTY_BLUEPRINT } from '../../domain/exam/blueprint';
import { buildBooklets } from '../../domain/exam/buildBooklets';
import { freezeQuestion, reuseItemIds } from '../../domain/exam/items';
import type { Blueprint, Exam, ExamItem } from '../../domain/exam/records';
import type { Unstamped } from '../../domain/workspace/record';
import type { Workspace } from '../workspace/createWorkspace';
import type { RecordReader } from '../workspace/recordReader';
import type { Transaction } from '../workspace/transaction';
import {
  buildExamRecord,
  type ExamInput,
  loadCurrentGeneration,
  loadExistingExam,
  putGeneration,
} from './generations';

interface BankExamInput extends ExamInput {
  blueprint: Blueprint;
}

export async function loadBlueprint(workspace: RecordReader, examId: string): Promise<Blueprint> {
  return (await workspace.getRecord('examBlueprint', examId))?.blueprint ?? EMPTY_BLUEPRINT;
}

function putBlueprint(transaction: Transaction, exam: Unstamped<Exam>, blueprint: Blueprint): void {
  const { id, courseId } = exam;
  transaction.putRecord('examBlueprint', { id, examId: id, courseId, blueprint });
}

async function buildContent(
  workspace: RecordReader,
  { id: examId, bookletCount }: Unstamped<Exam>,
  { items, shufflesOptions }: { items: readonly ExamItem[]; shufflesOptions: boolean },
  random: RandomSource,
) {
  const generations = await workspace.listRecords('examGeneration', { examId });
  const earlierItems = generations.flatMap(generation => generation.items);
  return buildBooklets(
    reuseItemIds(items, earlierItems),
    { bookletCount, shufflesOptions },
    random,
  );
}

/** Freezes `questions` as the exam's current generation, and returns the exam's id. */
export function generateExam(
  workspace: Workspace,
  input: BankExamInput & { questions: readonly Question[] },
  random: RandomSource,
): Promise<string> {
  return workspace.runTransaction(async transaction => {
    const exam = await buildExamRecord(workspace, input);
    const items = input.questions.map(question => freezeQuestion(question, workspace.createId()));
    const content = await buildContent(workspace, exam, { ...input.blueprint, items }, random);
    putBlueprint(transaction, exam, input.blueprint);
    await putGeneration(workspace, transaction, exam, content);
    return exam.id;
  });
}

/**
 * Saves an exam without drawing questions, and returns its id. A generated exam keeps its items;
 * its booklets are rebuilt only when their count or the shuffling of options has changed.
 */
export function saveExam(
  workspace: Workspace,
  input: BankExamInput,
  random: RandomSource,
): Promise<string> {
  return workspace.runTransaction(async transaction => {
    const exam = await buildExamRecord(workspace, input);
    const generation = await loadCurrentGeneration(workspace, exam);
    const { shufflesOptions } = input.blueprint;
    const hasSameBooklets =
      generation?.booklets.length === exam.bookletCount &&
      (await loadBlueprint(workspace, exam.id)).shufflesOptions === shufflesOptions;

    putBlueprint(transaction, exam, input.blueprint);
    if (!generation || hasSameBooklets) {
      transaction.putRecord('exam', exam);
    } else {
      const { items } = generation;
      const content = await buildContent(workspace, exam, { items, shufflesOptions }, random);
      await putGeneration(workspace, transaction, exam, content);
    }
    return exam.id;
  });
}

/** Saves the reviewed `items`. When only points or tags differ, every booklet keeps its order. */
export function reviseExam(
  workspace: Workspace,
  { examId, items }: { examId: string; items: ExamItem[] },
  random: RandomSource,
): Promise<void> {
  const serializeOrder = (orderedItems: ExamItem[]) =>
    orderedItems.map(item => `${item.id}:${item.keepOptionOrder}`).join();

  return workspace.runTransaction(async transaction => {
    const exam = await loadExistingExam(workspace, examId);
    const generation = await loadCurrentGeneration(workspace, exam);
    const { shufflesOptions } = await loadBlueprint(workspace, examId);
    const content =
      generation && serializeOrder(generation.items) === serializeOrder(items)
        ? { items, booklets: generation.booklets }
        : await buildContent(workspace, exam, { items, shufflesOptions }, random);
    await putGeneration(workspace, transaction, exam, content);
  });
}

export function deleteExam(workspace: Workspace, examId: string): Promise<void> {
  return workspace.runTransaction(transaction => transaction.deleteExam(examId));
}
