import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PATH_UNITS_PER_EM, type TypesetFormula } from '../../domain/richText/typesetText';
import { ScrollingRow } from './ScrollingRow';
import { LINE_CENTER_EM, type TextAppearance } from './textMetrics';

/** Italic glyphs reach slightly past the formula's box. */
const PADDING_EM = 0.06;
/** A wider formula would be too small to read if it shrank to the width of a phone. */
const MAX_SHRINKABLE_WIDTH_EM = 26;

interface FormulaViewProps extends TextAppearance {
  formula: TypesetFormula;
}

/**
 * The box is symmetric about the middle of a line of text, so centring it in a row aligns the
 * baselines. Yoga and CSS disagree on `alignItems: 'baseline'` for a view that holds no text.
 */
export function FormulaView({ formula, fontSize, color }: FormulaViewProps) {
  const halfHeight =
    Math.max(formula.height - LINE_CENTER_EM, formula.depth + LINE_CENTER_EM) + PADDING_EM;
  const width = Math.max(formula.width, 0) + 2 * PADDING_EM;
  const viewBox = [-PADDING_EM, -LINE_CENTER_EM - halfHeight, width, 2 * halfHeight]
    .map(length => Math.round(length * PATH_UNITS_PER_EM))
    .join(' ');

  const drawing = (
    <View
      accessible
      role="img"
      aria-label={formula.label}
      aria-hidden={formula.label === ''}
      style={{ width: width * fontSize, height: 2 * halfHeight * fontSize, flexShrink: 1 }}
    >
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <Path d={formula.path} fill={color} />
      </Svg>
    </View>
  );
  if (width <= MAX_SHRINKABLE_WIDTH_EM) return drawing;
  return <ScrollingRow contentWidth={width * fontSize}>{drawing}</ScrollingRow>;
}
