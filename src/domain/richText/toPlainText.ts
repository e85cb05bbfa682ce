import { collapseWhitespace } from '../common/text';
import { parseMarkup } from './parseMarkup';
import type { Block, Inline } from './richText';
import { formatScript, texToText } from './texToText';

const SCRIPT_OPERATORS = { sub: '_', sup: '^' } as const;

function getNodeText(node: Block | Inline): string {
  switch (node.kind) {
    case 'text':
      return node.script ? formatScript(SCRIPT_OPERATORS[node.script], node.text) : node.text;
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
  return collapseWhitespace(parseMarkup(markup).map(getNodeText).join(' '));
}
