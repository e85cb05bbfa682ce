import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RichText } from '../../components/RichText';
import type { ActivityItem } from '../../domain/live/records';
import { useLocale } from '../../hooks/useLocale';
import { describeKey } from '../../i18n/describeActivity';
import { listOptionMarkups } from '../../i18n/listOptionMarkups';

const TONES = {
  good: { icon: Check, className: 'bg-good-tint' },
  bad: { icon: X, className: 'bg-bad-tint' },
};

interface AnswerLineProps {
  item: ActivityItem;
  /** An option index or a short answer. */
  value: number | string;
  label: string;
  tone: keyof typeof TONES;
}

export function AnswerLine({ item, value, label, tone }: AnswerLineProps) {
  const { t } = useLocale();
  const { icon, className } = TONES[tone];
  return (
    <View className={`flex-row items-center gap-2.5 rounded-lg px-3 py-2 ${className}`}>
      <Icon icon={icon} size={18} color={tone} />
      <View className="flex-1">
        <AppText variant="captionStrong" color={tone}>
          {label}
        </AppText>
        {typeof value === 'number' ? (
          <RichText markup={listOptionMarkups(item, t)[value]} />
        ) : (
          <AppText variant="question">{value}</AppText>
        )}
      </View>
    </View>
  );
}

export function KeyLine({ item }: { item: ActivityItem }) {
  const { t } = useLocale();
  const value = item.correctOptionIndex ?? describeKey(item, t);
  return <AnswerLine item={item} value={value} tone="good" label={t('live.results.key')} />;
}
