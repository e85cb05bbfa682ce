import type { CourseRecord } from '../workspace/record';

export interface Evidence extends CourseRecord {
  outcomeId: string;
  fileId: string;
  title: string;
  addedAt: number;
}

export interface AccreditationRecords {
  evidence: Evidence;
}
