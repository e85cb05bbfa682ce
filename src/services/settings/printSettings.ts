import {
  DEFAULT_PRINT_SETTINGS,
  PRINT_SETTINGS_ID,
  type PrintSettings,
} from '../../domain/settings/records';
import type { RecordReader } from '../workspace/recordReader';

export async function loadPrintSettings(workspace: RecordReader): Promise<PrintSettings> {
  const { institution, paperSize } =
    (await workspace.getRecord('printSettings', PRINT_SETTINGS_ID)) ?? DEFAULT_PRINT_SETTINGS;
  return { institution, paperSize };
}
