import type { TFunction } from 'i18next';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { DateField } from '../../components/DateField';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { createRange } from '../../domain/common/collections';
import { DAY_MS, toIsoDate } from '../../domain/common/time';
import type { ExamDetails } from '../../domain/exam/examForm';
import { BOOKLET_LETTERS } from '../../domain/exam/records';
import { useLocale } from '../../hooks/useLocale';
import type { EditableExam } from '../../services/exams/loadEditableExam';
import type { CoursePool } from '../../services/exams/loadQuestionPool';

const BOOKLET_COUNT_OPTIONS = createRange(BOOKLET_LETTERS.length, 1).map(value => ({
  value,
  label: String(value),
}));

export interface ExamFormProps {
  pool: CoursePool;
  /** Omitted for a new exam. */
  existing?: EditableExam;
}

export function getInitialDetails(
  { pool, existing }: ExamFormProps,
  t: TFunction,
  defaultBookletCount: number,
): ExamDetails {
  return {
    name: existing?.exam.name ?? t('exams.form.defaultName', { number: pool.exams.length + 1 }),
    date: existing?.exam.date ?? toIsoDate(Date.now() + 7 * DAY_MS),
    bookletCount: existing?.exam.bookletCount ?? defaultBookletCount,
  };
}

/** The name, date and booklet count of the enclosing FormProvider's form. */
export function ExamDetailsFields() {
  const { t } = useLocale();
  const { control } = useFormContext<ExamDetails>();
  const date = useController({ control, name: 'date' });
  const bookletCount = useController({ control, name: 'bookletCount' }).field;
  return (
    <>
      <FormTextField control={control} name="name" label={t('exams.form.name')} selectTextOnFocus />
      <View className="flex-row flex-wrap gap-x-2 gap-y-3">
        <DateField
          className="grow"
          label={t('exams.form.date')}
          value={date.field.value}
          onChange={date.field.onChange}
          error={date.fieldState.error && t('common.validation.required')}
        />
        <Field label={t('exams.form.booklets')} className="min-w-[184px] grow">
          <SegmentedControl
            label={t('exams.form.booklets')}
            options={BOOKLET_COUNT_OPTIONS}
            value={bookletCount.value}
            onChange={bookletCount.onChange}
          />
        </Field>
      </View>
    </>
  );
}
