import { wrapInStyleTags } from '../../richText/formatMarkup';
import { parseMarkup } from '../../richText/parseMarkup';
import type { Block, Inline } from '../../richText/richText';
import { escapeXml } from './escapeXml';

/** MathJax 2 and 3 look for no formulas inside an element of these classes. */
const LITERAL_CLASSES = 'tex2jax_ignore mathjax_ignore';

function formatInline(inline: Inline): string {
  if (inline.kind === 'formula') return escapeXml(`\\(${inline.tex}\\)`);
  const text = escapeXml(inline.text);
  const content = /[$\\]/.test(text) ? `<span class="${LITERAL_CLASSES}">${text}</span>` : text;
  return wrapInStyleTags(content, inline);
}

function formatParagraph(content: string): string {
  const hasSignificantSpace = /(^|>) | {2}|[\n\u00a0]/.test(content);
  return `<p${hasSignificantSpace ? ' style="white-space: pre-wrap"' : ''}>${content || '<br>'}</p>`;
}

export function markupToHtml(markup: string, getPictureUrl: (fileId: string) => string): string {
  function formatBlock(block: Block): string {
    if (block.kind === 'paragraph') return block.inlines.map(formatInline).join('');
    if (block.kind === 'display') return escapeXml(`\\[${block.formula.tex}\\]`);
    const { fileId, description, width, height } = block;
    return `<img src="${getPictureUrl(fileId)}" alt="${escapeXml(description)}" width="${width}" height="${height}">`;
  }
  return parseMarkup(markup).map(formatBlock).map(formatParagraph).join('');
}
