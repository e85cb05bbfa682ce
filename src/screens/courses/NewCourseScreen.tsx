import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { DetailPage } from '../../components/DetailPage';
import { Dock } from '../../components/Dock';
import { PageScroll } from '../../components/PageScroll';
import {
  createCourseFormSchema,
  DEFAULT_WEEK_COUNT,
  suggestTerm,
} from '../../domain/course/courseForm';
import { useCreateCourse } from '../../hooks/queries/courses';
import { useLocale } from '../../hooks/useLocale';
import { usePreference } from '../../hooks/usePreference';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/params';
import { CourseFields } from './CourseFields';

export function NewCourseScreen({ navigation }: ScreenProps<'NewCourse'>) {
  const { t } = useLocale();
  const createCourse = useCreateCourse();
  const [, selectCourse] = usePreference('selectedCourseId');
  const { season, year } = suggestTerm(Date.now());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createCourseFormSchema()),
    defaultValues: {
      code: '',
      name: '',
      term: t(`courses.form.terms.${season}`, { year }),
      weekCount: DEFAULT_WEEK_COUNT,
    },
  });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  function handleCreated(courseId: string) {
    selectCourse(courseId);
    allowLeaving();
    navigation.goBack();
  }
  const submitForm = handleSubmit(values =>
    createCourse.mutate({ values, roster: [] }, { onSuccess: handleCreated }),
  );

  return (
    <DetailPage title={t('courses.newCourse')}>
      <PageScroll>
        <CourseFields control={control} />
      </PageScroll>
      <Dock>
        <Button
          variant="gold"
          className="grow"
          label={t('courses.form.create')}
          isLoading={createCourse.isPending}
          onPress={submitForm}
        />
      </Dock>
    </DetailPage>
  );
}
