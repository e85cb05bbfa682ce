import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ControlLabel } from '../../../components/ControlLabel';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { Stepper } from '../../../components/Stepper';
import { MAX_EXAM_WEIGHT, type WeightedExam } from '../../../domain/analysis/examWeights';
import { sumBy } from '../../../domain/common/collections';
import { useSaveExamWeights } from '../../../hooks/queries/analysis';
import { useLocale } from '../../../hooks/useLocale';
import { formatPercent } from '../../../i18n/formatNumbers';

interface ExamWeightsDialogProps {
  initialWeights: WeightedExam[];
  onClose(): void;
}

export function ExamWeightsDialog({ initialWeights, onClose }: ExamWeightsDialogProps) {
  const { t, language } = useLocale();
  const [editsByExamId, setEditsByExamId] = useState<Record<string, number>>({});
  const saveWeights = useSaveExamWeights();
  const weights = initialWeights.map(({ exam, weight }) => ({
    exam,
    weight: editsByExamId[exam.id] ?? weight,
  }));
  const totalWeight = sumBy(weights, ({ weight }) => weight);

  return (
    <Dialog
      title={t('analysis.weights.title')}
      onClose={onClose}
      hasUnsavedChanges={weights.some(
        ({ weight }, index) => weight !== initialWeights[index].weight,
      )}
      actions={
        <Button
          className="grow"
          label={t('common.save')}
          isDisabled={totalWeight === 0}
          isLoading={saveWeights.isPending}
          onPress={() => saveWeights.mutate(weights, { onSuccess: onClose })}
        />
      }
    >
      <AppText variant="small" color="muted">
        {t('analysis.weights.hint')}
      </AppText>
      {weights.map(({ exam, weight }) => (
        <View key={exam.id} className="flex-row items-center gap-3">
          <ControlLabel
            label={exam.name}
            description={t('analysis.weights.share', {
              share: formatPercent(weight / Math.max(1, totalWeight), language),
            })}
          />
          <Stepper
            label={t('analysis.weights.label', { name: exam.name })}
            value={weight}
            min={0}
            max={MAX_EXAM_WEIGHT}
            onChange={value => setEditsByExamId({ ...editsByExamId, [exam.id]: value })}
          />
        </View>
      ))}
      {totalWeight === 0 && <Notice tone="bad" message={t('analysis.weights.allZero')} />}
    </Dialog>
  );
}
