import { createRichTextBuilder } from './createRichTextBuilder';
import type { Block, Inline, RichText } from './richText';

const MAX_EXCERPT_LENGTH = 120;
/** A formula takes about one character's width for this many characters of TeX. */
const TEX_LENGTH_RATIO = 2;
const THUMBNAIL_HEIGHT = 56;
const SPACE: Inline = { kind: 'text', text: ' ' };

function listInlines(block: Block): Inline[] {
  if (block.kind === 'display') return [block.formula, SPACE];
  return block.kind === 'paragraph' && block.inlines.length > 0 ? [...block.inlines, SPACE] : [];
}

/** Returns the beginning of `richText` as one paragraph, or a thumbnail if it has only pictures. */
export function toExcerpt(richText: RichText): RichText {
  const inlines = richText.flatMap(listInlines);
  const [first] = richText;
  if (inlines.length === 0 && first?.kind === 'picture') {
    const scale = Math.min(1, THUMBNAIL_HEIGHT / first.height);
    return [{ ...first, width: first.width * scale, height: first.height * scale }];
  }

  const builder = createRichTextBuilder();
  let remainingLength = MAX_EXCERPT_LENGTH;
  for (const inline of inlines.slice(0, -1)) {
    if (inline.kind === 'formula') {
      builder.addFormula(inline.tex);
      remainingLength -= inline.tex.length / TEX_LENGTH_RATIO;
      continue;
    }
    const { kind, text, ...style } = inline;
    const cutIndex = text.indexOf(' ', remainingLength);
    builder.addText(cutIndex < 0 ? text : `${text.slice(0, cutIndex)}…`, style);
    if (cutIndex >= 0) break;
    remainingLength -= text.length;
  }
  return builder.build();
}
