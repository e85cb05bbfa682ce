import { useEffect, useEffectEvent, useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { SwitchRow } from '../../../components/SwitchRow';
import { hasPositionalOption } from '../../../domain/bank/optionOrder';
import { useLocale } from '../../../hooks/useLocale';
import { useEditor } from './editorContext';

/** Follows the wording of the options until the author overrules it. */
export function KeepOrderField() {
  const { t } = useLocale();
  const { control } = useEditor().form;
  const { field } = useController({ control, name: 'keepOptionOrder' });
  const options = useWatch({ control, name: 'options' });
  const isDetected = hasPositionalOption(options.map(option => option.text));
  const isSetByAuthor = useRef(field.value !== isDetected);

  const followDetection = useEffectEvent(() => {
    if (!isSetByAuthor.current && field.value !== isDetected) field.onChange(isDetected);
  });
  useEffect(() => followDetection(), [isDetected]);

  return (
    <SwitchRow
      label={t('bank.editor.keepOrder')}
      description={t(isDetected ? 'bank.editor.keepOrderDetected' : 'bank.editor.keepOrderHint')}
      value={field.value}
      onChange={value => {
        isSetByAuthor.current = value !== isDetected;
        field.onChange(value);
      }}
    />
  );
}
