import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { DetailPage } from '../../components/DetailPage';
import { Dock } from '../../components/Dock';
import { PageScroll } from '../../components/PageScroll';
import { SectionHeading } from '../../components/SectionHeading';
import { AppText } from '../../components/AppText';
import {
  createCourseFormSchema,
  DEFAULT_WEEK_COUNT,
  suggestTerm,
} from '../../domain/course/courseForm';
import { createRosterRowsSchema } from '../../domain/course/roster';
import { useCreateCourse } from '../../hooks/queries/courses';
import { useLocale } from '../../hooks/useLocale';
import { usePreference } from '../../hooks/usePreference';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/params';
import { ManualRosterRows } from '../roster/ManualRosterRows';
import { RosterSourceFields } from '../roster/RosterSourceFields';
import { RosterSummaryCard } from '../roster/RosterSummaryCard';
import { useRosterDraft } from '../roster/useRosterDraft';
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
  const rosterDraft = useRosterDraft();
  const rosterForm = useForm({
    resolver: zodResolver(createRosterRowsSchema(rosterDraft.reading?.entries ?? [])),
    defaultValues: { rows: [] },
  });
  const hasRosterInput = rosterForm.formState.isDirty || !rosterDraft.isEmpty;
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty || hasRosterInput);

  function handleCreated(courseId: string) {
    selectCourse(courseId);
    allowLeaving();
    navigation.goBack();
  }
  const submitForm = handleSubmit(values =>
    rosterForm.handleSubmit(roster =>
      createCourse.mutate({ values, roster }, { onSuccess: handleCreated }),
    )(),
  );

  return (
    <DetailPage title={t('courses.newCourse')}>
      <PageScroll>
        <CourseFields control={control} />
        <SectionHeading
          title={t('roster.title')}
          trailing={
            <AppText variant="small" color="muted">
              {t('roster.optional')}
            </AppText>
          }
        />
        <RosterSourceFields draft={rosterDraft} />
        {rosterDraft.reading && <RosterSummaryCard entries={rosterDraft.reading.entries} />}
        <ManualRosterRows control={rosterForm.control} />
      </PageScroll>
      <Dock>
        <Button
          variant="gold"
          className="grow"
          label={t('courses.form.create')}
          isDisabled={rosterDraft.failure !== null}
          isLoading={createCourse.isPending}
          onPress={submitForm}
        />
      </Dock>
    </DetailPage>
  );
}
