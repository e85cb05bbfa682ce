import { parseMarkup } from './parseMarkup';
import type { Block, Inline } from './richText';
import { texToText } from './texToText';

function getNodeText(node: Block | Inline): string {
  switch (node.kind) {
    case 'text':
      return node.text;
    case 'formula':
      return texToText(node.tex);
    case 'display':
      return getNodeText(node.formula);
    case 'picture':
      return `[${node.description || '…'}]`;
    case 'paragraph':
      return node.inlines.map(getNodeText).join('');
  }
}

/** Returns `markup` as one readable line, for labels, tables and reports. */
export function toPlainText(markup: string): string {
  return parseMarkup(markup).map(getNodeText).join(' ').replace(/\s+/g, ' ').trim();
}
