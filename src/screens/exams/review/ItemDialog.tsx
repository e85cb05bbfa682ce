import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { ControlLabel } from '../../../components/ControlLabel';
import { Dialog } from '../../../components/Dialog';
import { FormTextField } from '../../../components/FormTextField';
import { Stepper } from '../../../components/Stepper';
import { SwitchRow } from '../../../components/SwitchRow';
import { toggleItem } from '../../../domain/common/collections';
import { toDecimal } from '../../../domain/common/points';
import { itemFormSchema } from '../../../domain/exam/examForm';
import type { ExamItem } from '../../../domain/exam/records';
import { getMovableRange, replaceItem } from '../../../domain/exam/reviewItems';
import type { LearningOutcome } from '../../../domain/outcomes/records';
import { useLocale } from '../../../hooks/useLocale';
import { ItemPreview } from './ItemPreview';

const MARK_DIRTY = { shouldDirty: true };

interface ItemDialogProps {
  title: string;
  items: ExamItem[];
  index: number;
  outcomes: LearningOutcome[];
  onChange(items: ExamItem[]): void;
  onClose(): void;
}

export function ItemDialog({ title, items, index, outcomes, onChange, onClose }: ItemDialogProps) {
  const { t } = useLocale();
  const item = items[index];
  const isFromBank = item.questionId !== null;
  const { control, handleSubmit, formState, setValue, watch } = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: {
      points: String(toDecimal(item.points)),
      number: index + 1,
      keepOptionOrder: item.keepOptionOrder,
      topic: item.topic,
      outcomeIds: item.outcomeIds,
    },
  });
  const values = watch();
  const { firstIndex, lastIndex } = getMovableRange(items, index);
  const submitForm = handleSubmit(({ number, ...changes }) =>
    onChange(
      isFromBank
        ? replaceItem(items, { ...item, ...changes }, index, number - 1)
        : items.map(other => (other === item ? { ...item, ...changes } : other)),
    ),
  );

  const orderFields = (
    <>
      <View className="flex-row items-center gap-3">
        <ControlLabel label={t('exams.review.number')} />
        <Stepper
          label={t('exams.review.number')}
          value={values.number}
          min={firstIndex + 1}
          max={lastIndex + 1}
          onChange={number => setValue('number', number, MARK_DIRTY)}
        />
      </View>
      {item.type === 'mc' && (
        <SwitchRow
          label={t('exams.review.keepOrder')}
          value={values.keepOptionOrder}
          onChange={keepsOrder => setValue('keepOptionOrder', keepsOrder, MARK_DIRTY)}
        />
      )}
    </>
  );
  const tagFields = (
    <>
      <FormTextField control={control} name="topic" label={t('questions.fields.topic')} />
      {outcomes.map(({ id, code, text }) => (
        <ChoiceRow
          key={id}
          kind="checkbox"
          label={code}
          description={text}
          isChecked={values.outcomeIds.includes(id)}
          onPress={() => setValue('outcomeIds', toggleItem(values.outcomeIds, id), MARK_DIRTY)}
        />
      ))}
    </>
  );

  return (
    <Dialog
      title={title}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      actions={
        <>
          {isFromBank && items.length > 1 && (
            <Button
              variant="danger"
              label={t('common.remove')}
              onPress={() => onChange(items.filter(other => other !== item))}
            />
          )}
          <Button className="grow" label={t('common.done')} onPress={submitForm} />
        </>
      }
    >
      {isFromBank && <ItemPreview item={item} />}
      <FormTextField
        control={control}
        name="points"
        label={t('questions.fields.points')}
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={() => submitForm()}
      />
      {isFromBank ? orderFields : tagFields}
    </Dialog>
  );
}
