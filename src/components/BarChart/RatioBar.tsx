import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { type ColorName, usePalette } from '../../theme';

const MARKER_OVERHANG = 3;

export interface RatioBarProps {
  /** From 0 to 1. */
  ratio: number;
  color?: ColorName;
  /** Draws a tick, for a target or the class's figure. From 0 to 1. */
  markerRatio?: number;
  thickness?: number;
}

function toPercentLength(ratio: number): string {
  return `${100 * Math.min(1, Math.max(0, ratio))}%`;
}

/** A decorative bar as wide as its parent. The text beside it must state the figure. */
export function RatioBar({ ratio, color = 'action', markerRatio, thickness = 10 }: RatioBarProps) {
  const palette = usePalette();
  const height = thickness + 2 * MARKER_OVERHANG;
  const barProps = { y: MARKER_OVERHANG, height: thickness, rx: thickness / 2 };
  const markerX = toPercentLength(markerRatio ?? 0);
  const markerProps = { x1: markerX, x2: markerX, y1: 0, y2: height };
  return (
    <View aria-hidden>
      <Svg width="100%" height={height}>
        <Rect {...barProps} width="100%" fill={palette.divider} />
        {ratio > 0 && <Rect {...barProps} width={toPercentLength(ratio)} fill={palette[color]} />}
        {markerRatio !== undefined && (
          <>
            <Line {...markerProps} stroke={palette.surface} strokeWidth={6} />
            <Line {...markerProps} stroke={palette.ink} strokeWidth={2} />
          </>
        )}
      </Svg>
    </View>
  );
}
