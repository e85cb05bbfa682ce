import { useController } from 'react-hook-form';
import { FormTextField } from '../../../components/FormTextField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useLocale } from '../../../hooks/useLocale';
import { listTypeOptions } from '../selectOptions';
import { useEditor } from './editorContext';
import { KeepOrderField } from './KeepOrderField';
import { KeyField } from './KeyField';
import { MarkupField } from './MarkupField';
import { OptionFields } from './OptionFields';
import { PictureFields } from './PictureFields';

interface ContentFieldsProps {
  focusesStem: boolean;
  /** For a question whose options are never shuffled. */
  hidesKeepOrder?: boolean;
}

export function ContentFields({ focusesStem, hidesKeepOrder }: ContentFieldsProps) {
  const { t } = useLocale();
  const { form, handleSaveShortcut } = useEditor();
  const { field: type } = useController({ control: form.control, name: 'type' });
  return (
    <>
      <SegmentedControl
        label={t('questions.fields.type')}
        options={listTypeOptions(t)}
        value={type.value}
        onChange={value => {
          form.clearErrors();
          type.onChange(value);
        }}
      />
      <MarkupField
        name="stem"
        label={t('bank.editor.stem')}
        hint={t('bank.editor.stemHint')}
        minLineCount={3}
        autoFocus={focusesStem}
      />
      {type.value === 'mc' && <OptionFields />}
      {type.value === 'mc' && !hidesKeepOrder && <KeepOrderField />}
      {type.value === 'tf' && (
        <KeyField name="trueFalseKey" labels={[t('common.true'), t('common.false')]} />
      )}
      {type.value === 'short' && (
        <FormTextField
          control={form.control}
          name="acceptedAnswers"
          label={t('bank.editor.acceptedAnswers')}
          hint={t('bank.editor.acceptedAnswersHint')}
          multiline
          font="question"
          autoCapitalize="none"
          onKeyPress={handleSaveShortcut}
        />
      )}
      <PictureFields />
    </>
  );
}
