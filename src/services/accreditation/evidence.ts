import type { EvidenceFormValues } from '../../domain/accreditation/evidenceFiles';
import type { Evidence } from '../../domain/accreditation/records';
import type { FileContent } from '../../platform/types/files';
import type { Workspace } from '../workspace/createWorkspace';
import type { RecordReader } from '../workspace/recordReader';
import type { Transaction } from '../workspace/transaction';

export interface EvidenceDraft extends EvidenceFormValues {
  courseId: string;
  sourceExamId?: string;
  file: FileContent;
}

/** Lists the course's evidence, oldest first. */
export async function listEvidence(workspace: RecordReader, courseId: string): Promise<Evidence[]> {
  const evidence = await workspace.listRecords('evidence', { courseId });
  return evidence.sort((first, second) => first.addedAt - second.addedAt);
}

export function putEvidence(
  workspace: Workspace,
  transaction: Transaction,
  drafts: readonly EvidenceDraft[],
): void {
  drafts.forEach(({ file, ...draft }, index) => {
    const fileId = workspace.createId();
    transaction.putFile({ ...file, id: fileId, courseId: draft.courseId });
    transaction.putRecord('evidence', {
      ...draft,
      id: workspace.createId(),
      fileId,
      mimeType: file.mimeType,
      // Distinct times keep `drafts` in order.
      addedAt: workspace.clock.now() + index,
    });
  });
}

export function deleteEvidenceRecords(transaction: Transaction, evidence: Evidence): void {
  transaction.deleteRecord('evidence', evidence.id);
  transaction.deleteRecord('file', evidence.fileId);
}

export function addEvidence(workspace: Workspace, draft: EvidenceDraft): Promise<void> {
  return workspace.runTransaction(transaction => putEvidence(workspace, transaction, [draft]));
}

export function updateEvidence(workspace: Workspace, evidence: Evidence): Promise<void> {
  return workspace.runTransaction(transaction => transaction.putRecord('evidence', evidence));
}

export function deleteEvidence(workspace: Workspace, evidence: Evidence): Promise<void> {
  return workspace.runTransaction(transaction => deleteEvidenceRecords(transaction, evidence));
}
