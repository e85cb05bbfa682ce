import { groupBy } from '../common/collections';
import type { RecordKey, SyncConflict } from './records';

/** What the user resolves with one choice: one edited record, or one deleted course or exam. */
export interface ConflictGroup {
  id: string;
  /** The deleted course or exam. Null for a concurrent edit, whose group has one entry. */
  deletedParent: RecordKey | null;
  entries: SyncConflict[];
  loggedAt: number;
}

/** Groups the log's entries, newest first. */
export function groupConflicts(conflicts: readonly SyncConflict[]): ConflictGroup[] {
  const deletedCourseIds = new Set<string | null>(
    conflicts
      .filter(({ cause, discarded }) => cause !== 'concurrentEdit' && discarded.examId === null)
      .map(({ discarded }) => discarded.courseId),
  );

  function findDeletedParent({ cause, discarded }: SyncConflict): RecordKey | null {
    const { courseId, examId } = discarded;
    if (cause === 'concurrentEdit') return null;
    if (examId !== null && !deletedCourseIds.has(courseId)) return { kind: 'exam', id: examId };
    return courseId === null ? null : { kind: 'course', id: courseId };
  }

  const entriesById = groupBy(conflicts, entry => findDeletedParent(entry)?.id ?? entry.id);
  return [...entriesById]
    .map(([id, entries]) => ({
      id,
      entries,
      deletedParent: findDeletedParent(entries[0]),
      loggedAt: entries.reduce((latest, entry) => Math.max(latest, entry.updatedAt), 0),
    }))
    .sort((first, second) => second.loggedAt - first.loggedAt);
}
