import {
  DEFAULT_PRINT_SETTINGS,
  PRINT_SETTINGS_ID,
  type PrintSettings,
} from '../../domain/settings/records';
import type { Workspace } from '../workspace/createWorkspace';
import type { RecordReader } from '../workspace/recordReader';

export async function loadPrintSettings(workspace: RecordReader): Promise<PrintSettings> {
  const { institution, paperSize } =
    (await workspace.getRecord('printSettings', PRINT_SETTINGS_ID)) ?? DEFAULT_PRINT_SETTINGS;
  return { institution, paperSize };
}

export function savePrintSettings(workspace: Workspace, update: Partial<PrintSettings>) {
  return workspace.runTransaction(async transaction => {
    const settings = { ...(await loadPrintSettings(workspace)), ...update };
    transaction.putRecord('printSettings', { ...settings, id: PRINT_SETTINGS_ID });
  });
}
