import type { Student } from '../../domain/course/records';
import {
  getStudentId,
  indexByStudentNumber,
  MAX_ROSTER_SIZE,
  type RosterEntry,
  selectRoster,
} from '../../domain/course/roster';
import { UserFacingError } from '../userFacingError';
import type { Workspace } from '../workspace/createWorkspace';
import type { Transaction } from '../workspace/transaction';

export async function loadRoster(workspace: Workspace, courseId: string): Promise<Student[]> {
  return selectRoster(await workspace.listRecords('student', { courseId }));
}

/** The gaps of a student who is on the roster from `now`. */
function listRosterGaps({ leftAt, rosterGaps }: Student, now: number): Student['rosterGaps'] {
  return leftAt === null ? rosterGaps : [...(rosterGaps ?? []), { leftAt, returnedAt: now }];
}

/** Makes `entries` the course's roster. Only students who join, leave or change are written. */
export async function replaceRoster(
  workspace: Workspace,
  transaction: Transaction,
  courseId: string,
  entries: readonly RosterEntry[],
): Promise<void> {
  if (entries.length > MAX_ROSTER_SIZE) {
    throw new UserFacingError('roster.tooManyStudents', { limit: MAX_ROSTER_SIZE });
  }
  const entriesByNumber = indexByStudentNumber(entries);
  if (entriesByNumber.size < entries.length) throw new UserFacingError('roster.numberInUse');

  const now = workspace.clock.now();
  const studentsByNumber = indexByStudentNumber(
    await workspace.listRecords('student', { courseId }),
  );
  for (const [normalizedNumber, { number, name }] of entriesByNumber) {
    const existing = studentsByNumber.get(normalizedNumber);
    if (existing?.number === number && existing.name === name && existing.leftAt === null) continue;
    transaction.putRecord('student', {
      id: getStudentId(courseId, number),
      courseId,
      number,
      name,
      addedAt: existing?.addedAt ?? now,
      leftAt: null,
      rosterGaps: existing && listRosterGaps(existing, now),
    });
  }
  for (const [normalizedNumber, student] of studentsByNumber) {
    if (student.leftAt === null && !entriesByNumber.has(normalizedNumber)) {
      transaction.putRecord('student', { ...student, leftAt: now });
    }
  }
}

export function addStudent(
  workspace: Workspace,
  courseId: string,
  entry: RosterEntry,
): Promise<void> {
  return workspace.runTransaction(async transaction => {
    const roster = await loadRoster(workspace, courseId);
    await replaceRoster(workspace, transaction, courseId, [...roster, entry]);
  });
}

export function importRoster(
  workspace: Workspace,
  courseId: string,
  entries: readonly RosterEntry[],
): Promise<void> {
  return workspace.runTransaction(transaction =>
    replaceRoster(workspace, transaction, courseId, entries),
  );
}

/** Takes the student off the roster. Their results and attendance are kept. */
export function removeStudent(workspace: Workspace, student: Student): Promise<void> {
  return workspace.runTransaction(transaction =>
    transaction.putRecord('student', { ...student, leftAt: workspace.clock.now() }),
  );
}
