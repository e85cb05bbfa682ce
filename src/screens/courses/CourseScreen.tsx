import ChartColumn from 'lucide-react-native/icons/chart-column';
import Library from 'lucide-react-native/icons/library';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DetailPage } from '../../components/DetailPage';
import { PageScroll } from '../../components/PageScroll';
import { QueryView } from '../../components/QueryView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ShortcutTile } from '../../components/ShortcutTile';
import { useCourseSummary } from '../../hooks/queries/courses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { useOpenCourseTab } from '../../hooks/useOpenCourseTab';
import type { ScreenProps } from '../../navigation/params';
import { COURSE_SEGMENTS } from '../../navigation/params/courses';
import type { CourseSummary } from '../../services/courses/courses';
import { EvidenceSegment } from '../accreditation/EvidenceSegment';
import { AttendanceSegment } from '../attendance/AttendanceSegment';
import { ExamsSegment } from '../exams/ExamsSegment';
import { OutcomesSegment } from '../outcomes/OutcomesSegment';
import { CourseMenu } from './CourseMenu';

const SEGMENT_COMPONENTS = {
  outcomes: OutcomesSegment,
  exams: ExamsSegment,
  attendance: AttendanceSegment,
  evidence: EvidenceSegment,
};

function CourseHeader({ summary }: { summary: CourseSummary }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const openCourseTab = useOpenCourseTab();
  const { course, studentCount, questionCount } = summary;
  const courseId = course.id;
  return (
    <>
      <View>
        <AppText variant="title">{course.name}</AppText>
        <AppText variant="small" color="muted">
          {course.term} · {t('courses.weekCount', { count: course.weekCount })}
        </AppText>
      </View>
      <View className="flex-row gap-3">
        <ShortcutTile
          icon={Users}
          label={t('courses.studentCount', { count: studentCount })}
          onPress={() => navigation.navigate('Roster', { courseId })}
        />
        <ShortcutTile
          icon={Library}
          label={t('courses.questionCount', { count: questionCount })}
          onPress={() => openCourseTab('Bank', courseId)}
        />
        <ShortcutTile
          icon={ChartColumn}
          label={t('courses.classReport')}
          onPress={() => navigation.navigate('ClassReport', { courseId })}
        />
      </View>
    </>
  );
}

export function CourseScreen({ route, navigation }: ScreenProps<'Course'>) {
  const { t } = useLocale();
  const summaryQuery = useCourseSummary(route.params.courseId);
  const course = summaryQuery.data?.course;
  const segment = COURSE_SEGMENTS.find(name => name === route.params.segment) ?? 'exams';
  const Segment = SEGMENT_COMPONENTS[segment];

  return (
    <DetailPage
      title={course?.code ?? t('courses.course')}
      actions={course && <CourseMenu course={course} />}
    >
      <QueryView query={summaryQuery}>
        {summary => (
          <PageScroll>
            <CourseHeader summary={summary} />
            <SegmentedControl
              purpose="tabs"
              label={t('courses.course')}
              options={COURSE_SEGMENTS.map(value => ({
                value,
                label: t(`courses.segments.${value}`),
              }))}
              value={segment}
              onChange={selected => navigation.setParams({ segment: selected })}
            />
            <Segment course={summary.course} />
          </PageScroll>
        )}
      </QueryView>
    </DetailPage>
  );
}
