import { distance } from 'fastest-levenshtein';
import { indexBy } from '../common/collections';
import type { Student } from '../course/records';
import { normalizeStudentNumber } from '../course/studentNumber';
import { getNormalizedNumber, type GradedExam, type GradedResult } from './gradeExam';
import type { ExamAbsence } from './records';

const MAX_SUGGESTION_DISTANCE = 2;
const MAX_SUGGESTION_COUNT = 4;

export interface MissingStudent {
  student: Student;
  /** Null until the instructor says why there is no result. */
  status: ExamAbsence['status'] | null;
}

export function listMissingStudents({ roster, results, absences }: GradedExam): MissingStudent[] {
  const gradedNumbers = new Set(results.map(getNormalizedNumber));
  const absencesByNumber = indexBy(absences, getNormalizedNumber);
  return roster.flatMap(student => {
    const number = normalizeStudentNumber(student.number);
    if (gradedNumbers.has(number)) return [];
    return [{ student, status: absencesByNumber.get(number)?.status ?? null }];
  });
}

/** Lists the hand-filled sheets whose number is one edit away from that of `student`. */
export function findNearbySheets(
  gradedResults: readonly GradedResult[],
  student: Student,
): GradedResult[] {
  const number = normalizeStudentNumber(student.number);
  return gradedResults
    .filter(
      ({ result }) =>
        result.isNumberUnconfirmed &&
        result.pages.some(page => page.isHandFilled) &&
        distance(getNormalizedNumber(result), number) === 1,
    )
    .sort((first, second) => second.doubts.length - first.doubts.length);
}

/**
 * Suggests whose sheet has `studentNumber`: the student with that number, then the nearest students
 * who have no result. When only a few have none, they are all suggested.
 */
export function suggestStudents(gradedExam: GradedExam, studentNumber: string): Student[] {
  const number = normalizeStudentNumber(studentNumber);
  const missingStudents = listMissingStudents(gradedExam);
  const maxDistance =
    missingStudents.length <= MAX_SUGGESTION_COUNT ? Infinity : MAX_SUGGESTION_DISTANCE;
  const nearestStudents = missingStudents
    .map(({ student }) => ({
      student,
      editDistance: distance(normalizeStudentNumber(student.number), number),
    }))
    .filter(({ editDistance }) => editDistance <= maxDistance)
    .sort((first, second) => first.editDistance - second.editDistance)
    .map(({ student }) => student);
  const exactMatches = gradedExam.roster.filter(
    student => normalizeStudentNumber(student.number) === number,
  );
  return [...exactMatches, ...nearestStudents.slice(0, MAX_SUGGESTION_COUNT)];
}
