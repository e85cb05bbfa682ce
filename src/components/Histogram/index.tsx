import { View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';
import type { HistogramBin } from '../../domain/analysis/descriptiveStatistics';
import { useLocale } from '../../hooks/useLocale';
import { fontFamilies, usePalette } from '../../theme';

const LABEL_HEIGHT = 20;
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_SHARE = 0.84;

interface HistogramProps {
  bins: readonly HistogramBin[];
  height?: number;
}

/** The number of students in each band of scores. The band that holds the mean is gold. */
export function Histogram({ bins, height = 132 }: HistogramProps) {
  const { t } = useLocale();
  const palette = usePalette();
  const maxCount = Math.max(1, ...bins.map(bin => bin.count));
  const baseline = height - LABEL_HEIGHT;
  const toWidthPercent = (binCount: number) => `${(100 * binCount) / bins.length}%`;
  const labelProps = {
    fill: palette.muted,
    fontFamily: fontFamilies.regular,
    fontSize: 12,
    textAnchor: 'middle',
  } as const;
  const bands = bins
    .filter(bin => bin.count > 0)
    .map(({ count, startPercent, endPercent }) =>
      t('results.histogram.band', { count, startPercent, endPercent }),
    );

  return (
    <View accessible role="img" aria-label={[t('results.histogram.label'), ...bands].join(' ')}>
      <Svg width="100%" height={height}>
        {bins.map(({ startPercent, count, containsMean }, index) => {
          const barHeight = Math.max(
            MIN_BAR_HEIGHT,
            ((baseline - LABEL_HEIGHT) * count) / maxCount,
          );
          const centerX = toWidthPercent(index + 0.5);
          const barColor = count > 0 ? palette.action : palette.divider;
          return (
            <G key={startPercent}>
              <Rect
                x={toWidthPercent(index + (1 - BAR_WIDTH_SHARE) / 2)}
                y={baseline - barHeight}
                width={toWidthPercent(BAR_WIDTH_SHARE)}
                height={barHeight}
                rx={Math.min(4, barHeight / 2)}
                fill={containsMean ? palette.gold : barColor}
              />
              {count > 0 && (
                <SvgText
                  {...labelProps}
                  x={centerX}
                  y={baseline - barHeight - 5}
                  fill={palette.ink}
                  fontFamily={fontFamilies.strong}
                >
                  {count}
                </SvgText>
              )}
              <SvgText {...labelProps} x={centerX} y={height - 4}>
                {String(startPercent)}
              </SvgText>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
