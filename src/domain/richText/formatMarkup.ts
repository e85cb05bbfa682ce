import { escapeMarkup } from './escapeMarkup';
import { formatPicture } from './pictureMarkup';
import type { Block, Inline, RichText, TextStyle } from './richText';

/** Markup and HTML share these tags. */
export function wrapInStyleTags(content: string, style: TextStyle): string {
  const tags = [style.isCode && 'code', style.script, style.isItalic && 'i', style.isBold && 'b'];
  return tags.reduce<string>((inner, tag) => (tag ? `<${tag}>${inner}</${tag}>` : inner), content);
}

function formatInline(inline: Inline, next: Inline | undefined): string {
  if (inline.kind === 'formula') {
    const isAmbiguous = next?.kind === 'formula' || /^\d/.test(next?.text ?? '');
    return isAmbiguous || /[$\n]| $/.test(inline.tex) ? `\\(${inline.tex}\\)` : `$${inline.tex}$`;
  }
  return inline.isCode && !inline.text.includes('`')
    ? wrapInStyleTags(`\`${inline.text}\``, { ...inline, isCode: false })
    : wrapInStyleTags(escapeMarkup(inline.text), inline);
}

function formatBlock(block: Block): string {
  if (block.kind === 'picture') return formatPicture(block);
  if (block.kind === 'display') {
    const { tex } = block.formula;
    return tex.includes('$') ? `\\[${tex}\\]` : `$$${tex}$$`;
  }
  const { inlines } = block;
  return inlines.map((inline, index) => formatInline(inline, inlines.at(index + 1))).join('');
}

/** The inverse of `parseMarkup`. */
export function formatMarkup(richText: RichText): string {
  return richText.map(formatBlock).join('\n');
}
