import type { ExamRecord } from '../workspace/record';

export interface SheetLayoutRecord extends ExamRecord {
  generationId: string;
}

export interface SheetRecords {
  sheetLayout: SheetLayoutRecord;
}
