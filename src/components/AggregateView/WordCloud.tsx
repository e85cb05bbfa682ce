import { useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';
import type { WordCount } from '../../domain/live/aggregateAnswers';
import { layOutCloud, MAX_CLOUD_WORD_COUNT } from '../../domain/live/layOutCloud';
import { useLocale } from '../../hooks/useLocale';
import { type ColorName, fontFamilies, usePalette } from '../../theme';

const WORD_COLORS: ColorName[] = ['ink', 'caution', 'good', 'bad', 'muted'];
/** A cloud of few words is not enlarged beyond this height, in the layout's units. */
const MIN_VIEW_HEIGHT = 230;

interface WordCloudProps {
  /** Not empty, and most frequent first. */
  words: readonly WordCount[];
  height: number;
}

function CloudPicture({ words, width, height }: WordCloudProps & { width: number }) {
  const palette = usePalette();
  const cloud = useMemo(() => layOutCloud(words, width / height), [words, width, height]);
  const { bounds } = cloud;
  const viewHeight = Math.max(bounds.height, MIN_VIEW_HEIGHT);
  const top = bounds.top - (viewHeight - bounds.height) / 2;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${bounds.left} ${top} ${bounds.width} ${viewHeight}`}
    >
      {cloud.words.map(({ text, x, y, fontSize }, index) => (
        <SvgText
          key={text}
          x={x}
          y={y + 0.3 * fontSize}
          fontSize={fontSize}
          fontFamily={fontFamilies.heading}
          textAnchor="middle"
          fill={palette[WORD_COLORS[index % WORD_COLORS.length]]}
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  );
}

export function WordCloud({ words, height }: WordCloudProps) {
  const { t } = useLocale();
  const [width, setWidth] = useState(0);
  const entries = words.slice(0, MAX_CLOUD_WORD_COUNT).map(({ text, count }) => `${text} ${count}`);
  return (
    <View
      accessible
      role="img"
      aria-label={t('classroom.aggregate.cloudLabel', { entries: entries.join(', ') })}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <CloudPicture words={words} width={width} height={height} />}
    </View>
  );
}
