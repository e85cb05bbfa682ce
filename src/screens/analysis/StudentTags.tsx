import { View } from 'react-native';
import { Tag } from '../../components/Tag';
import type { StudentProgress } from '../../domain/analysis/studentProgress';
import { useLocale } from '../../hooks/useLocale';

interface StudentTagsProps {
  progress: StudentProgress;
  hasRoster: boolean;
}

/** Why a student is falling behind, and whether they are missing from the roster. */
export function StudentTags({ progress: { concerns, isOnRoster }, hasRoster }: StudentTagsProps) {
  const { t } = useLocale();
  const isUnlisted = hasRoster && !isOnRoster;
  if (concerns.length === 0 && !isUnlisted) return null;
  return (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      {isUnlisted && <Tag label={t('grading.notOnRoster')} />}
      {concerns.map(concern => (
        <Tag key={concern} tone="caution" label={t(`analysis.concerns.${concern}`)} />
      ))}
    </View>
  );
}
