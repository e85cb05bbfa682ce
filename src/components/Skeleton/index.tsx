import { View } from 'react-native';
import { createRange } from '../../domain/common/collections';
import { useLocale } from '../../hooks/useLocale';
import { Card } from '../Card';

/** Cards with grey bars for text, shown while the real cards load. */
export function Skeleton({ cardCount = 3, cardHeight = 76 }) {
  const { t } = useLocale();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {createRange(cardCount).map(index => (
        <Card key={index} className="gap-3" style={{ height: cardHeight }}>
          <View className="h-4 w-2/5 rounded-full bg-divider" />
          <View className="h-3 w-4/5 rounded-full bg-raised" />
        </Card>
      ))}
    </View>
  );
}
