import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { TypesetBlock, TypesetText } from '../../domain/richText/typesetText';
import { useLocale } from '../../hooks/useLocale';
import { type ColorName, usePalette } from '../../theme';
import { FormulaView } from './FormulaView';
import { ParagraphView } from './ParagraphView';
import { PictureView } from './PictureView';

const DEFAULT_FONT_SIZE = 16;
const MAX_FONT_SCALE = 2;

export interface TypesetViewProps {
  text: TypesetText;
  /** An image URI by file id. */
  pictureUris?: Record<string, string>;
  fontSize?: number;
  color?: ColorName;
  isCentered?: boolean;
  className?: string;
}

/** Draws typeset text. It needs neither MathJax nor a workspace, so student pages can use it. */
export const TypesetView = memo(function TypesetView({
  text,
  pictureUris,
  fontSize = DEFAULT_FONT_SIZE,
  color = 'ink',
  isCentered = false,
  className,
}: TypesetViewProps) {
  const { t } = useLocale();
  const palette = usePalette();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const appearance = { fontSize: fontSize * fontScale, color: palette[color] };

  function renderBlock(block: TypesetBlock, index: number) {
    if (block.kind === 'paragraph') {
      return (
        <ParagraphView
          key={index}
          inlines={block.inlines}
          isCentered={isCentered}
          {...appearance}
        />
      );
    }
    if (block.kind === 'display') {
      return (
        <View key={index} className="my-1.5 flex-row justify-center">
          <FormulaView formula={block.formula} {...appearance} />
        </View>
      );
    }
    return (
      <View key={index} className={isCentered ? 'items-center' : 'items-start'}>
        <PictureView
          picture={block}
          uri={pictureUris?.[block.fileId]}
          label={block.description || t('questions.picture')}
          scale={fontSize / DEFAULT_FONT_SIZE}
        />
      </View>
    );
  }

  return <View className={className}>{text.map(renderBlock)}</View>;
});
