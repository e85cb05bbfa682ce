export interface WorkspaceRecord {
  id: string;
  /** Set by the workspace on every write; strictly increasing for one record. */
  updatedAt: number;
}

/** A record that is deleted with its course. */
export interface CourseRecord extends WorkspaceRecord {
  courseId: string;
}

/** A record that is deleted with its exam. */
export interface ExamRecord extends CourseRecord {
  examId: string;
}

/** A record as its author writes it, before the workspace stamps it. */
export type Unstamped<Record> = Record extends WorkspaceRecord ? Omit<Record, 'updatedAt'> : never;

/** Metadata of a picture or document. Its content is immutable and stored under the same id. */
export interface StoredFile extends WorkspaceRecord {
  courseId?: string;
  examId?: string;
  name: string;
  mimeType: string;
  byteLength: number;
}
