import { createStore } from 'zustand/vanilla';
import type { FileContent } from '../platform/types/files';

interface ExportState {
  /** The export that is being built. `progress` runs from 0 to 1. */
  job: { fileName: string; progress: number; cancel(): void } | null;
  previewedPdf: FileContent | null;
}

export function createExportStore() {
  return createStore<ExportState>(() => ({ job: null, previewedPdf: null }));
}
