import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { FormTextField } from '../../../components/FormTextField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { createPointsFormSchema, POINTS_MODES } from '../../../domain/exam/examForm';
import { listItemSets, sumPoints } from '../../../domain/exam/items';
import type { ExamItem, GenerationContent } from '../../../domain/exam/records';
import { scalePoints, STANDARD_TOTAL_POINTS } from '../../../domain/exam/scalePoints';
import { useLocale } from '../../../hooks/useLocale';

interface PointsActionsProps {
  content: GenerationContent;
  onChange(items: ExamItem[]): void;
}

function PointsDialog({ content, onChange, onClose }: PointsActionsProps & { onClose(): void }) {
  const { t } = useLocale();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPointsFormSchema(listItemSets(content)[0].length)),
    defaultValues: { mode: 'each' as const, points: '' },
  });
  const modeField = useController({ control, name: 'mode' }).field;
  const submitForm = handleSubmit(({ mode, points }) => {
    onClose();
    onChange(
      mode === 'total'
        ? scalePoints(content, points)
        : content.items.map(item => ({ ...item, points })),
    );
  });
  return (
    <Dialog
      title={t('exams.review.setPoints')}
      onClose={onClose}
      actions={<Button className="grow" label={t('common.done')} onPress={submitForm} />}
    >
      <SegmentedControl
        label={t('exams.review.setPoints')}
        options={POINTS_MODES.map(value => ({
          value,
          label: t(`exams.review.pointsModes.${value}`),
        }))}
        value={modeField.value}
        onChange={modeField.onChange}
      />
      <FormTextField
        control={control}
        name="points"
        label={t(
          modeField.value === 'each' ? 'exams.review.pointsEach' : 'exams.review.pointsTotal',
        )}
        inputMode="decimal"
        onSubmitEditing={() => submitForm()}
      />
    </Dialog>
  );
}

export function PointsActions({ content, onChange }: PointsActionsProps) {
  const { t } = useLocale();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <View className="flex-row gap-3">
      <Button
        size="compact"
        className="flex-1"
        label={t('exams.review.scale')}
        isDisabled={listItemSets(content).every(
          items => sumPoints(items) === STANDARD_TOTAL_POINTS,
        )}
        onPress={() => onChange(scalePoints(content, STANDARD_TOTAL_POINTS))}
      />
      <Button
        size="compact"
        variant="outline"
        className="flex-1"
        label={t('exams.review.setPoints')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <PointsDialog
          content={content}
          onChange={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}
