import { useController } from 'react-hook-form';
import { Field } from '../../../components/Field';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useLocale } from '../../../hooks/useLocale';
import { useEditor } from './editorContext';

interface KeyFieldProps {
  name: 'optionKey' | 'trueFalseKey';
  /** In the order of the option indexes. */
  labels: readonly string[];
}

export function KeyField({ name, labels }: KeyFieldProps) {
  const { t } = useLocale();
  const { form, describeIssue } = useEditor();
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={t('bank.editor.key')} error={describeIssue(fieldState.error)}>
      <SegmentedControl
        label={t('bank.editor.key')}
        options={labels.map((label, index) => ({ value: index, label }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
