import { listPictureIds } from '../../domain/bank/questionPictures';
import type { QuestionDraft } from '../../domain/bank/questionRules';
import type { Question, QuestionTags } from '../../domain/bank/records';
import type { FileContent } from '../../platform/types/files';
import type { Workspace } from '../workspace/createWorkspace';
import type { Transaction } from '../workspace/transaction';

/** Pictures by file id that are not in the workspace yet. */
export type UnsavedPictures = ReadonlyMap<string, FileContent>;

export interface NewQuestions {
  courseId: string;
  drafts: readonly QuestionDraft[];
  pictures?: UnsavedPictures;
}

/** Lists questions, newest first. */
export async function listQuestions(workspace: Workspace, courseId: string): Promise<Question[]> {
  const questions = await workspace.listRecords('question', { courseId });
  return questions.sort((first, second) => second.createdAt - first.createdAt);
}

function putUsedPictures(transaction: Transaction, { courseId, drafts, pictures }: NewQuestions) {
  if (!pictures?.size) return;
  for (const id of listPictureIds(drafts)) {
    const picture = pictures.get(id);
    if (picture) transaction.putFile({ ...picture, id, courseId });
  }
}

/** Returns the new ids. `listQuestions` lists the batch in the order of `drafts`. */
export function putNewQuestions(
  workspace: Workspace,
  transaction: Transaction,
  batch: NewQuestions,
): string[] {
  const { courseId, drafts } = batch;
  const latestCreatedAt = workspace.clock.now() + drafts.length;
  putUsedPictures(transaction, batch);
  return drafts.map((draft, index) => {
    const id = workspace.createId();
    const createdAt = latestCreatedAt - index;
    transaction.putRecord('question', { ...draft, id, courseId, createdAt });
    return id;
  });
}

export function addQuestions(workspace: Workspace, batch: NewQuestions): Promise<string[]> {
  return workspace.runTransaction(transaction => putNewQuestions(workspace, transaction, batch));
}

export function updateQuestion(
  workspace: Workspace,
  question: Question,
  pictures?: UnsavedPictures,
): Promise<void> {
  return workspace.runTransaction(transaction => {
    putUsedPictures(transaction, { courseId: question.courseId, drafts: [question], pictures });
    transaction.putRecord('question', question);
  });
}

export function tagQuestions(
  workspace: Workspace,
  { questions, changes }: { questions: readonly Question[]; changes: Partial<QuestionTags> },
): Promise<void> {
  return workspace.runTransaction(transaction => {
    for (const question of questions) {
      transaction.putRecord('question', { ...question, ...changes });
    }
  });
}

/**
 * Pictures stay until their course is deleted: a frozen exam or a quiz may refer to them, and may
 * exist only on a device that has not synced yet.
 */
export function deleteQuestions(workspace: Workspace, ids: readonly string[]): Promise<void> {
  return workspace.runTransaction(transaction => {
    for (const id of ids) transaction.deleteRecord('question', id);
  });
}
