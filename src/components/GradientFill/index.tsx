import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { type ColorName, usePalette } from '../../theme';

interface GradientFillProps {
  stops: { offset: number; color: ColorName; opacity?: number }[];
  direction: 'vertical' | 'diagonal';
}

/** Covers its parent with a gradient. */
export function GradientFill({ stops, direction }: GradientFillProps) {
  const palette = usePalette();
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={direction === 'diagonal' ? 1 : 0}
            y2={1}
          >
            {stops.map(({ offset, color, opacity = 1 }) => (
              <Stop key={offset} offset={offset} stopColor={palette[color]} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
