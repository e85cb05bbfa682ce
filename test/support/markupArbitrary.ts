import fc from 'fast-check';

const FRAGMENTS = [
  ...['x', 'ğİ', '5', ' ', '  ', '\n', '\n\n', ',', ';', '"', "'", '=', '-', '&', '&amp;', ']]>'],
  ...['$', '$$', '$x<y$', '\\', '\\(', '\\)', '\\[', '\\]', '\\frac{1}{2}', '(', ')', '[', ']'],
  ...['*', '**', '`', '!', '<', '>', '<b>', '</b>', '<sup>', '</sup>', '<code>', '</code>', '<p>'],
];

/** Trimmed, non-empty text that is dense in delimiters, matched or not. */
export const markupArbitrary = fc
  .array(fc.constantFrom(...FRAGMENTS), { minLength: 1, maxLength: 16, size: 'max' })
  .map(fragments => fragments.join('').trim())
  .filter(markup => /[x5ğ]/.test(markup));
