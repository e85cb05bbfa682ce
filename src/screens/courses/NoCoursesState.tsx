import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAssertCourseCapacity } from '../../hooks/queries/courses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';

/** Returns a function that opens the course form, or the upgrade prompt at the plan's limit. */
export function useOpenNewCourse(): () => void {
  const navigation = useAppNavigation();
  const assertCapacity = useAssertCourseCapacity();
  return () =>
    assertCapacity.mutate(undefined, { onSuccess: () => navigation.navigate('NewCourse') });
}

/** The empty state of every tab that needs a course. */
export function NoCoursesState({ message }: { message?: string }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const openNewCourse = useOpenNewCourse();
  return (
    <EmptyState
      icon={GraduationCap}
      title={t('courses.empty.title')}
      message={message ?? t('courses.empty.message')}
    >
      <Button label={t('courses.empty.create')} onPress={openNewCourse} />
      <Button
        variant="plain"
        size="compact"
        label={t('courses.empty.restore')}
        onPress={() => navigation.navigate('RestoreWorkspace')}
      />
    </EmptyState>
  );
}
