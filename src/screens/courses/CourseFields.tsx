import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import { FieldError } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { ListRow } from '../../components/ListRow';
import { Stepper } from '../../components/Stepper';
import { type CourseFormValues, MAX_WEEK_COUNT } from '../../domain/course/courseForm';
import { useLocale } from '../../hooks/useLocale';
import { translateKey } from '../../i18n/translateKey';

export function CourseFields({ control }: { control: Control<CourseFormValues> }) {
  const { t } = useLocale();
  const weekCount = useController({ control, name: 'weekCount' });
  const weekCountErrorKey = weekCount.fieldState.error?.message;
  return (
    <>
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="code"
          className="flex-1"
          label={t('courses.form.code')}
          placeholder={t('courses.form.codeExample')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="term"
          className="flex-1"
          label={t('courses.form.term')}
        />
      </View>
      <FormTextField
        control={control}
        name="name"
        label={t('courses.form.name')}
        placeholder={t('courses.form.nameExample')}
        autoCapitalize="words"
      />
      <ListRow
        title={t('courses.form.weeks')}
        trailing={
          <Stepper
            label={t('courses.form.weeks')}
            value={weekCount.field.value}
            min={1}
            max={MAX_WEEK_COUNT}
            onChange={weekCount.field.onChange}
          />
        }
      />
      <FieldError message={weekCountErrorKey && translateKey(t, weekCountErrorKey)} />
    </>
  );
}
