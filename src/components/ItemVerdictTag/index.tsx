import type { ItemAnalysis } from '../../domain/analysis/analyzeVersions';
import { useLocale } from '../../hooks/useLocale';
import { getItemVerdict } from '../../i18n/describeItemAnalysis';
import { Tag } from '../Tag';

export const VERDICT_TONES = {
  checkKey: 'bad',
  tooHard: 'caution',
  tooEasy: 'caution',
  lowDiscrimination: 'caution',
  unusedDistractor: 'neutral',
  good: 'good',
  fewAnswers: 'neutral',
  voided: 'neutral',
  creditedToAll: 'neutral',
} as const;

export function ItemVerdictTag({ item }: { item: ItemAnalysis }) {
  const { t } = useLocale();
  const verdict = getItemVerdict(item);
  return <Tag label={t(`analysis.verdicts.${verdict}`)} tone={VERDICT_TONES[verdict]} />;
}
