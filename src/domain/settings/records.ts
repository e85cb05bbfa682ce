import type { WorkspaceRecord } from '../workspace/record';

export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export const MAX_INSTITUTION_LENGTH = 120;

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
