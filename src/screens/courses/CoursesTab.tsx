import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { IconButton } from '../../components/IconButton';
import { PageScroll } from '../../components/PageScroll';
import { QueryView } from '../../components/QueryView';
import { ResponsiveGrid } from '../../components/ResponsiveGrid';
import { SectionHeading } from '../../components/SectionHeading';
import { Skeleton } from '../../components/Skeleton';
import { TabPage } from '../../components/TabPage';
import { groupBy } from '../../domain/common/collections';
import { useCourseSummaries } from '../../hooks/queries/courses';
import { useLocale } from '../../hooks/useLocale';
import type { CourseSummary } from '../../services/courses/courses';
import { SessionExpiredNotice } from '../auth/SessionExpiredNotice';
import { BackupReminder } from '../sync/BackupReminder';
import { CourseShortcuts } from './CourseShortcuts';
import { CourseTile } from './CourseTile';
import { NoCoursesState, useOpenNewCourse } from './NoCoursesState';
import { PendingWorkSection } from './PendingWorkSection';

function CourseOverview({ summaries }: { summaries: CourseSummary[] }) {
  const summariesByTerm = groupBy(summaries, summary => summary.course.term);
  return (
    <>
      <CourseShortcuts courses={summaries.map(summary => summary.course)} />
      {[...summariesByTerm].map(([term, termSummaries], termIndex) => (
        <Fragment key={term}>
          <SectionHeading title={term} />
          <ResponsiveGrid>
            {termSummaries.map(summary => (
              <CourseTile key={summary.course.id} summary={summary} />
            ))}
          </ResponsiveGrid>
          {termIndex === 0 && <PendingWorkSection />}
          {termIndex === 0 && <BackupReminder />}
        </Fragment>
      ))}
    </>
  );
}

export function CoursesTab() {
  const { t } = useLocale();
  const openNewCourse = useOpenNewCourse();
  return (
    <TabPage
      title={t('common.tabs.Courses')}
      actions={
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('courses.newCourse')}
          onPress={openNewCourse}
        />
      }
    >
      <QueryView query={useCourseSummaries()} skeleton={<Skeleton cardHeight={160} />}>
        {summaries => (
          <PageScroll>
            <SessionExpiredNotice />
            {summaries.length === 0 ? <NoCoursesState /> : <CourseOverview summaries={summaries} />}
          </PageScroll>
        )}
      </QueryView>
    </TabPage>
  );
}
