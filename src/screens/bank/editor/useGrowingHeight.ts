import { useState } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import { sumBy } from '../../../domain/common/collections';

const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 26;
const AVERAGE_CHARACTER_WIDTH = 9.5;

/** Props for a multiline field. It grows by itself on a phone; a browser needs a line count. */
export function useGrowingHeight(text: string, minLineCount: number): TextInputProps {
  const [width, setWidth] = useState(Infinity);
  const style = { minHeight: minLineCount * LINE_HEIGHT + VERTICAL_PADDING };
  if (Platform.OS !== 'web') return { style };
  const countWrappedLines = (line: string) =>
    Math.ceil((line.length * AVERAGE_CHARACTER_WIDTH) / width) || 1;
  return {
    style,
    numberOfLines: sumBy(text.split('\n'), countWrappedLines),
    onLayout: event => setWidth(event.nativeEvent.layout.width || Infinity),
  };
}
