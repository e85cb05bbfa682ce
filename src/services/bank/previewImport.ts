import type { QuestionBank } from '../../domain/bank/questionBank';
import { listPictureIds } from '../../domain/bank/questionPictures';
import {
  createCandidateMatcher,
  getFingerprint,
  type ImportCandidate,
} from '../../domain/bankFormats/importPreview';
import { groupBy } from '../../domain/common/collections';
import { mapWithoutBlocking } from '../mapWithoutBlocking';
import { UserFacingError } from '../userFacingError';
import type { Workspace } from '../workspace/createWorkspace';
import type { BankContents, BankSource, ReadBankOptions } from './readBank';

export interface ImportPreview extends Omit<BankContents, 'questions'> {
  candidates: ImportCandidate[];
}

interface PreviewRequest extends Pick<ReadBankOptions, 'images' | 'onProgress'> {
  bank: QuestionBank;
  source: BankSource;
}

/** Only the bank's own pictures qualify: evidence and scans can be deleted at any time. */
async function createStoredPictureLookup(workspace: Workspace, bank: QuestionBank) {
  const pictureIds = new Set(listPictureIds(bank.questions));
  const files = await workspace.listRecords('file', { courseId: bank.course.id });
  const filesByLength = groupBy(
    files.filter(file => pictureIds.has(file.id)),
    file => file.byteLength,
  );
  return async (byteLength: number) => {
    const pictures = [];
    for (const { id } of filesByLength.get(byteLength) ?? []) {
      const file = await workspace.readFile(id);
      if (file) pictures.push({ id, bytes: file.bytes });
    }
    return pictures;
  };
}

export async function previewImport(
  workspace: Workspace,
  { bank, source, ...options }: PreviewRequest,
): Promise<ImportPreview> {
  const { readBank } = await import('./readBank');
  const result = await readBank(source, {
    ...options,
    createId: workspace.createId,
    listStoredPictures: await createStoredPictureLookup(workspace, bank),
  });
  if (!result.ok) {
    throw new UserFacingError(`imports.refusals.${result.cause}`, {
      lineNumber: result.lineNumber,
    });
  }
  const { questions, ...contents } = result.value;
  const fingerprints = new Set(await mapWithoutBlocking(bank.questions, getFingerprint));
  const candidates = await mapWithoutBlocking(
    questions,
    createCandidateMatcher(bank, fingerprints),
  );
  return { ...contents, candidates };
}
