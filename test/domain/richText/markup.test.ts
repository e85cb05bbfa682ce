import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { escapeMarkup } from '../../../src/domain/richText/escapeMarkup';
import { formatMarkup } from '../../../src/domain/richText/formatMarkup';
import { insertSnippet } from '../../../src/domain/richText/insertSnippet';
import { parseMarkup } from '../../../src/domain/richText/parseMarkup';
import { toExcerpt } from '../../../src/domain/richText/toExcerpt';
import { toPlainText } from '../../../src/domain/richText/toPlainText';
import { markupArbitrary } from '../../support/markupArbitrary';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 2000 };

function parseInlines(markup: string) {
  return parseMarkup(markup).flatMap(block => (block.kind === 'paragraph' ? block.inlines : []));
}

describe('parseMarkup', () => {
  test.each([
    '$5 and $10',
    '5$ or 10$',
    'a_b and c_d',
    '2*3*4',
    'a * b * c',
    '(a+b)*c*(d)',
    'x < y > z',
    'C:\\temp',
    'the <b> tag',
    'SELECT * FROM t',
  ])('keeps %s as text', text => expect(parseInlines(text)).toEqual([{ kind: 'text', text }]));

  test.each([
    ['$x^2$', { kind: 'formula', tex: 'x^2' }],
    ['\\( x \\)', { kind: 'formula', tex: 'x' }],
    ['**x**', { text: 'x', isBold: true }],
    ['*x*', { text: 'x', isItalic: true }],
    ['<sub>x</sub>', { text: 'x', script: 'sub' }],
    ['`$a$`', { text: '$a$', isCode: true }],
    ['```js\n  a*b\n```', { text: '  a*b', isCode: true }],
  ])('parses %s', (markup, expected) => expect(parseInlines(markup)).toMatchObject([expected]));

  test('gives displayed formulas and pictures their own blocks', () => {
    expect(parseMarkup('Find $$x$$ in\n![A graph](picture:f1 320x200)')).toMatchObject([
      { kind: 'paragraph' },
      { kind: 'display', formula: { tex: 'x' } },
      { kind: 'paragraph', inlines: [{ text: 'in' }] },
      { kind: 'picture', fileId: 'f1', width: 320, height: 200, description: 'A graph' },
    ]);
  });

  test('reads escaped text literally', () => {
    const lineArbitrary = markupArbitrary.map(text => text.replaceAll('\n', ' '));
    fc.assert(
      fc.property(lineArbitrary, text => {
        expect(parseInlines(escapeMarkup(text))).toEqual([{ kind: 'text', text }]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('reads back whatever formatMarkup writes', () => {
    fc.assert(
      fc.property(markupArbitrary, markup => {
        expect(parseMarkup(formatMarkup(parseMarkup(markup)))).toEqual(parseMarkup(markup));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  ['Is **$\\frac{x^2}{2} \\le \\pi$**?', 'Is x²/2 ≤ π?'],
  ['$\\sqrt{x + 1}$', '√(x + 1)'],
  ['$\\frac{1}{2x}$', '1/(2x)'],
  ['$\\frac{1}{2}x$', '(1/2)x'],
  ['625 m<sup>2</sup> of H<sub>2</sub>O', '625 m² of H₂O'],
])('toPlainText writes %s on one line', (markup, expected) => {
  expect(toPlainText(markup)).toBe(expected);
});

test('an excerpt ends at a word', () => {
  expect(formatMarkup(toExcerpt(parseMarkup('integral '.repeat(50))))).toMatch(
    /^(integral ){13}integral…$/,
  );
});

describe('insertSnippet', () => {
  const root = { before: '\\sqrt{', after: '}', isTex: true };

  test('wraps the selection in a new formula', () => {
    expect(insertSnippet('Is 2 real?', { start: 3, end: 4 }, root).text).toBe(
      'Is $\\sqrt{2}$ real?',
    );
  });

  test('adds no dollar signs inside a formula', () => {
    expect(insertSnippet('$1+$', { start: 3, end: 3 }, root)).toEqual({
      text: '$1+\\sqrt{}$',
      selection: { start: 9, end: 9 },
    });
  });
});
