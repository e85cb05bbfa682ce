import { DetailPage } from '../../components/DetailPage';
import { QueryView } from '../../components/QueryView';
import { createBlankItem } from '../../domain/live/activityForm';
import { ACTIVITY_KINDS, type ActivityDefinition } from '../../domain/live/records';
import { useActivity } from '../../hooks/queries/live';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/params';
import type { DraftInput } from '../../services/live/activities';
import { ActivityMenu } from './ActivityMenu';
import { ActivityEditor } from './editor/ActivityEditor';
import { ResultsPage } from './results/ResultsPage';
import { RunningPage } from './running/RunningPage';

interface ActivityPagesProps {
  activityId: string;
  /** Edited for as long as no activity has `activityId`. */
  unsavedDraft?: DraftInput;
}

/** One route follows an activity from its editor, through running, to its results. */
function ActivityPages({ activityId, unsavedDraft }: ActivityPagesProps) {
  const { t } = useLocale();
  const query = useActivity(activityId);
  if (query.data === null && unsavedDraft) return <ActivityEditor draft={unsavedDraft} />;
  if (!query.data) {
    return (
      <DetailPage title={t('live.activity')}>
        <QueryView query={query}>{() => null}</QueryView>
      </DetailPage>
    );
  }

  const { course, activity, result, roster } = query.data;
  if (result) return <ResultsPage course={course} activity={activity} result={result} />;
  if (activity.state !== 'draft') return <RunningPage activity={activity} roster={roster} />;
  return (
    <ActivityEditor
      draft={{ id: activity.id, courseId: course.id, definition: activity }}
      actions={<ActivityMenu activity={activity} />}
    />
  );
}

export function ActivityScreen({ route }: ScreenProps<'Activity'>) {
  return <ActivityPages activityId={route.params.activityId} />;
}

export function NewActivityScreen({ route }: ScreenProps<'NewActivity'>) {
  const { language } = useLocale();
  const { activityId, courseId } = route.params;
  const kind = ACTIVITY_KINDS.find(candidate => candidate === route.params.kind) ?? 'quiz';
  const definition: ActivityDefinition = {
    kind,
    title: '',
    language,
    scoreVisibility: 'onResults',
    items: kind === 'quiz' ? [] : [createBlankItem(kind)],
  };
  return (
    <ActivityPages
      activityId={activityId}
      unsavedDraft={{ id: activityId, courseId, definition }}
    />
  );
}
