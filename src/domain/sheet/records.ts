import type { ExamRecord } from '../workspace/record';
import type { SheetLayout } from './layout';

/** Written once, when the layout is first exported. */
interface SheetLayoutRecord extends ExamRecord, SheetLayout {}

export interface SheetRecords {
  sheetLayout: SheetLayoutRecord;
}
