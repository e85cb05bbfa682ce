import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { DetailPage } from '../../components/DetailPage';
import { Dock } from '../../components/Dock';
import { PageScroll } from '../../components/PageScroll';
import { QueryView } from '../../components/QueryView';
import { createCourseFormSchema } from '../../domain/course/courseForm';
import type { Course } from '../../domain/course/records';
import { useCourseToEdit, useUpdateCourse } from '../../hooks/queries/courses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/params';
import { CourseFields } from './CourseFields';

function EditCourseForm({ course, lastUsedWeek }: { course: Course; lastUsedWeek: number }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const updateCourse = useUpdateCourse();
  const { code, name, term, weekCount } = course;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createCourseFormSchema(lastUsedWeek)),
    defaultValues: { code, name, term, weekCount },
  });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  function handleSaved() {
    allowLeaving();
    navigation.goBack();
  }
  const submitForm = handleSubmit(values =>
    updateCourse.mutate({ ...course, ...values }, { onSuccess: handleSaved }),
  );

  return (
    <>
      <PageScroll>
        <CourseFields control={control} />
      </PageScroll>
      <Dock title={code} subtitle={term}>
        <Button
          variant="gold"
          label={t('common.save')}
          isLoading={updateCourse.isPending}
          onPress={submitForm}
        />
      </Dock>
    </>
  );
}

export function EditCourseScreen({ route }: ScreenProps<'EditCourse'>) {
  const { t } = useLocale();
  return (
    <DetailPage title={t('courses.edit')}>
      <QueryView query={useCourseToEdit(route.params.courseId)}>
        {data => <EditCourseForm {...data} />}
      </QueryView>
    </DetailPage>
  );
}
