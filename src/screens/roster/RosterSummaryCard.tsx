import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { RosterEntry } from '../../domain/course/roster';
import { useLocale } from '../../hooks/useLocale';

const SHOWN_ENTRY_COUNT = 5;

/** The size and first students of a class list, so that the user can check how it was read. */
export function RosterSummaryCard({ entries }: { entries: readonly RosterEntry[] }) {
  const { t } = useLocale();
  const hiddenCount = entries.length - SHOWN_ENTRY_COUNT;
  return (
    <Card className="gap-2">
      <AppText variant="label" role="status">
        {t('roster.source.found', { count: entries.length })}
      </AppText>
      {entries.slice(0, SHOWN_ENTRY_COUNT).map(({ number, name }) => (
        <View key={number} className="flex-row gap-3">
          <AppText variant="small" color="muted" className="min-w-[88px]">
            {number}
          </AppText>
          <AppText variant="smallStrong" className="flex-1">
            {name}
          </AppText>
        </View>
      ))}
      {hiddenCount > 0 && (
        <AppText variant="small" color="muted">
          {t('roster.source.more', { total: hiddenCount })}
        </AppText>
      )}
    </Card>
  );
}
