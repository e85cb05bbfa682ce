import type { Exam } from '../../domain/exam/records';
import type { RosterEntry } from '../../domain/course/roster';
import type { GradedResult } from '../../domain/grading/gradeExam';
import type { ScannedPage } from '../../domain/grading/records';
import { loadSheetPictures, type SheetPicture } from '../../services/grading/loadSheetPictures';
import { buildMarkedCopy } from '../../services/grading/markedCopy/buildMarkedCopy';
import { regradeExam } from '../../services/grading/regradeExam';
import {
  deleteRepeatedScans,
  deleteResult,
  editResult,
  keepResult,
  reassignPage,
  saveDraft,
  setAbsences,
} from '../../services/grading/results';
import { toDataUri } from '../../services/richText/loadPictureUris';
import { addStudent } from '../../services/roster/roster';
import { useAccountServices } from '../useAccountServices';
import { useAppServices } from '../useAppServices';
import { useExportFile } from '../useExportFile';
import { useWorkspaceAction } from './useWorkspaceAction';
import { useWorkspaceQuery } from './useWorkspaceQuery';

export interface DisplayedPicture extends Omit<SheetPicture, 'jpegBytes'> {
  uri: string;
}

export function toDisplayedPicture({
  layout,
  pageIndex,
  jpegBytes,
}: SheetPicture): DisplayedPicture {
  return { layout, pageIndex, uri: toDataUri({ mimeType: 'image/jpeg', bytes: jpegBytes }) };
}

export function useSheetPictures(pages: readonly ScannedPage[]) {
  return useWorkspaceQuery({
    key: ['grading', 'pictures', ...pages.map(page => page.fileId)],
    kinds: ['file', 'sheetLayout'],
    load: async workspace => (await loadSheetPictures(workspace, pages)).map(toDisplayedPicture),
  });
}

export function useSaveDraft() {
  return useWorkspaceAction(saveDraft);
}

/** Returns a function that never drops a quick second tap, and resolves null after showing a failure. */
export function useEditResult() {
  const { mutateAsync } = useWorkspaceAction(editResult);
  return (input: Parameters<typeof editResult>[1]) => mutateAsync(input).catch(() => null);
}

export function useKeepResult() {
  return useWorkspaceAction(keepResult);
}

export function useReassignPage() {
  return useWorkspaceAction(reassignPage);
}

export function useDeleteResult() {
  return useWorkspaceAction(deleteResult);
}

export function useDeleteRepeatedScans() {
  return useWorkspaceAction(deleteRepeatedScans);
}

export function useSetAbsences() {
  return useWorkspaceAction(setAbsences);
}

export function useRegradeExam() {
  return useWorkspaceAction(regradeExam);
}

export function useAddToRoster(courseId: string) {
  return useWorkspaceAction((workspace, entry: RosterEntry) =>
    addStudent(workspace, courseId, entry),
  );
}

export function useExportMarkedCopy() {
  const exportFile = useExportFile();
  const { workspace } = useAccountServices();
  const { images } = useAppServices().platform;
  return (exam: Exam, gradedResult: GradedResult) =>
    exportFile({
      title: `${exam.name} ${gradedResult.result.studentNumber} ${gradedResult.student?.name ?? ''}`,
      extension: 'pdf',
      buildBytes: context => buildMarkedCopy(context, { workspace, images, exam, gradedResult }),
    });
}
