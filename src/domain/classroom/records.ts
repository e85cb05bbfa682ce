import type { CourseRecord } from '../workspace/record';

/**
 * Kept because an open session holds the student's entry on the server under `fromNumber`.
 * Its id is the student's former id.
 */
export interface NumberCorrection extends CourseRecord {
  fromNumber: string;
  toNumber: string;
}

export interface ClassroomRecords {
  numberCorrection: NumberCorrection;
}
