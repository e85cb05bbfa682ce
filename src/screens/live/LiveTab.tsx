import Radio from 'lucide-react-native/icons/radio';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CourseSelector } from '../../components/CourseSelector';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PageList } from '../../components/PageList';
import { PageScroll } from '../../components/PageScroll';
import { QueryView } from '../../components/QueryView';
import { SectionHeading } from '../../components/SectionHeading';
import { ShortcutTile } from '../../components/ShortcutTile';
import { TabPage } from '../../components/TabPage';
import { Tag } from '../../components/Tag';
import { ACTIVITY_KINDS } from '../../domain/live/records';
import { useSelectedCourse } from '../../hooks/queries/courses';
import { useActivityList } from '../../hooks/queries/live';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBaseServices } from '../../hooks/useBaseServices';
import { useLocale } from '../../hooks/useLocale';
import { describeSubmittedCount } from '../../i18n/describeSubmittedCount';
import { formatDay } from '../../i18n/formatDates';
import type { ActivitySummary } from '../../services/live/activities';
import { NoCoursesState } from '../courses/NoCoursesState';
import { ACTIVITY_ICONS } from './activityIcons';

function ActivityRow({ activity, result }: ActivitySummary) {
  const { t, language } = useLocale();
  const navigation = useAppNavigation();
  const detail = result
    ? formatDay(result.startedAt, language)
    : t('questions.count', { count: activity.items.length });
  return (
    <ListRow
      icon={ACTIVITY_ICONS[activity.kind]}
      title={activity.title}
      subtitle={[t(`live.kinds.${activity.kind}`), detail].join(' · ')}
      trailing={activity.state === 'running' && <Tag tone="gold" label={t('live.liveNow')} />}
      onPress={() => navigation.navigate('Activity', { activityId: activity.id })}
    >
      {result && (
        <AppText variant="small" color="muted">
          {describeSubmittedCount(result.responses.length, result.rosterCount, t)}
        </AppText>
      )}
    </ListRow>
  );
}

function NewActivityTiles({ courseId }: { courseId: string }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { createId } = useBaseServices();
  return (
    <>
      <SectionHeading title={t('live.newActivity')} />
      <View className="flex-row gap-2">
        {ACTIVITY_KINDS.map(kind => (
          <ShortcutTile
            key={kind}
            icon={ACTIVITY_ICONS[kind]}
            label={t(`live.kinds.${kind}`)}
            onPress={() =>
              navigation.navigate('NewActivity', { courseId, kind, activityId: createId() })
            }
          />
        ))}
      </View>
    </>
  );
}

function ActivityList({ courseId }: { courseId: string }) {
  const { t } = useLocale();
  return (
    <QueryView query={useActivityList(courseId)}>
      {summaries => (
        <PageList
          items={summaries}
          getKey={({ activity }) => activity.id}
          header={<NewActivityTiles courseId={courseId} />}
          renderItem={(summary, index) => (
            <View className="gap-3">
              {summary.activity.state !== summaries[index - 1]?.activity.state && (
                <SectionHeading title={t(`live.states.${summary.activity.state}`)} />
              )}
              <ActivityRow {...summary} />
            </View>
          )}
          emptyState={
            <EmptyState
              icon={Radio}
              title={t('live.empty.title')}
              message={t('live.empty.message')}
            />
          }
        />
      )}
    </QueryView>
  );
}

export function LiveTab() {
  const { t } = useLocale();
  const { coursesQuery, courses, course, selectCourse } = useSelectedCourse();
  return (
    <TabPage
      title={t('common.tabs.Live')}
      actions={<CourseSelector courses={courses} course={course} onSelect={selectCourse} />}
    >
      <QueryView query={coursesQuery}>
        {() =>
          course ? (
            <ActivityList courseId={course.id} />
          ) : (
            <PageScroll>
              <NoCoursesState message={t('live.empty.noCourses')} />
            </PageScroll>
          )
        }
      </QueryView>
    </TabPage>
  );
}
