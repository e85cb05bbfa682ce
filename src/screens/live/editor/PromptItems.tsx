import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { MIN_OPTION_COUNT } from '../../../domain/common/optionLetters';
import {
  createBlankItem,
  toItemFormValues,
  type UnscoredKind,
} from '../../../domain/live/activityForm';
import { getChoiceLetter } from '../../../domain/live/getChoiceLetter';
import { MAX_CHOICE_COUNT, MAX_ITEM_COUNT } from '../../../domain/live/limits';
import { useLocale } from '../../../hooks/useLocale';
import type { ActivityControl } from './activityControl';
import { ItemCard } from './ItemCard';
import { useConfirmRemoval } from './useConfirmRemoval';

function OptionFields({ control, itemIndex }: { control: ActivityControl; itemIndex: number }) {
  const { t } = useLocale();
  const { fields, append, remove } = useFieldArray({ control, name: `items.${itemIndex}.options` });

  function renderOption({ id }: { id: string }, index: number) {
    const label = t('live.editor.option', { letter: getChoiceLetter(index) });
    const removeLabel = t('live.editor.remove', { label });
    return (
      <FormTextField
        key={id}
        control={control}
        name={`items.${itemIndex}.options.${index}.text`}
        label={label}
        isLabelHidden
        placeholder={label}
        font="question"
        trailing={
          fields.length > MIN_OPTION_COUNT && (
            <IconButton icon={X} label={removeLabel} onPress={() => remove(index)} />
          )
        }
      />
    );
  }

  return (
    <>
      {fields.map(renderOption)}
      {fields.length < MAX_CHOICE_COUNT && (
        <Button
          variant="plain"
          size="compact"
          icon={Plus}
          className="-my-1 self-start"
          label={t('live.editor.addOption')}
          onPress={() => append({ text: '' })}
        />
      )}
    </>
  );
}

/** The questions of a poll, a word cloud or a ranking, which are edited inline. */
export function PromptItems({ control, kind }: { control: ActivityControl; kind: UnscoredKind }) {
  const { t } = useLocale();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'items' });
  const confirmRemoval = useConfirmRemoval(remove);
  return (
    <>
      {fields.map(({ id }, index) => (
        <ItemCard
          key={id}
          index={index}
          itemCount={fields.length}
          onMove={move}
          onRemove={fields.length > 1 ? () => confirmRemoval(index) : undefined}
        >
          <FormTextField
            control={control}
            name={`items.${index}.stem`}
            label={t('live.editor.question')}
            isLabelHidden
            placeholder={t(`live.editor.questionExamples.${kind}`)}
            font="question"
            multiline
          />
          <AppText variant="small" color="muted">
            {t(`live.editor.answerHints.${kind}`)}
          </AppText>
          {kind !== 'cloud' && <OptionFields control={control} itemIndex={index} />}
        </ItemCard>
      ))}
      {fields.length < MAX_ITEM_COUNT && (
        <Button
          variant="outline"
          icon={Plus}
          label={t('live.editor.addQuestion')}
          onPress={() => append(toItemFormValues(createBlankItem(kind)))}
        />
      )}
    </>
  );
}
