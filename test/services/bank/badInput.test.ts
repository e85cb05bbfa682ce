import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findContentIssues } from '../../../src/domain/bank/questionRules';
import { createRange } from '../../../src/domain/common/collections';
import { MAX_FILE_BYTES } from '../../../src/domain/common/fileLimits';
import { createMoodleQuestion, createMoodleQuiz, tryReadBank } from '../../support/banks';

const XML = createMoodleQuiz(
  createMoodleQuestion('<p>One \\(x\\)</p>'),
  createMoodleQuestion('Two'),
);
const GIFT = '$CATEGORY: Limits\n\n::One:: One {=a ~b#no}\n\nTwo {\n~c\n=d\n}\n\nThree {T}';
const CSV = 'Question,A,B,Answer\n"One, two",a,b,A\nThree,,,true';
const LIST = '1. One\nA) a\nB) b\nAnswer: A\n2. Two\nA) c B) d\n\nAnswers\n2. B';

test.each([
  ['truncated', XML.slice(0, -40)],
  ['truncated', XML.replace('Two]]>', 'Two')],
  ['truncated', 'One {=a ~b}\n\nTwo {=c ~'],
  ['malformed-quotes', CSV.slice(0, 25)],
  ['binary', Uint8Array.of(0x50, 0x4b, 3, 4, 0, 0, 0xff)],
  ['encoding', Buffer.from('Caf\xe9 {T}', 'latin1')],
  ['too-deep', createMoodleQuiz('<a>'.repeat(100_000))],
  ['too-deep', createMoodleQuiz(createMoodleQuestion('<div>'.repeat(100_000)))],
  ['too-large', new Uint8Array(MAX_FILE_BYTES + 1)],
  ['too-many-rows', 'One {T}\n\n'.repeat(10_001)],
  ['no-questions', ''],
  ['no-questions', 'Dear colleague,\nhere is the exam.'],
])('refuses a file with cause %s', async (cause, source) => {
  expect(await tryReadBank(source)).toMatchObject({ ok: false, cause });
});

test('custom XML entities are not expanded', async () => {
  const xml = XML.replace('<quiz>', '<!DOCTYPE quiz [<!ENTITY big "expanded">]><quiz>').replace(
    'Wrong',
    '&big;',
  );
  expect(await tryReadBank(xml)).toMatchObject({
    value: { questions: [{ content: { options: ['&big;', 'Right'] } }, {}] },
  });
});

test('a damaged file is refused, or each of its questions is valid or listed as skipped', async () => {
  const insertion = fc.string({ unit: fc.constantFrom(...'<>/{}=~#:\\$",\n A1.)') });
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(XML, GIFT, CSV, LIST),
      fc.nat(),
      fc.nat(8),
      insertion,
      async (source, offset, removedLength, inserted) => {
        const index = offset % source.length;
        const result = await tryReadBank(
          source.slice(0, index) + inserted + source.slice(index + removedLength),
        );
        if (!result.ok) return;
        const { questions, skipped } = result.value;
        expect(questions.flatMap(({ content }) => findContentIssues(content))).toEqual([]);
        const positions = [...questions, ...skipped].map(({ position }) => position).sort();
        expect(positions).toEqual(createRange(positions.length, 1));
      },
    ),
    { seed: 11, numRuns: 300 },
  );
});
