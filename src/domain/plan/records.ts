import type { WorkspaceRecord } from '../workspace/record';

/** One device's count for one month. Each device has its own record, so that counts never conflict. */
interface ScanUsage extends WorkspaceRecord {
  /** YYYY-MM. */
  month: string;
  sheetCount: number;
}

export interface PlanRecords {
  scanUsage: ScanUsage;
}
