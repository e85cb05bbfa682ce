import { useMemo, useState } from 'react';
import { AppText } from '../../../components/AppText';
import { GroupedRow } from '../../../components/GroupedRow';
import { Histogram } from '../../../components/Histogram';
import { Notice } from '../../../components/Notice';
import { PageList } from '../../../components/PageList';
import { ResponsiveGrid } from '../../../components/ResponsiveGrid';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { ClassReport } from '../../../domain/analysis/classReport';
import type { StudentProgress } from '../../../domain/analysis/studentProgress';
import { createRosterSearch } from '../../../domain/course/roster';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLocale } from '../../../hooks/useLocale';
import { listClassFigures } from '../../../i18n/describeStudentProgress';
import { ChartCard } from '../ChartCard';
import { FigureTiles } from '../FigureList';
import { ClassExamList } from './ClassExamList';
import { ProgressRow } from './ProgressRow';

const STUDENT_FILTERS = ['allStudents', 'fallingBehind'] as const;

function toSearchEntry(progress: StudentProgress) {
  return { ...progress, number: progress.studentNumber, name: progress.student?.name ?? '' };
}

export function ClassReportList({ report }: { report: ClassReport }) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<(typeof STUDENT_FILTERS)[number]>('allStudents');
  const [searchText, setSearchText] = useState('');
  const showsEveryone = filter === 'allStudents';
  const candidates = showsEveryone ? report.students : report.fallingBehind;
  const searchStudents = useMemo(
    () => createRosterSearch(candidates.map(toSearchEntry)),
    [candidates],
  );
  const students = searchStudents(searchText);

  return (
    <PageList
      items={students}
      getKey={progress => progress.studentNumber}
      gap={0}
      header={
        <>
          <FigureTiles figures={listClassFigures(report, locale)} />
          <ResponsiveGrid>
            <ChartCard
              title={t('analysis.class.overallScores')}
              caption={t('analysis.class.method')}
            >
              <Histogram bins={report.histogram} />
            </ChartCard>
            <ClassExamList report={report} />
          </ResponsiveGrid>
          <SegmentedControl
            purpose="tabs"
            label={t('analysis.segments.students')}
            options={STUDENT_FILTERS.map(value => ({ value, label: t(`analysis.class.${value}`) }))}
            value={filter}
            onChange={value => setFilter(value)}
          />
          {!showsEveryone && (
            <AppText variant="small" color="muted">
              {t('analysis.class.fallingBehindRule')}
            </AppText>
          )}
          <SearchField
            label={t('results.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      }
      renderItem={(progress, index) => (
        <GroupedRow index={index} rowCount={students.length}>
          <ProgressRow
            progress={progress}
            hasRoster={report.hasRoster}
            onPress={() =>
              navigation.navigate('StudentReport', {
                courseId: report.course.id,
                studentNumber: progress.studentNumber,
              })
            }
          />
        </GroupedRow>
      )}
      emptyState={
        !showsEveryone && candidates.length === 0 ? (
          <Notice tone="good" message={t('analysis.class.nobodyBehind')} />
        ) : (
          <Notice
            tone="surface"
            message={t(searchText ? 'common.noMatches' : 'analysis.empty.title')}
          />
        )
      }
    />
  );
}
