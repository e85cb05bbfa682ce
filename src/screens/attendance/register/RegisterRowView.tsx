import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { AttendanceSession } from '../../../domain/attendance/records';
import type { RegisterRow } from '../../../domain/attendance/register';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useLocale } from '../../../hooks/useLocale';
import { describeRegisterRow } from '../../../i18n/describeAttendance';
import { formatRatio } from '../../../i18n/formatNumbers';
import { StatusCell } from './StatusCell';

interface RegisterRowViewProps {
  row: RegisterRow;
  sessions: readonly AttendanceSession[];
  onPress(): void;
}

export function RegisterRowView({ row, sessions, onPress }: RegisterRowViewProps) {
  const locale = useLocale();
  const isWide = useIsWideLayout();
  const { name, number, statuses, rate } = row;
  const cells = (
    <View className="flex-row flex-wrap gap-0.5">
      {sessions.map(({ id, week }, index) => (
        <StatusCell key={id} status={statuses[index]} week={week} isLarge={isWide} />
      ))}
    </View>
  );
  return (
    <Touchable
      aria-label={`${name}, ${number}: ${describeRegisterRow(row, locale)}`}
      className="gap-2 px-4 py-2.5"
      onPress={onPress}
    >
      <View className="flex-row items-center gap-3">
        <View className={isWide ? 'w-[220px]' : 'flex-1'}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="muted">
            {number}
          </AppText>
        </View>
        {isWide && <View className="flex-1">{cells}</View>}
        <View className="min-w-20 items-end">
          <View className="flex-row items-center gap-1">
            {rate.isUnderMinimum && <Icon icon={TriangleAlert} size={16} color="bad" />}
            <AppText variant="label" color={rate.isUnderMinimum ? 'bad' : 'ink'}>
              {formatRatio(rate.ratio, locale.language)}
            </AppText>
          </View>
          <AppText variant="caption" color="muted">
            {rate.presentCount} / {rate.sessionCount}
          </AppText>
        </View>
      </View>
      {!isWide && cells}
    </Touchable>
  );
}
