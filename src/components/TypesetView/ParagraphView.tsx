import { Platform, StyleSheet, Text, type TextStyle, View } from 'react-native';
import { splitIntoWords } from '../../domain/richText/splitIntoWords';
import type { TypesetInline, TypesetSpan } from '../../domain/richText/typesetText';
import { fontFamilies, usePalette } from '../../theme';
import { FormulaView } from './FormulaView';
import { LINE_HEIGHT_EM, type TextAppearance } from './textMetrics';

const SCRIPT_SCALE = 0.72;
const SCRIPT_OFFSETS_EM = { sub: 0.3, sup: -0.28 };

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  centeredLines: { justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  word: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  span: { maxWidth: '100%', includeFontPadding: false },
});

function chooseSpanFont({ isBold, isItalic, isCode }: TypesetSpan): string {
  if (isCode) return fontFamilies.code;
  if (isBold) return fontFamilies[isItalic ? 'question-bold-italic' : 'question-bold'];
  return fontFamilies[isItalic ? 'question-italic' : 'question'];
}

function InlineView({ inline, fontSize, color }: TextAppearance & { inline: TypesetInline }) {
  const palette = usePalette();
  if (inline.kind === 'formula') {
    return <FormulaView formula={inline} fontSize={fontSize} color={color} />;
  }
  const style: TextStyle = {
    fontFamily: chooseSpanFont(inline),
    // Without this, iOS replaces an oblique face with the upright one of its family.
    fontStyle: inline.isItalic && Platform.OS === 'ios' ? 'italic' : undefined,
    fontSize: inline.script ? fontSize * SCRIPT_SCALE : fontSize,
    lineHeight: fontSize * LINE_HEIGHT_EM,
    top: inline.script && SCRIPT_OFFSETS_EM[inline.script] * fontSize,
    color: inline.formulaError === undefined ? color : palette.bad,
  };
  return (
    <Text allowFontScaling={false} style={[styles.span, style]}>
      {inline.text}
    </Text>
  );
}

interface ParagraphViewProps extends TextAppearance {
  inlines: readonly TypesetInline[];
  isCentered: boolean;
}

export function ParagraphView({ inlines, isCentered, ...appearance }: ParagraphViewProps) {
  if (inlines.length === 0) return <View style={{ height: appearance.fontSize / 2 }} />;
  const renderInline = (inline: TypesetInline, index: number) => (
    <InlineView key={index} inline={inline} {...appearance} />
  );

  if (inlines.every(inline => inline.kind === 'text' && !inline.script)) {
    return (
      <Text allowFontScaling={false} style={isCentered && styles.centeredText}>
        {inlines.map(renderInline)}
      </Text>
    );
  }
  // Native text cannot shift a nested span or view off the baseline, so words wrap as flex items.
  return (
    <View accessible style={[styles.lines, isCentered && styles.centeredLines]}>
      {splitIntoWords(inlines).map((word, index) =>
        word.length === 1 ? (
          renderInline(word[0], index)
        ) : (
          <View key={index} style={styles.word}>
            {word.map(renderInline)}
          </View>
        ),
      )}
    </View>
  );
}
