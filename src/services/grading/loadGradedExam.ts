import { type GradedExam, gradeExam } from '../../domain/grading/gradeExam';
import type { RecordKind } from '../../domain/workspace/recordKinds';
import type { RecordReader } from '../workspace/recordReader';

/** The kinds of record that `loadGradedExam` reads. */
export const GRADED_EXAM_KINDS: RecordKind[] = [
  'exam',
  'examGeneration',
  'keyCorrection',
  'gradingPolicy',
  'sheetResult',
  'examAbsence',
  'student',
];

export async function loadGradedExam(
  workspace: RecordReader,
  examId: string,
): Promise<GradedExam | null> {
  const exam = await workspace.getRecord('exam', examId);
  if (!exam) return null;
  const [generations, corrections, policy, results, absences, students] = await Promise.all([
    workspace.listRecords('examGeneration', { examId }),
    workspace.listRecords('keyCorrection', { examId }),
    workspace.getRecord('gradingPolicy', examId),
    workspace.listRecords('sheetResult', { examId }),
    workspace.listRecords('examAbsence', { examId }),
    workspace.listRecords('student', { courseId: exam.courseId }),
  ]);
  return gradeExam({ exam, generations, corrections, policy, results, absences, students });
}

/** Loads every exam of a course, in order of date. */
export async function loadGradedExams(
  workspace: RecordReader,
  courseId: string,
): Promise<GradedExam[]> {
  const exams = await workspace.listRecords('exam', { courseId });
  exams.sort(
    (first, second) => first.date.localeCompare(second.date) || first.createdAt - second.createdAt,
  );
  const gradedExams = await Promise.all(exams.map(exam => loadGradedExam(workspace, exam.id)));
  return gradedExams.filter(gradedExam => gradedExam !== null);
}
