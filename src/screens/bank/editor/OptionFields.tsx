import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { type MenuAction, MenuButton } from '../../../components/ActionMenu';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { getKeyAfterRemoval, getKeyAfterSwap } from '../../../domain/bank/optionOrder';
import {
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
  OPTION_LETTERS,
} from '../../../domain/common/optionLetters';
import { useLocale } from '../../../hooks/useLocale';
import { OptionLetter } from '../QuestionContentView';
import { useEditor } from './editorContext';
import { KeyField } from './KeyField';
import { MarkupField } from './MarkupField';

export function OptionFields() {
  const { t } = useLocale();
  const { form } = useEditor();
  const { fields, append, remove, swap } = useFieldArray({
    control: form.control,
    name: 'options',
  });
  const keyIndex = useWatch({ control: form.control, name: 'optionKey' });

  function setKey(index: number | null) {
    form.setValue('optionKey', index, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  }

  function swapOptions(index: number, otherIndex: number) {
    swap(index, otherIndex);
    setKey(getKeyAfterSwap(keyIndex, index, otherIndex));
  }

  function removeOption(index: number) {
    remove(index);
    setKey(getKeyAfterRemoval(keyIndex, index));
  }

  function addOption() {
    append({ text: '' });
    if (form.formState.isSubmitted) void form.trigger('optionKey');
  }

  function listActions(index: number): MenuAction[] {
    return [
      index > 0 && {
        icon: ArrowUp,
        label: t('bank.editor.moveUp'),
        onPress: () => swapOptions(index, index - 1),
      },
      index < fields.length - 1 && {
        icon: ArrowDown,
        label: t('bank.editor.moveDown'),
        onPress: () => swapOptions(index, index + 1),
      },
      fields.length > MIN_OPTION_COUNT && {
        icon: Trash,
        label: t('common.remove'),
        isDestructive: true,
        onPress: () => removeOption(index),
      },
    ].filter(action => action !== false);
  }

  return (
    <>
      <Field label={t('bank.editor.options')}>
        {fields.map(({ id }, index) => (
          <View key={id} className="flex-row items-start">
            <View className="mr-2 mt-[9px]">
              <OptionLetter index={index} isKey={index === keyIndex} />
            </View>
            <MarkupField
              name={`options.${index}.text`}
              label={t('bank.editor.option', { letter: OPTION_LETTERS[index] })}
              isLabelHidden
              className="flex-1"
              minLineCount={1}
              enterKeyHint="next"
              submitBehavior="submit"
              // react-native-web does not know `submitBehavior`.
              blurOnSubmit
              onSubmitEditing={() =>
                form.setFocus(index + 1 < fields.length ? `options.${index + 1}.text` : 'topic')
              }
              onMarkAsKey={() => setKey(index)}
            />
            <View className="-mr-3 mt-[3px]">
              <MenuButton
                icon={EllipsisVertical}
                label={t('bank.editor.optionActions', { letter: OPTION_LETTERS[index] })}
                actions={listActions(index)}
              />
            </View>
          </View>
        ))}
        {fields.length < MAX_OPTION_COUNT && (
          <Button
            variant="plain"
            size="compact"
            icon={Plus}
            className="-ml-2 self-start"
            label={t('bank.editor.addOption')}
            onPress={addOption}
          />
        )}
      </Field>
      <KeyField name="optionKey" labels={OPTION_LETTERS} />
    </>
  );
}
