import { useMemo } from 'react';
import { parseMarkup } from '../../domain/richText/parseMarkup';
import { toExcerpt } from '../../domain/richText/toExcerpt';
import { usePictureUris } from '../../hooks/usePictureUris';
import { useTypesetText } from '../../hooks/useTypesetText';
import { TypesetView, type TypesetViewProps } from '../TypesetView';

/** Rows are not typeset while they scroll into view faster than this. */
const EXCERPT_DEBOUNCE_MS = 150;

interface RichTextProps extends Omit<TypesetViewProps, 'text' | 'pictureUris'> {
  markup: string;
  /** Shows the beginning as one paragraph without pictures, for a row of a list. */
  isExcerpt?: boolean;
}

/** Shows a stem or an option on the instructor's screens. */
export function RichText({ markup, isExcerpt = false, ...viewProps }: RichTextProps) {
  const richText = useMemo(() => {
    const parsed = parseMarkup(markup);
    return isExcerpt ? toExcerpt(parsed) : parsed;
  }, [markup, isExcerpt]);
  const text = useTypesetText(richText, isExcerpt ? EXCERPT_DEBOUNCE_MS : 0);
  const pictureUris = usePictureUris(
    richText.flatMap(block => (block.kind === 'picture' ? block.fileId : [])),
  );
  return <TypesetView {...viewProps} text={text} pictureUris={pictureUris} />;
}
