import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { formatScore } from '../../i18n/formatNumbers';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Medal } from '../Medal';
import type { RankedEntry } from './RankedRow';

/** Heads the results when nobody has a full score. `entries` are in rank order and not empty. */
export function TopScoreCard({ entries }: { entries: readonly RankedEntry[] }) {
  const { t, language } = useLocale();
  const [{ name, points, maxPoints }] = entries;
  const tiedCount = entries.filter(entry => entry.points === points).length - 1;
  return (
    <Card variant="feature" className="flex-row items-center gap-4">
      <Medal name={name} diameter={80} />
      <View className="flex-1">
        <AppText variant="smallStrong" color="muted" headingLevel={2}>
          {t('results.topScore')}
        </AppText>
        <AppText variant="display">{formatScore({ points, maxPoints }, language)}</AppText>
        <AppText variant="bodyStrong">
          {tiedCount > 0 ? t('results.nameAndOthers', { name, count: tiedCount }) : name}
        </AppText>
      </View>
    </Card>
  );
}
