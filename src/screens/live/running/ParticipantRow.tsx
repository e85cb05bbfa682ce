import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Tag } from '../../../components/Tag';
import type { ActivityMonitor } from '../../../contract/liveSchemas';
import type { Points } from '../../../domain/common/points';
import { useLocale } from '../../../hooks/useLocale';
import { formatScore } from '../../../i18n/formatNumbers';

export type Participant = ActivityMonitor['participants'][number];

interface ParticipantRowProps {
  participant: Participant;
  maxPoints: Points;
  onRelease(): void;
}

function ParticipantStatus({ participant, maxPoints }: Omit<ParticipantRowProps, 'onRelease'>) {
  const { t, language } = useLocale();
  const { submittedAt, points } = participant;
  if (submittedAt === null) return <Tag label={t('live.running.answering')} />;
  if (points === null) return <Tag tone="good" label={t('classroom.submitted')} />;
  return <AppText variant="heading">{formatScore({ points, maxPoints }, language)}</AppText>;
}

export function ParticipantRow({ onRelease, ...statusProps }: ParticipantRowProps) {
  const { t } = useLocale();
  const { name, number } = statusProps.participant;
  return (
    <View role="group" aria-label={name}>
      <ListRow
        variant="flat"
        title={name}
        subtitle={number}
        trailing={
          <View className="-mr-2 flex-row items-center gap-1">
            <ParticipantStatus {...statusProps} />
            <IconButton
              icon={UserRoundX}
              label={t('live.release.label', { number })}
              onPress={onRelease}
            />
          </View>
        }
      />
    </View>
  );
}
