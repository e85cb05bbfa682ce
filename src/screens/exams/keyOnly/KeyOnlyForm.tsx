import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Dock } from '../../../components/Dock';
import { Field } from '../../../components/Field';
import { FormTextField } from '../../../components/FormTextField';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { PageScroll } from '../../../components/PageScroll';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Stepper } from '../../../components/Stepper';
import { createRange } from '../../../domain/common/collections';
import { MIN_OPTION_COUNT, OPTION_LETTERS } from '../../../domain/common/optionLetters';
import { examDetailsSchema } from '../../../domain/exam/examForm';
import { buildKeyOnlyContent } from '../../../domain/exam/keyOnly/buildKeyOnlyContent';
import { hasSameStructure } from '../../../domain/exam/keyOnly/compareKeys';
import {
  EMPTY_KEY_FIELDS,
  formatKeyFields,
  keyOnlyFormSchema,
  MAX_WRITTEN_COUNT,
} from '../../../domain/exam/keyOnly/keyOnlyForm';
import { parseKeyText } from '../../../domain/exam/keyOnly/parseKeyText';
import { buildAnswerKey } from '../../../domain/grading/answerKey';
import { useSaveKeyOnlyExam } from '../../../hooks/queries/exams';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { useLocale } from '../../../hooks/useLocale';
import { ExamDetailsFields, type ExamFormProps, getInitialDetails } from '../ExamDetailsFields';
import { useExamEditing } from '../useExamEditing';
import { BookletKeyFields } from './BookletKeyFields';

const OPTION_COUNT_OPTIONS = OPTION_LETTERS.map((letter, index) => ({
  value: index + 1,
  label: `${OPTION_LETTERS[0]}–${letter}`,
})).slice(MIN_OPTION_COUNT - 1);

export function KeyOnlyForm({ pool, existing }: ExamFormProps) {
  const { t } = useLocale();
  const { createId } = useAccountServices().workspace;
  const saveExam = useSaveKeyOnlyExam();
  const generation = existing?.generation;
  const form = useForm({
    resolver: zodResolver(keyOnlyFormSchema),
    defaultValues: {
      ...getInitialDetails({ pool, existing }, t, 1),
      ...(generation
        ? formatKeyFields(buildAnswerKey(generation, existing.corrections))
        : EMPTY_KEY_FIELDS),
    },
  });
  const { confirmOverwrite, confirmNewVersion, showSavedExam } = useExamEditing(
    existing,
    form.formState.isDirty,
  );
  const { bookletCount, optionCount, writtenCount, booklets } = form.watch();
  const firstKey = parseKeyText(booklets[0].key, optionCount);

  const submitForm = form.handleSubmit(async values => {
    const result = buildKeyOnlyContent(values, createId);
    if (!result.ok) {
      const message = t(`exams.keyOnly.errors.${result.cause}`, { ...result });
      const fieldName = `booklets.${result.bookletIndex}.${result.field}` as const;
      return form.setError(fieldName, { message }, { shouldFocus: true });
    }
    if (!(await confirmOverwrite())) return;
    const content = result.value;
    if (generation && !hasSameStructure(generation, content) && !(await confirmNewVersion()))
      return;
    const details = examDetailsSchema.parse(values);
    saveExam.mutate(
      { examId: existing?.exam.id, courseId: pool.course.id, details, content },
      { onSuccess: showSavedExam },
    );
  });

  return (
    <FormProvider {...form}>
      <PageScroll>
        <Notice
          tone="surface"
          message={t(
            existing?.isKeyInUse ? 'exams.keyOnly.printedNotice' : 'exams.keyOnly.explanation',
          )}
        />
        <ExamDetailsFields />
        <Field label={t('exams.keyOnly.options')}>
          <SegmentedControl
            label={t('exams.keyOnly.options')}
            options={OPTION_COUNT_OPTIONS}
            value={optionCount}
            onChange={count => form.setValue('optionCount', count, { shouldDirty: true })}
          />
        </Field>
        {createRange(bookletCount).map(index => (
          <BookletKeyFields key={index} bookletIndex={index} />
        ))}
        {!existing && (
          <FormTextField
            control={form.control}
            name="points"
            label={t('exams.review.pointsEach')}
            inputMode="decimal"
          />
        )}
        <ListRow
          title={t('exams.keyOnly.written')}
          subtitle={t('exams.keyOnly.writtenHint')}
          trailing={
            <Stepper
              label={t('exams.keyOnly.written')}
              value={writtenCount}
              min={0}
              max={MAX_WRITTEN_COUNT}
              onChange={count => form.setValue('writtenCount', count, { shouldDirty: true })}
            />
          }
        />
        {!existing && (writtenCount > 0 || form.formState.errors.writtenPoints) && (
          <FormTextField
            control={form.control}
            name="writtenPoints"
            label={t('exams.keyOnly.writtenPoints')}
            inputMode="decimal"
          />
        )}
      </PageScroll>
      <Dock
        title={t('questions.count', {
          count: (firstKey.ok ? firstKey.value.length : 0) + writtenCount,
        })}
        subtitle={t('exams.bookletCount', { count: bookletCount })}
      >
        <Button
          variant="gold"
          label={t('common.save')}
          isLoading={saveExam.isPending}
          onPress={submitForm}
        />
      </Dock>
    </FormProvider>
  );
}
