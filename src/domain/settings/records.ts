import type { WorkspaceRecord } from '../workspace/record';

export type PaperSize = 'a4' | 'letter';

/** Settings that follow the workspace to other devices. */
export interface PrintSettings {
  institution: string;
  paperSize: PaperSize;
}

export const PRINT_SETTINGS_ID = 'default';
export const DEFAULT_PRINT_SETTINGS: PrintSettings = { institution: '', paperSize: 'a4' };

export interface SettingsRecords {
  printSettings: WorkspaceRecord & PrintSettings;
}
