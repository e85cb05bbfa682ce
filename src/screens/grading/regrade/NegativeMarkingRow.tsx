import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { ListRow } from '../../../components/ListRow';
import type { GradedExam } from '../../../domain/grading/gradeExam';
import { useLocale } from '../../../hooks/useLocale';
import { RegradeDialog } from './RegradeDialog';

const PENALTY_DIVISORS = [null, 4, 3, 2, 1];

export function NegativeMarkingRow({ gradedExam }: { gradedExam: GradedExam }) {
  const { t } = useLocale();
  const savedDivisor = gradedExam.policy?.penaltyDivisor ?? null;
  const [draft, setDraft] = useState<{ penaltyDivisor: number | null } | null>(null);
  const title = t('grading.penalty.title');
  const describeDivisor = (count: number | null) =>
    count === null ? t('grading.penalty.off') : t('grading.penalty.rate', { count });

  return (
    <>
      <ListRow
        icon={CircleMinus}
        title={title}
        subtitle={describeDivisor(savedDivisor)}
        onPress={() => setDraft({ penaltyDivisor: savedDivisor })}
      />
      {draft && (
        <RegradeDialog
          title={title}
          gradedExam={gradedExam}
          request={draft.penaltyDivisor === savedDivisor ? null : { kind: 'setPenalty', ...draft }}
          onClose={() => setDraft(null)}
        >
          <AppText variant="small" color="muted">
            {t('grading.penalty.hint')}
          </AppText>
          <View role="radiogroup" aria-label={title}>
            {PENALTY_DIVISORS.map(penaltyDivisor => (
              <ChoiceRow
                key={String(penaltyDivisor)}
                kind="radio"
                label={describeDivisor(penaltyDivisor)}
                isChecked={penaltyDivisor === draft.penaltyDivisor}
                onPress={() => setDraft({ penaltyDivisor })}
              />
            ))}
          </View>
        </RegradeDialog>
      )}
    </>
  );
}
