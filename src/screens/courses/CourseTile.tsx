import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { useOpenCourseTab } from '../../hooks/useOpenCourseTab';
import type { CourseSummary } from '../../services/courses/courses';

export function CourseTile({ summary }: { summary: CourseSummary }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const openCourseTab = useOpenCourseTab();
  const { course, studentCount, questionCount, examCount } = summary;
  const openCourse = () => navigation.navigate('Course', { courseId: course.id });
  const counts = [
    t('courses.studentCount', { count: studentCount }),
    t('courses.questionCount', { count: questionCount }),
    t('courses.examCount', { count: examCount }),
  ];

  return (
    <Card
      variant="feature"
      role="group"
      aria-label={course.code}
      className="grow justify-between gap-3"
    >
      <Touchable onPress={openCourse} className="gap-0.5">
        <View className="flex-row items-center justify-between gap-2">
          <AppText variant="title" className="shrink">
            {course.code}
          </AppText>
          <Tag tone="surface" label={t('courses.weekCount', { count: course.weekCount })} />
        </View>
        <AppText variant="bodyStrong">{course.name}</AppText>
        <AppText variant="small" color="muted">
          {counts.join(' · ')}
        </AppText>
      </Touchable>
      <View className="flex-row gap-3">
        <Button
          variant="gold"
          size="compact"
          className="flex-1"
          label={t('common.tabs.Bank')}
          onPress={() => openCourseTab('Bank', course.id)}
        />
        <Button size="compact" className="flex-1" label={t('courses.open')} onPress={openCourse} />
      </View>
    </Card>
  );
}
