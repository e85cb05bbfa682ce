import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { DetailPage } from '../../components/DetailPage';
import { Dock } from '../../components/Dock';
import { Notice } from '../../components/Notice';
import { PageScroll } from '../../components/PageScroll';
import { QueryView } from '../../components/QueryView';
import { DAY_MS } from '../../domain/common/time';
import { createCourseFormSchema, suggestTerm } from '../../domain/course/courseForm';
import type { Course } from '../../domain/course/records';
import { useCourseToEdit } from '../../hooks/queries/courses';
import { useCopyCourse } from '../../hooks/queries/exams';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import { usePreference } from '../../hooks/usePreference';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/params';
import { CourseFields } from '../courses/CourseFields';

const HALF_YEAR_MS = 184 * DAY_MS;

function CopyCourseForm({ course, lastUsedWeek }: { course: Course; lastUsedWeek: number }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { showSuccess } = useFeedback();
  const copyCourse = useCopyCourse();
  const [, selectCourse] = usePreference('selectedCourseId');
  const [currentTerm, nextTerm] = [Date.now(), Date.now() + HALF_YEAR_MS]
    .map(suggestTerm)
    .map(({ season, year }) => t(`courses.form.terms.${season}`, { year }));
  const { code, name, weekCount } = course;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createCourseFormSchema(lastUsedWeek)),
    defaultValues: {
      code,
      name,
      weekCount,
      term: course.term === currentTerm ? nextTerm : currentTerm,
    },
  });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  const submitForm = handleSubmit(values =>
    copyCourse.mutate(
      { sourceCourseId: course.id, values },
      {
        onSuccess(courseId) {
          selectCourse(courseId);
          showSuccess(t('exams.copyCourse.done', { code: values.code, term: values.term }));
          allowLeaving();
          navigation.popToTop();
        },
      },
    ),
  );

  return (
    <>
      <PageScroll>
        <Notice
          tone="surface"
          title={t('exams.copyCourse.source', { code, term: course.term })}
          message={t('exams.copyCourse.explanation')}
        />
        <CourseFields control={control} />
      </PageScroll>
      <Dock>
        <Button
          variant="gold"
          className="grow"
          label={t('exams.copyCourse.action')}
          isLoading={copyCourse.isPending}
          onPress={submitForm}
        />
      </Dock>
    </>
  );
}

export function CopyCourseScreen({ route }: ScreenProps<'CopyCourse'>) {
  const { t } = useLocale();
  return (
    <DetailPage title={t('courses.copy')}>
      <QueryView query={useCourseToEdit(route.params.courseId)}>
        {source => <CopyCourseForm {...source} />}
      </QueryView>
    </DetailPage>
  );
}
