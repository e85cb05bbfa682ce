import { readFileSync } from 'node:fs';
import fontkit from '@pdf-lib/fontkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { layOutCloud } from '../../../src/domain/live/layOutCloud';

const wordCountsArbitrary = fc
  .array(
    fc.record({
      text: fc.string({ minLength: 1, maxLength: 30 }),
      count: fc.integer({ min: 1, max: 500 }),
    }),
    { minLength: 1, maxLength: 80, size: 'max' },
  )
  .map(words => words.sort((first, second) => second.count - first.count));

function countOverlaps(words) {
  return words.flatMap((first, index) =>
    words
      .slice(0, index)
      .filter(
        second =>
          Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
          Math.abs(first.y - second.y) < (first.height + second.height) / 2,
      ),
  ).length;
}

test('no two words overlap', () => {
  fc.assert(
    fc.property(wordCountsArbitrary, words => countOverlaps(layOutCloud(words, 1.5).words) === 0),
    { seed: 1, numRuns: 30 },
  );
});

test('a more frequent word is larger', () => {
  const { words } = layOutCloud(
    [9, 3, 1].map(count => ({ text: `word ${count}`, count })),
    1,
  );
  expect(words[0].fontSize).toBeGreaterThan(words[1].fontSize);
  expect(words[1].fontSize).toBeGreaterThan(words[2].fontSize);
});

test("each letter's box is at least as wide as the font draws it", () => {
  const font = fontkit.create(readFileSync('src/assets/fonts/Metropolis-Bold.otf'));
  const overflowingLetters = [...'abcçdefgğhıijklmnoöpqrsştuüvwxyz0123456789 -.,!?'].filter(
    letter => {
      const [{ text, width, fontSize }] = layOutCloud(
        [{ text: letter.repeat(10), count: 1 }],
        1,
      ).words;
      return (font.layout(text).advanceWidth / font.unitsPerEm) * fontSize > width;
    },
  );
  expect(overflowingLetters).toEqual([]);
});
