import {
  buildExport,
  type ExportRequest,
  getExportFileName,
} from '../services/documents/buildExport';
import { loadPrintSettings } from '../services/settings/printSettings';
import { useAccountServices } from './useAccountServices';
import { useAppServices } from './useAppServices';
import { useFeedback } from './useFeedback';
import { useLocale } from './useLocale';

const MAX_LISTED_CHARACTERS = 20;

/**
 * Returns a function that builds a file with progress and Cancel, then previews it (PDF) or shares
 * it. It shows any error itself, and resolves true when the file reached the user.
 */
export function useExportFile(): (request: ExportRequest) => Promise<boolean> {
  const { t, language } = useLocale();
  const { platform, exportStore } = useAppServices();
  const { workspace } = useAccountServices();
  const { requestConfirmation, showError } = useFeedback();

  async function buildWithProgress(request: ExportRequest, controller: AbortController) {
    const job = {
      fileName: getExportFileName(request),
      progress: 0,
      cancel: () => controller.abort(),
    };
    exportStore.setState({ job });
    try {
      const printSettings = await loadPrintSettings(workspace);
      return await buildExport(
        request,
        { ...printSettings, t, language, now: workspace.clock.now(), loadFont: platform.loadFont },
        {
          signal: controller.signal,
          onProgress: progress => exportStore.setState({ job: { ...job, progress } }),
        },
      );
    } finally {
      exportStore.setState({ job: null });
    }
  }

  function confirmMissingCharacters(characters: string[]): Promise<boolean> {
    return requestConfirmation({
      title: t('workspace.export.missingCharactersTitle'),
      message: t('workspace.export.missingCharacters', {
        characters: characters.slice(0, MAX_LISTED_CHARACTERS).join(' '),
      }),
      confirmLabel: t('workspace.export.openAnyway'),
    });
  }

  return async request => {
    if (exportStore.getState().job) return false;
    const controller = new AbortController();
    try {
      const { file, missingCharacters } = await buildWithProgress(request, controller);
      if (controller.signal.aborted) return false;
      if (missingCharacters.length > 0 && !(await confirmMissingCharacters(missingCharacters))) {
        return false;
      }
      if (request.extension === 'pdf') exportStore.setState({ previewedPdf: file });
      else await platform.files.shareFile(file);
      return true;
    } catch (error) {
      if (!controller.signal.aborted) showError(error);
      return false;
    }
  };
}
