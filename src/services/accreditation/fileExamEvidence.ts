import { selectExamSamples } from '../../domain/accreditation/selectExamSamples';
import { tallyOutcomePoints } from '../../domain/accreditation/tallyOutcomePoints';
import { isKeyOnly } from '../../domain/exam/items';
import type { GradedExam } from '../../domain/grading/gradeExam';
import type { ImageCodec } from '../../platform/types/scanning';
import { createStepContext } from '../documents/accreditation/createStepContext';
import { type ExportRequest, getExportFileName } from '../documents/buildExport';
import type { DocumentContext } from '../documents/documentContext';
import { exportKeyPdf, exportPaperPdf } from '../exams/examDocuments';
import { buildMarkedCopy } from '../grading/markedCopy/buildMarkedCopy';
import { listLearningOutcomes } from '../outcomes/outcomes';
import { UserFacingError } from '../userFacingError';
import type { Workspace } from '../workspace/createWorkspace';
import { deleteEvidenceRecords, type EvidenceDraft, listEvidence, putEvidence } from './evidence';

interface FilingInput {
  workspace: Workspace;
  images: ImageCodec;
  gradedExam: GradedExam;
}

function listExamDocuments(
  { t }: DocumentContext,
  { workspace, images, gradedExam }: FilingInput,
): ExportRequest[] {
  const selection = selectExamSamples(gradedExam);
  if (!selection) throw new UserFacingError('accreditation.filing.noCompleteResults');
  const { generation, samples } = selection;
  const { exam } = gradedExam;
  const createRequest = (label: string, buildBytes: ExportRequest['buildBytes']) =>
    ({ title: `${exam.name}: ${label}`, extension: 'pdf', buildBytes }) as const;

  const paper = createRequest(t('accreditation.filing.paper'), context =>
    exportPaperPdf(workspace, generation.id, context),
  );
  const key = createRequest(t('accreditation.filing.key'), context =>
    exportKeyPdf(workspace, generation.id, context),
  );
  const sheets = samples.map(({ kind, gradedResult }) => {
    const anonymousLabel = t(`accreditation.filing.samples.${kind}`);
    return createRequest(anonymousLabel, context =>
      buildMarkedCopy(context, { workspace, images, exam, gradedResult, anonymousLabel }),
    );
  });
  return isKeyOnly(generation) ? [key, ...sheets] : [paper, key, ...sheets];
}

/**
 * Files an exam's paper, key and masked sample sheets under the outcomes that it measures,
 * replacing its earlier filing. Returns the number of files.
 */
export async function fileExamEvidence(
  context: DocumentContext,
  input: FilingInput,
): Promise<number> {
  const { workspace, gradedExam } = input;
  const { id: sourceExamId, courseId } = gradedExam.exam;
  const outcomes = await listLearningOutcomes(workspace, courseId);
  const { itemTallies } = tallyOutcomePoints(outcomes, [gradedExam]);
  const outcomeIds = [...new Set(itemTallies.flatMap(tally => tally.outcomeIds))];

  const requests = listExamDocuments(context, input);
  const drafts: EvidenceDraft[] = [];
  for (const [index, request] of requests.entries()) {
    await context.reportProgress(index, requests.length);
    const bytes = await request.buildBytes(createStepContext(context, index, requests.length));
    const file = { name: getExportFileName(request), mimeType: 'application/pdf', bytes };
    drafts.push({ courseId, sourceExamId, title: request.title, outcomeIds, file });
  }

  await workspace.runTransaction(async transaction => {
    for (const evidence of await listEvidence(workspace, courseId)) {
      if (evidence.sourceExamId === sourceExamId) deleteEvidenceRecords(transaction, evidence);
    }
    putEvidence(workspace, transaction, drafts);
  });
  return drafts.length;
}
