import { View, type ViewProps, type ViewStyle } from 'react-native';

/**
 * Recycled rows are out of order in a browser's document. `reading-order`, with `reading-flow` on
 * the parent of `.list-cell`, makes the Tab key and screen readers follow the order on screen.
 */
export function OrderedCell({ index, style, ...viewProps }: ViewProps & { index: number }) {
  const order = { readingOrder: String(index) } as ViewStyle;
  return <View {...viewProps} className="list-cell" style={[style, order]} />;
}
