import { DEFAULT_PAPER_SETTINGS, type PaperSettings } from '../../domain/exam/records';
import type { Workspace } from '../workspace/createWorkspace';
import type { RecordReader } from '../workspace/recordReader';
import { loadExistingExam } from './generations';

export async function loadPaperSettings(
  workspace: RecordReader,
  examId: string,
): Promise<PaperSettings> {
  return (await workspace.getRecord('examPaper', examId))?.settings ?? DEFAULT_PAPER_SETTINGS;
}

export function savePaperSettings(
  workspace: Workspace,
  { examId, settings }: { examId: string; settings: PaperSettings },
): Promise<void> {
  return workspace.runTransaction(async transaction => {
    const { courseId } = await loadExistingExam(workspace, examId);
    transaction.putRecord('examPaper', { id: examId, examId, courseId, settings });
  });
}
