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

export const SYMBOL_SNIPPETS = [
  { name: 'fraction', glyph: '½', before: '\\frac{', after: '}{}' },
  { name: 'power', glyph: 'xⁿ', before: '^{', after: '}' },
  { name: 'root', glyph: '√', before: '\\sqrt{', after: '}' },
  { name: 'integral', glyph: '∫', before: '\\int_{a}^{b} ', after: '\\,dx' },
  { name: 'sum', glyph: '∑', before: '\\sum_{i=1}^{n}' },
  { name: 'limit', glyph: 'lim', before: '\\lim_{x \\to ', after: '}' },
  { name: 'infinity', glyph: '∞', before: '\\infty' },
  { name: 'pi', glyph: 'π', before: '\\pi' },
  { name: 'atMost', glyph: '≤', before: '\\le' },
  { name: 'atLeast', glyph: '≥', before: '\\ge' },
  { name: 'notEqual', glyph: '≠', before: '\\ne' },
  { name: 'plusMinus', glyph: '±', before: '\\pm' },
  { name: 'times', glyph: '×', before: '\\times' },
  { name: 'alpha', glyph: 'α', before: '\\alpha' },
  { name: 'theta', glyph: 'θ', before: '\\theta' },
  { name: 'matrix', glyph: '(∷)', before: '\\begin{pmatrix} a & b \\\\ c & d \\end{pmatrix}' },
] as const;
