import type { CourseRecord, WorkspaceRecord } from '../workspace/record';
import type { AttainmentTarget } from './attainmentTarget';

export interface Evidence extends CourseRecord {
  /** The learning outcomes that the file supports. Empty once they are all deleted. */
  outcomeIds: string[];
  fileId: string;
  mimeType: string;
  title: string;
  addedAt: number;
  /** Set when the file was made from an exam. It outlives that exam. */
  sourceExamId?: string;
}

export const MAX_NOTE_LENGTH = 4000;

/** What will be done to raise an outcome. Its id is the learning or program outcome's id. */
export interface ImprovementNote extends WorkspaceRecord {
  /** Absent for a program outcome. */
  courseId?: string;
  text: string;
}

/** Its id is its course's id, or PROGRAM_TARGET_ID for the target across courses. */
interface AttainmentTargetRecord extends WorkspaceRecord, AttainmentTarget {
  courseId?: string;
}

export const PROGRAM_TARGET_ID = 'program';

export interface AccreditationRecords {
  evidence: Evidence;
  improvementNote: ImprovementNote;
  attainmentTarget: AttainmentTargetRecord;
}
