import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { CODE_WINDOW_MS } from '../../domain/attendance/timing';
import { SECOND_MS } from '../../domain/common/time';
import { useLocale } from '../../hooks/useLocale';
import { useWindowRemainingMs } from '../../hooks/useRotatingCode';
import { usePalette } from '../../theme';
import { AppText } from '../AppText';

const RING = { cx: 50, cy: 50, r: 44, strokeWidth: 11 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** Counts down to the next attendance code. */
export function CountdownRing({ clockOffsetMs, size }: { clockOffsetMs: number; size: number }) {
  const { t } = useLocale();
  const palette = usePalette();
  const remainingMs = useWindowRemainingMs(clockOffsetMs);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('student.attendance.codeChanges', { seconds: CODE_WINDOW_MS / SECOND_MS })}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle {...RING} fill={palette.surface} stroke={palette.divider} />
        <Circle
          {...RING}
          fill="none"
          stroke={palette.action}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * remainingMs) / CODE_WINDOW_MS, CIRCUMFERENCE]}
          transform="rotate(-90 50 50)"
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <AppText
          variant="custom"
          allowFontScaling={false}
          className="font-display"
          style={{ fontSize: 0.36 * size, lineHeight: 0.5 * size }}
        >
          {Math.ceil(remainingMs / SECOND_MS)}
        </AppText>
      </View>
    </View>
  );
}
