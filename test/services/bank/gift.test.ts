import { expect, test } from 'vitest';
import { readTestBank } from '../../support/banks';

test.each([
  ['Pick {~a=b~c}', { options: ['a', 'b', 'c'], key: 'b' }],
  ['Pick {~%100%a ~%0%b}', { key: 'a' }],
  ['Line? {~y = x =y = 2x ~y=3x}', { options: ['y = x', 'y = 2x', 'y=3x'], key: 'y = 2x' }],
  ['Line? {\n~y = x # about ~1\n\n=y = 2x\n}', { options: ['y = x', 'y = 2x'], key: 'y = 2x' }],
  ['Four {=four=4}', { acceptedAnswers: ['four', '4'] }],
  ['Four {=four =%50%for}', { acceptedAnswers: ['four'], warnings: ['partialCredit'] }],
  ['::Title:: It {~are =is} red.', { stem: 'It _____ red.' }],
  ['Language? {=C# ~F# ~C}', { options: ['C#', 'F#', 'C'] }],
  ['Price? {=$5 ~$10}', { options: ['\\$5', '\\$10'] }],
  ['Set \\(\\{\\frac{1}{2}\\}\\) {T}', { stem: 'Set $\\{\\frac{1}{2}\\}$', key: true }],
  [
    'Is \\\\(x \\= \\\\frac\\{1\\}\\{2\\}\\\\)? {F#No}',
    { stem: 'Is $x = \\frac{1}{2}$?', key: false },
  ],
  ['Does if (a) { b(); } compile? {=Yes ~No}', { stem: 'Does if (a) { b(); } compile?' }],
  [
    '[html]<p>H<sub>2</sub>O?</p>{=<b>Water</b> ~Salt ####Easy}',
    { stem: 'H<sub>2</sub>O?', options: ['<b>Water</b>', 'Salt'] },
  ],
  ['$CATEGORY: $course$/top/Limits\nTrue? {T}', { topic: 'Limits' }],
])('reads %j', async (source, expected) => {
  expect((await readTestBank(source)).questions).toMatchObject([expected]);
});

test('separates questions that have no blank line between them', async () => {
  const { questions } = await readTestBank('One {T}\nTwo {\n=a\n~b\n}\nThree\n{F}');
  expect(questions.map(({ stem }) => stem)).toEqual(['One', 'Two', 'Three']);
});

test('a missing brace loses only its own question', async () => {
  const { questions, reasons } = await readTestBank('One {=a ~b\n\nTwo {=c ~d}');
  expect({ reasons, questions }).toMatchObject({
    reasons: ['malformed'],
    questions: [{ stem: 'Two', position: 2 }],
  });
});

test.each([
  ['::Essay:: Discuss {}', 'unsupportedType'],
  ['Year {#1822:1}', 'unsupportedType'],
  ['Match {=a -> 1 =b -> 2}', 'unsupportedType'],
  ['Both {~%50%a ~%50%b ~c}', 'multipleAnswers'],
  ['Six {=a ~b ~c ~d ~e ~f}', 'tooManyOptions'],
  ['Keyless {~a ~b}', 'noKey'],
])('skips %j as %s', async (source, reason) => {
  expect((await readTestBank(source)).reasons).toEqual([reason]);
});
