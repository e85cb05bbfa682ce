import type { Snippet } from '../../../domain/richText/insertSnippet';

// Tags rather than asterisks, because they also work in the middle of a word.
export const STYLE_SNIPPETS = {
  formula: { before: '$', after: '$' },
  bold: { before: '<b>', after: '</b>' },
  italic: { before: '<i>', after: '</i>' },
  subscript: { before: '<sub>', after: '</sub>' },
  superscript: { before: '<sup>', after: '</sup>' },
  code: { before: '`', after: '`' },
} satisfies Record<string, Snippet>;

/** By the key that is pressed with Ctrl or Command. */
export const SHORTCUT_SNIPPETS = new Map<string | undefined, Snippet>([
  ['b', STYLE_SNIPPETS.bold],
  ['i', STYLE_SNIPPETS.italic],
]);

/** A symbol without `tex` inserts its glyph, which is valid both in text and in a formula. */
export const SYMBOLS = [
  { name: 'fraction', glyph: '½', tex: { before: '\\frac{', after: '}{}' } },
  { name: 'power', glyph: 'xⁿ', tex: { before: '^{', after: '}' } },
  { name: 'root', glyph: '√', tex: { before: '\\sqrt{', after: '}' } },
  { name: 'integral', glyph: '∫', tex: { before: '\\int_{a}^{b} ', after: '\\,dx' } },
  { name: 'sum', glyph: '∑', tex: { before: '\\sum_{i=1}^{n}' } },
  { name: 'limit', glyph: 'lim', tex: { before: '\\lim_{x \\to ', after: '}' } },
  { name: 'infinity', glyph: '∞' },
  { name: 'pi', glyph: 'π' },
  { name: 'atMost', glyph: '≤' },
  { name: 'atLeast', glyph: '≥' },
  { name: 'notEqual', glyph: '≠' },
  { name: 'plusMinus', glyph: '±' },
  { name: 'times', glyph: '×' },
  { name: 'alpha', glyph: 'α' },
  { name: 'theta', glyph: 'θ' },
  {
    name: 'matrix',
    glyph: '(∷)',
    tex: { before: '\\begin{pmatrix} a & b \\\\ c & d \\end{pmatrix}' },
  },
] as const;

export function getSymbolSnippet(symbol: (typeof SYMBOLS)[number]): Snippet {
  return 'tex' in symbol ? { ...symbol.tex, isTex: true } : { before: symbol.glyph };
}
