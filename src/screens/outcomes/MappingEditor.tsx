import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ControlLabel } from '../../components/ControlLabel';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { setOutcomeWeight } from '../../domain/outcomes/outcomeForm';
import {
  type LearningOutcome,
  OUTCOME_WEIGHTS,
  type OutcomeWeight,
  type ProgramOutcome,
} from '../../domain/outcomes/records';
import { useProgramOutcomes } from '../../hooks/queries/outcomes';
import { useLocale } from '../../hooks/useLocale';
import { ProgramOutcomeDialog } from './ProgramOutcomeDialog';

type Weights = LearningOutcome['programOutcomeWeights'];

/** Sets a learning outcome's weight for each program outcome, and edits the program outcomes. */
export function MappingEditor({
  weights,
  onChange,
}: {
  weights: Weights;
  onChange(weights: Weights): void;
}) {
  const { t } = useLocale();
  const outcomes = useProgramOutcomes().data ?? [];
  const [editing, setEditing] = useState<{ outcome?: ProgramOutcome } | null>(null);
  const weightOptions: { value: OutcomeWeight | 'none'; label: string }[] = [
    { value: 'none', label: t('common.none') },
    ...OUTCOME_WEIGHTS.map(weight => ({ value: weight, label: String(weight) })),
  ];

  return (
    <>
      <View className="mt-1 gap-0.5">
        <AppText variant="label" headingLevel={3}>
          {t('outcomes.mapping.title')}
        </AppText>
        <AppText variant="small" color="muted">
          {t('outcomes.mapping.hint')}
        </AppText>
      </View>
      {outcomes.map(outcome => (
        <View key={outcome.id} className="gap-2 rounded-xl bg-raised p-3">
          <View className="flex-row items-center gap-2">
            <ControlLabel label={outcome.code} description={outcome.text} />
            <IconButton
              icon={Pencil}
              label={t('outcomes.mapping.edit', { code: outcome.code })}
              onPress={() => setEditing({ outcome })}
            />
          </View>
          <SegmentedControl
            label={t('outcomes.mapping.weight', { code: outcome.code })}
            options={weightOptions}
            value={weights[outcome.id] ?? 'none'}
            onChange={weight =>
              onChange(setOutcomeWeight(weights, outcome.id, weight === 'none' ? null : weight))
            }
          />
        </View>
      ))}
      <Button
        variant="outline"
        size="compact"
        icon={Plus}
        label={t('outcomes.addProgram')}
        onPress={() => setEditing({})}
      />
      {editing && (
        <ProgramOutcomeDialog
          outcome={editing.outcome}
          outcomes={outcomes}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
