import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { MenuButton } from '../../components/ActionMenu';
import type { Course } from '../../domain/course/records';
import { useDeleteCourse } from '../../hooks/queries/courses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';

export function CourseMenu({ course }: { course: Course }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useFeedback();
  const deleteCourse = useDeleteCourse();
  const { id: courseId, code } = course;

  async function confirmDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('courses.delete.title', { code }),
      message: t('courses.delete.message'),
      confirmLabel: t('courses.delete.action'),
      requiredText: code,
      isDestructive: true,
    });
    if (isConfirmed) deleteCourse.mutate(courseId, { onSuccess: () => navigation.popToTop() });
  }

  return (
    <MenuButton
      actions={[
        {
          icon: Pencil,
          label: t('courses.edit'),
          onPress: () => navigation.navigate('EditCourse', { courseId }),
        },
        {
          icon: Copy,
          label: t('courses.copy'),
          onPress: () => navigation.navigate('CopyCourse', { courseId }),
        },
        {
          icon: Trash,
          label: t('courses.delete.action'),
          isDestructive: true,
          onPress: confirmDelete,
        },
      ]}
    />
  );
}
