import type { CourseFormValues } from '../../domain/course/courseForm';
import { putQuestionCopies } from '../bank/copyQuestions';
import { loadQuestionBank } from '../bank/loadQuestionBank';
import { UserFacingError } from '../userFacingError';
import type { Workspace } from '../workspace/createWorkspace';

/** Creates a course with another's outcomes and bank, and returns its id. */
export function copyCourse(
  workspace: Workspace,
  { sourceCourseId, values }: { sourceCourseId: string; values: CourseFormValues },
): Promise<string> {
  return workspace.runTransaction(async transaction => {
    const source = await loadQuestionBank(workspace, sourceCourseId);
    if (!source) throw new UserFacingError('common.notFound.message');
    const targetCourse = { ...values, id: workspace.createId(), createdAt: workspace.clock.now() };
    transaction.putRecord('course', targetCourse);

    const outcomeIdMap = new Map<string, string>();
    for (const outcome of source.outcomes) {
      const id = workspace.createId();
      outcomeIdMap.set(outcome.id, id);
      transaction.putRecord('learningOutcome', { ...outcome, id, courseId: targetCourse.id });
    }
    const { questions } = source;
    await putQuestionCopies(workspace, transaction, { questions, targetCourse }, outcomeIdMap);
    return targetCourse.id;
  });
}
