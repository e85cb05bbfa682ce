import { useState } from 'react';
import type { QuestionBank } from '../../domain/bank/questionBank';
import { type BankExport, buildCsvTemplate, exportBank } from '../../services/bank/exportBank';
import { previewImport } from '../../services/bank/previewImport';
import { pickAndReadFile } from '../../services/files/readPickedFile';
import { useAccountServices } from '../useAccountServices';
import { useAppServices } from '../useAppServices';
import { useExportFile } from '../useExportFile';
import { useLocale } from '../useLocale';
import { useWorkspaceAction } from './useWorkspaceAction';

/** Reads `pastedText`, or a picked file when it is null. Resolves null if the user cancels. */
export function usePreviewImport(bank: QuestionBank) {
  const { files, images } = useAppServices().platform;
  const [readCount, setReadCount] = useState(0);

  const action = useWorkspaceAction(
    async (workspace, pastedText: string | null) => {
      setReadCount(0);
      const source = pastedText ?? (await pickAndReadFile(files))?.bytes;
      if (source === undefined) return null;
      return previewImport(workspace, { bank, source, images, onProgress: setReadCount });
    },
    { showsErrorInline: true },
  );
  return { ...action, readCount };
}

export function useExportBank() {
  const { t } = useLocale();
  const { workspace } = useAccountServices();
  const exportFile = useExportFile();
  return (courseCode: string, request: BankExport) =>
    exportFile({
      title: t('bank.export.fileName', { code: courseCode }),
      extension: request.format,
      buildBytes: context => exportBank(workspace, request, context),
    });
}

export function useExportCsvTemplate() {
  const { t } = useLocale();
  const exportFile = useExportFile();
  return () =>
    exportFile({
      title: t('imports.template.fileName'),
      extension: 'csv',
      buildBytes: buildCsvTemplate,
    });
}
