import type { Course } from '../../domain/course/records';
import type { ActivityDefinition, LiveActivity, LiveResult } from '../../domain/live/records';
import { UserFacingError } from '../userFacingError';
import type { Workspace } from '../workspace/createWorkspace';

const STATE_ORDER: LiveActivity['state'][] = ['running', 'draft', 'ended'];

export interface ActivitySummary {
  activity: LiveActivity;
  /** Null until the activity has ended. */
  result: LiveResult | null;
}

export interface EndedActivity {
  course: Course;
  activity: LiveActivity;
  result: LiveResult;
}

export interface DraftInput {
  id: string;
  courseId: string;
  definition: ActivityDefinition;
}

/** Running activities, then drafts, then ended ones, each newest first. */
export async function listActivities(
  workspace: Workspace,
  courseId: string,
): Promise<ActivitySummary[]> {
  const activities = await workspace.listRecords('liveActivity', { courseId });
  const results = await workspace.listRecords('liveResult', { courseId });
  const getStateIndex = ({ activity }: ActivitySummary) => STATE_ORDER.indexOf(activity.state);
  const getTime = ({ activity, result }: ActivitySummary) =>
    result?.startedAt ?? activity.createdAt;
  return activities
    .map(activity => ({ activity, result: results.find(({ id }) => id === activity.id) ?? null }))
    .sort(
      (first, second) =>
        getStateIndex(first) - getStateIndex(second) || getTime(second) - getTime(first),
    );
}

export async function loadActivity(workspace: Workspace, activityId: string) {
  const activity = await workspace.getRecord('liveActivity', activityId);
  const course = activity && (await workspace.getRecord('course', activity.courseId));
  if (!activity || !course) return null;
  return { course, activity, result: await workspace.getRecord('liveResult', activityId) };
}

/** Creates or updates a draft. An activity that has started is locked. */
export function saveDraft(
  workspace: Workspace,
  { id, courseId, definition }: DraftInput,
): Promise<void> {
  return workspace.runTransaction(async transaction => {
    const existing = await workspace.getRecord('liveActivity', id);
    if (existing && existing.state !== 'draft') throw new UserFacingError('live.editor.locked');
    transaction.putRecord('liveActivity', {
      ...definition,
      id,
      courseId,
      state: 'draft',
      createdAt: existing?.createdAt ?? workspace.clock.now(),
      hiddenWords: [],
    });
  });
}

/** Returns the id of a new draft with the same questions. The original keeps its results. */
export async function copyToDraft(workspace: Workspace, activity: LiveActivity): Promise<string> {
  const id = workspace.createId();
  await saveDraft(workspace, { id, courseId: activity.courseId, definition: activity });
  return id;
}

/** The server's session is deleted by reconcileSessions, as soon as there is a connection. */
export function deleteActivity(workspace: Workspace, activityId: string): Promise<void> {
  return workspace.runTransaction(transaction => {
    transaction.deleteRecord('liveActivity', activityId);
    transaction.deleteRecord('liveResult', activityId);
  });
}
