import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Field } from '../../../components/Field';
import { FormTextField } from '../../../components/FormTextField';
import { SectionHeading } from '../../../components/SectionHeading';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TextField } from '../../../components/TextField';
import { useLocale } from '../../../hooks/useLocale';
import { listDifficultyOptions } from '../selectOptions';
import { OutcomesField, TopicField } from '../TagFields';
import { useEditor } from './editorContext';

export function DetailFields() {
  const { t } = useLocale();
  const { bank, form, describeIssue, handleSaveShortcut } = useEditor();
  const { control } = form;
  const topic = useController({ control, name: 'topic' });
  const week = useController({ control, name: 'week' });
  const { field: outcomeIds } = useController({ control, name: 'outcomeIds' });
  const { field: difficulty } = useController({ control, name: 'estimatedDifficulty' });

  return (
    <>
      <SectionHeading title={t('bank.editor.details')} />
      <TopicField
        ref={topic.field.ref}
        bank={bank}
        value={topic.field.value}
        error={describeIssue(topic.fieldState.error)}
        onChangeText={topic.field.onChange}
        onKeyPress={handleSaveShortcut}
      />
      <View className="flex-row gap-3">
        <TextField
          ref={week.field.ref}
          label={t('questions.fields.week')}
          className="flex-1"
          inputMode="numeric"
          selectTextOnFocus
          value={week.field.value}
          error={describeIssue(week.fieldState.error)}
          onChangeText={week.field.onChange}
          onKeyPress={handleSaveShortcut}
        />
        <FormTextField
          control={control}
          name="points"
          label={t('questions.fields.points')}
          className="flex-1"
          inputMode="decimal"
          selectTextOnFocus
          onKeyPress={handleSaveShortcut}
        />
      </View>
      <OutcomesField bank={bank} value={outcomeIds.value} onChange={outcomeIds.onChange} />
      <Field label={t('bank.editor.estimate')} hint={t('bank.editor.estimateHint')}>
        <SegmentedControl
          label={t('bank.editor.estimate')}
          options={listDifficultyOptions(t)}
          value={difficulty.value ?? 'untested'}
          onChange={level => difficulty.onChange(level === 'untested' ? null : level)}
        />
      </Field>
    </>
  );
}
