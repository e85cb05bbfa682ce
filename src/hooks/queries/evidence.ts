import { useState } from 'react';
import { getEvidenceExtension } from '../../domain/accreditation/evidenceFiles';
import type { GradedExam } from '../../domain/grading/gradeExam';
import type { FileContent } from '../../platform/types/files';
import { addEvidence, deleteEvidence, updateEvidence } from '../../services/accreditation/evidence';
import { fileExamEvidence } from '../../services/accreditation/fileExamEvidence';
import { readEvidenceFile } from '../../services/accreditation/readEvidenceFile';
import { createYielder } from '../../services/createYielder';
import { getExportFileName } from '../../services/documents/buildExport';
import type { DocumentContext } from '../../services/documents/documentContext';
import { listLearningOutcomes } from '../../services/outcomes/outcomes';
import { toDataUri } from '../../services/richText/loadPictureUris';
import { loadPrintSettings } from '../../services/settings/printSettings';
import { useAppServices } from '../useAppServices';
import { useLocale } from '../useLocale';
import { useAction } from './useAction';
import { useWorkspaceAction } from './useWorkspaceAction';
import { useWorkspaceQuery } from './useWorkspaceQuery';

export function useEvidence(evidenceId: string) {
  return useWorkspaceQuery({
    key: ['evidence', 'detail', evidenceId],
    kinds: ['evidence', 'learningOutcome'],
    async load(workspace) {
      const evidence = await workspace.getRecord('evidence', evidenceId);
      if (!evidence) return null;
      return { evidence, outcomes: await listLearningOutcomes(workspace, evidence.courseId) };
    },
  });
}

/** `file` is null until a sync has brought the content. `pictureUri` is null for a PDF. */
export function useEvidenceContent(fileId: string) {
  return useWorkspaceQuery({
    key: ['evidence', 'content', fileId],
    kinds: ['file'],
    async load(workspace) {
      const file = await workspace.readFile(fileId);
      return { file, pictureUri: file?.mimeType.startsWith('image/') ? toDataUri(file) : null };
    },
  });
}

/** Opens the file browser or the photo library. Resolves null when the user cancels. */
export function usePickEvidenceFile() {
  const { files, images } = useAppServices().platform;
  return useAction(
    async (source: 'files' | 'photos') => {
      const pickedFiles = await (source === 'photos'
        ? files.pickPhotos()
        : files.pickFiles({ mimeTypes: ['application/pdf', 'image/*'] }));
      return pickedFiles.length > 0 ? readEvidenceFile(images, pickedFiles[0]) : null;
    },
    { showsErrorInline: true },
  );
}

export function useShareEvidence() {
  const { files } = useAppServices().platform;
  return useAction(({ title, file }: { title: string; file: FileContent }) => {
    const name = getExportFileName({ title, extension: getEvidenceExtension(file) });
    return files.shareFile({ ...file, name });
  });
}

export function useAddEvidence() {
  return useWorkspaceAction(addEvidence);
}

export function useUpdateEvidence() {
  return useWorkspaceAction(updateEvidence);
}

export function useDeleteEvidence() {
  return useWorkspaceAction(deleteEvidence);
}

/** `progress` runs from 0 to 1 while the exam's documents are built. */
export function useFileExamEvidence() {
  const locale = useLocale();
  const { images, loadFont } = useAppServices().platform;
  const [progress, setProgress] = useState(0);
  const action = useWorkspaceAction(async (workspace, gradedExam: GradedExam) => {
    const yieldIfDue = createYielder();
    const missingCharacters: string[] = [];
    const context: DocumentContext = {
      ...(await loadPrintSettings(workspace)),
      ...locale,
      now: workspace.clock.now(),
      loadFont,
      async reportProgress(completedCount, totalCount) {
        if (await yieldIfDue()) setProgress(completedCount / totalCount);
      },
      reportMissingCharacters: characters => missingCharacters.push(...characters),
    };
    const fileCount = await fileExamEvidence(context, { workspace, images, gradedExam });
    return { fileCount, missingCharacters: [...new Set(missingCharacters)] };
  });
  return { ...action, progress };
}
