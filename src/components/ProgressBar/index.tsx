import clsx from 'clsx';
import { View } from 'react-native';
import { type ColorName, usePalette } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  ratio: number;
  color?: ColorName;
  className?: string;
}

export function ProgressBar({ label, ratio, color = 'action', className }: ProgressBarProps) {
  const palette = usePalette();
  const percent = Math.round(Math.min(1, Math.max(0, ratio)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={clsx('h-2.5 overflow-hidden rounded-full bg-divider', className)}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: palette[color] }}
      />
    </View>
  );
}
