import type { TypesetInline } from './typesetText';

/**
 * Groups `inlines` into runs with no line-break opportunity inside, such as a formula and the
 * comma after it. Each run keeps its trailing spaces.
 */
export function splitIntoWords(inlines: readonly TypesetInline[]): TypesetInline[][] {
  const words: TypesetInline[][] = [];
  let word: TypesetInline[] = [];
  for (const inline of inlines) {
    if (inline.kind === 'formula') {
      word.push(inline);
      continue;
    }
    for (const text of inline.text.match(/[^ ]+ *| +/g) ?? []) {
      word.push({ ...inline, text });
      if (!text.endsWith(' ')) continue;
      words.push(word);
      word = [];
    }
  }
  return word.length > 0 ? [...words, word] : words;
}
