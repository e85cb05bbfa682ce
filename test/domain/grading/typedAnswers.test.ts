import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatTypedAnswers, parseTypedAnswers } from '../../../src/domain/grading/typedAnswers';

const CHOICES = ['A', 'B', 'C', 'D'];
const LABELS = [CHOICES, CHOICES, ['T', 'F'], CHOICES];

it.each(['B-FD', 'b - f d', 'B,-,F;D', '2-24', 'B-BD'])('parses %j', text => {
  expect(parseTypedAnswers(text, LABELS)).toEqual({ ok: true, value: [[1], [], [1], [3]] });
});

it('reads D as true on a Turkish true/false question', () => {
  expect(parseTypedAnswers('DD', [['D', 'Y'], CHOICES])).toEqual({ ok: true, value: [[0], [3]] });
});

it('names the position of an option that the question lacks', () => {
  expect(parseTypedAnswers('AE', LABELS)).toEqual({
    ok: false,
    cause: 'unknown-option',
    position: 1,
    character: 'E',
  });
});

it('refuses more answers than questions', () => {
  expect(parseTypedAnswers('AATAA', LABELS)).toEqual({ ok: false, cause: 'too-many-answers' });
});

it('parses whatever it formats', () => {
  const marksArbitrary = fc.array(fc.subarray([0, 1, 2, 3], { maxLength: 1 }), { maxLength: 200 });
  const property = fc.property(marksArbitrary, marks => {
    const labels = marks.map(() => CHOICES);
    expect(parseTypedAnswers(formatTypedAnswers(marks, labels), labels)).toEqual({
      ok: true,
      value: marks,
    });
  });
  fc.assert(property, { seed: 1 });
});
