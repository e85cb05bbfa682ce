import { listPictureIds, replaceQuestionPictures } from '../../domain/bank/questionPictures';
import type { Question } from '../../domain/bank/records';
import { indexBy } from '../../domain/common/collections';
import { foldText } from '../../domain/common/text';
import type { Course } from '../../domain/course/records';
import { formatPicture } from '../../domain/richText/pictureMarkup';
import type { FileContent } from '../../platform/types/files';
import { UserFacingError } from '../userFacingError';
import type { Workspace } from '../workspace/createWorkspace';
import type { RecordReader } from '../workspace/recordReader';
import type { Transaction } from '../workspace/transaction';
import { putNewQuestions } from './questions';

interface QuestionCopy {
  questions: readonly Question[];
  targetCourse: Pick<Course, 'id' | 'weekCount'>;
}

/** Reads every picture of `questions` by file id. Throws if one is not on this device. */
export async function readQuestionPictures(
  reader: Pick<RecordReader, 'readFile'>,
  questions: readonly Question[],
) {
  const pictures = new Map<string, FileContent>();
  for (const fileId of listPictureIds(questions)) {
    const picture = await reader.readFile(fileId);
    if (!picture) throw new UserFacingError('bank.errors.pictureUnavailable');
    pictures.set(fileId, picture);
  }
  return pictures;
}

/**
 * Copies questions with their pictures, so that deleting the source course leaves the copies
 * whole. An outcome that `outcomeIdMap` lacks is dropped, and a later week becomes the last one.
 */
export async function putQuestionCopies(
  workspace: Workspace,
  transaction: Transaction,
  { questions, targetCourse }: QuestionCopy,
  outcomeIdMap: ReadonlyMap<string, string | undefined>,
): Promise<void> {
  const fileIdMap = new Map<string, string>();
  const pictures = new Map<string, FileContent>();
  for (const [fileId, picture] of await readQuestionPictures(workspace, questions)) {
    const copyId = workspace.createId();
    fileIdMap.set(fileId, copyId);
    pictures.set(copyId, picture);
  }
  const drafts = questions.map(question => ({
    ...replaceQuestionPictures(question, picture =>
      formatPicture({ ...picture, fileId: fileIdMap.get(picture.fileId) ?? picture.fileId }),
    ),
    week: Math.min(question.week, targetCourse.weekCount),
    outcomeIds: question.outcomeIds.flatMap(id => outcomeIdMap.get(id) ?? []),
  }));
  putNewQuestions(workspace, transaction, { courseId: targetCourse.id, drafts, pictures });
}

/** Keeps a question's outcome where the target course has one with the same text. */
export function copyQuestions(workspace: Workspace, copy: QuestionCopy): Promise<void> {
  return workspace.runTransaction(async transaction => {
    const outcomes = await workspace.listRecords('learningOutcome');
    const targetsByText = indexBy(
      outcomes.filter(outcome => outcome.courseId === copy.targetCourse.id),
      outcome => foldText(outcome.text),
    );
    const outcomeIdMap = new Map(
      outcomes.map(({ id, text }) => [id, targetsByText.get(foldText(text))?.id]),
    );
    await putQuestionCopies(workspace, transaction, copy, outcomeIdMap);
  });
}
