import clsx from 'clsx';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { TONES } from '../../../components/Tag';
import { Touchable } from '../../../components/Touchable';
import type { SessionEntry } from '../../../domain/attendance/sessionEntries';
import { useLocale } from '../../../hooks/useLocale';
import { formatClockTime } from '../../../i18n/formatDates';
import { STATUS_ICONS } from './statusIcons';

const STATUS_TONES = {
  present: TONES.good,
  absent: TONES.bad,
  excused: TONES.caution,
  notEnrolled: TONES.neutral,
};

interface EntryRowProps {
  entry: SessionEntry;
  showsNumber: boolean;
  onToggle(): void;
  onOpenMenu(): void;
}

export function EntryRow({ entry, showsNumber, onToggle, onOpenMenu }: EntryRowProps) {
  const { t, language } = useLocale();
  const { name, number, status, mark } = entry;
  const { className, textColor } = STATUS_TONES[status];
  const sourceText =
    mark &&
    (mark.source === 'qr' ? formatClockTime(mark.markedAt, language) : t('attendance.byHand'));
  return (
    <View role="group" aria-label={name}>
      <ListRow
        variant="flat"
        title={name}
        subtitle={[showsNumber && number, sourceText].filter(Boolean).join(' · ')}
        trailing={
          <View className="-mr-4 flex-row items-center">
            <Touchable
              aria-label={t(
                status === 'present' ? 'attendance.toggle.toAbsent' : 'attendance.toggle.toPresent',
                {
                  name,
                  status: t(`attendance.status.${status}`),
                },
              )}
              className={clsx('min-h-11 flex-row items-center gap-1 rounded-xl px-2.5', className)}
              onPress={onToggle}
            >
              <Icon icon={STATUS_ICONS[status]} size={16} color={textColor} />
              <AppText variant="smallStrong" color={textColor}>
                {t(`attendance.status.${status}`)}
              </AppText>
            </Touchable>
            <IconButton
              icon={EllipsisVertical}
              label={t('attendance.moreFor', { name })}
              onPress={onOpenMenu}
            />
          </View>
        }
      />
    </View>
  );
}
