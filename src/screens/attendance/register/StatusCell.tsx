import clsx from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { RegisterStatus } from '../../../domain/attendance/markedSession';
import { ATTENDANCE_STATUSES } from '../../../domain/attendance/records';
import { useLocale } from '../../../hooks/useLocale';

/** The statuses differ in shape or fill as well as in hue. */
const STYLES = {
  present: { className: 'rounded border-good-tint bg-good-tint', textColor: 'good' },
  absent: { className: 'rounded border-bad bg-bad', textColor: 'surface' },
  excused: { className: 'rounded-full border-caution bg-caution-tint', textColor: 'caution' },
  notEnrolled: { className: 'rounded border-outline bg-surface', textColor: 'muted' },
} as const;

interface StatusCellProps {
  status: RegisterStatus;
  week?: number;
  isLarge?: boolean;
}

/** One session of one student. It shows its own week, so that the grid needs no header. */
export const StatusCell = memo(function StatusCellView({ status, week, isLarge }: StatusCellProps) {
  const { className, textColor } = STYLES[status];
  return (
    <View
      className={clsx(
        'items-center justify-center border',
        isLarge ? 'h-[23px] w-[23px]' : 'h-[19px] w-[19px]',
        className,
      )}
    >
      <AppText
        variant="custom"
        color={textColor}
        allowFontScaling={false}
        className={clsx('font-strong leading-[14px]', isLarge ? 'text-[12px]' : 'text-[11px]')}
      >
        {week}
      </AppText>
    </View>
  );
});

export function StatusLegend() {
  const { t } = useLocale();
  const statuses: RegisterStatus[] = [...ATTENDANCE_STATUSES, 'notEnrolled'];
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
      {statuses.map(status => (
        <View key={status} className="flex-row items-center gap-1">
          <StatusCell status={status} />
          <AppText variant="caption">{t(`attendance.status.${status}`)}</AppText>
        </View>
      ))}
      <AppText variant="caption" color="muted">
        {t('attendance.register.cellHint')}
      </AppText>
    </View>
  );
}
