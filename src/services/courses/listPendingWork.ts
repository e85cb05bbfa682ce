import type { Course } from '../../domain/course/records';
import type { Exam } from '../../domain/exam/records';
import { countPendingWork, type PendingWorkCounts } from '../../domain/grading/countPendingWork';
import { loadGradedExams } from '../grading/loadGradedExam';
import type { Workspace } from '../workspace/createWorkspace';
import { listCourses } from './courses';

export interface PendingWork extends PendingWorkCounts {
  course: Course;
  exam: Exam;
}

/** Lists the exams that have sheets to review or written answers to mark. */
export async function listPendingWork(workspace: Workspace): Promise<PendingWork[]> {
  const pendingWork: PendingWork[] = [];
  for (const course of await listCourses(workspace)) {
    for (const { exam, gradedResults } of await loadGradedExams(workspace, course.id)) {
      const counts = countPendingWork(gradedResults);
      if (counts.unreviewedSheetCount + counts.unmarkedAnswerCount > 0) {
        pendingWork.push({ course, exam, ...counts });
      }
    }
  }
  return pendingWork;
}
