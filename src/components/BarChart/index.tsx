import clsx from 'clsx';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { RatioBar, type RatioBarProps } from './RatioBar';

const SIZES = {
  regular: { gapClass: 'gap-3', textClass: 'text-[14px] leading-[20px]', thickness: 10 },
  projector: { gapClass: 'gap-6', textClass: 'text-[32px] leading-[40px]', thickness: 32 },
};

export interface BarChartRow extends Omit<RatioBarProps, 'thickness'> {
  key: string;
  label: string;
  /** The figure in words, as in "62%". */
  valueText: string;
  /** Small text under the bar. */
  caption?: string;
}

interface BarChartProps {
  rows: readonly BarChartRow[];
  size?: keyof typeof SIZES;
}

/** Horizontal bars, each under its label and figure. */
export function BarChart({ rows, size = 'regular' }: BarChartProps) {
  const { gapClass, textClass, thickness } = SIZES[size];
  return (
    <View role="list" className={gapClass}>
      {rows.map(({ key, label, valueText, caption, ...barProps }) => (
        <View key={key} accessible role="listitem" className="gap-0.5">
          <View className="flex-row items-end gap-3">
            <AppText variant="custom" className={clsx('flex-1 font-strong', textClass)}>
              {label}
            </AppText>
            <AppText variant="custom" className={clsx('font-heading', textClass)}>
              {valueText}
            </AppText>
          </View>
          <RatioBar {...barProps} thickness={thickness} />
          {caption ? (
            <AppText variant="caption" color="muted">
              {caption}
            </AppText>
          ) : null}
        </View>
      ))}
    </View>
  );
}
