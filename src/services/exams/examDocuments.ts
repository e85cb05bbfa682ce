import { buildAnswerKey } from '../../domain/grading/answerKey';
import type { DocumentContext } from '../documents/documentContext';
import { buildKeyPdf } from '../documents/paper/buildKeyPdf';
import { buildPaperPdf } from '../documents/paper/buildPaperPdf';
import { UserFacingError } from '../userFacingError';
import type { Workspace } from '../workspace/createWorkspace';
import { loadExistingExam, markGenerationExported } from './generations';
import { loadPaperSettings } from './paperSettings';

async function loadDocumentInput(workspace: Workspace, generationId: string) {
  const generation = await workspace.getRecord('examGeneration', generationId);
  const course = generation && (await workspace.getRecord('course', generation.courseId));
  if (!generation || !course) throw new UserFacingError('exams.errors.generationReplaced');
  return { course, generation, exam: await loadExistingExam(workspace, generation.examId) };
}

function freezeGeneration(workspace: Workspace, generationId: string): Promise<void> {
  return workspace.runTransaction(transaction =>
    markGenerationExported(workspace, transaction, generationId),
  );
}

/** Builds the question paper of a generation, and freezes the generation. */
export async function exportPaperPdf(
  workspace: Workspace,
  generationId: string,
  context: DocumentContext,
  { isLargePrint = false } = {},
): Promise<Uint8Array> {
  const input = await loadDocumentInput(workspace, generationId);
  const policy = await workspace.getRecord('gradingPolicy', input.exam.id);
  const bytes = await buildPaperPdf(context, {
    ...input,
    isLargePrint,
    settings: await loadPaperSettings(workspace, input.exam.id),
    penaltyDivisor: policy?.penaltyDivisor ?? null,
    readFile: workspace.readFile,
  });
  await freezeGeneration(workspace, generationId);
  return bytes;
}

/** Builds the current answer key of a generation, and freezes the generation. */
export async function exportKeyPdf(
  workspace: Workspace,
  generationId: string,
  context: DocumentContext,
): Promise<Uint8Array> {
  const input = await loadDocumentInput(workspace, generationId);
  const corrections = await workspace.listRecords('keyCorrection', { examId: input.exam.id });
  const answerKey = buildAnswerKey(input.generation, corrections);
  const bytes = await buildKeyPdf(context, { ...input, answerKey });
  await freezeGeneration(workspace, generationId);
  return bytes;
}
