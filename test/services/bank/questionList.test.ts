import { expect, test } from 'vitest';
import { readTestBank } from '../../support/banks';

test.each([
  ['Aiken', 'Sky?\nA. Red\nB. Blue\nANSWER: B\nGrass?\nA. Green\nB. Pink\nANSWER: A'],
  [
    'answer lines',
    '1. Sky?\na) Red\nb) Blue\nAnswer: b) Blue\n\n2) Grass?\n(A) Green\n(B) Pink\nCorrect answer: Green',
  ],
  ['asterisks', '1.\tSky?\r\na.\tRed\r\n*b.\tBlue\r\n2.\tGrass?\r\n*a.\tGreen\r\nb.\tPink'],
  [
    'a key at the end',
    'Midterm\n\n1. Sky?\nA) Red\nB) Blue\n2. Grass?\nA) Green\nB) Pink\n\nAnswer key\n1. B\n2. A',
  ],
  [
    'options on one line',
    'Soru 1: Sky?\nA) Red B) Blue\nSoru 2: Grass?\nA) Green\tB) Pink\nCEVAP ANAHTARI: 1-B 2-A',
  ],
  [
    'blank lines and explanations',
    '1. Sky?\n\nA) Red\n\nB) Blue\n\nDoğru Cevap: B\nAçıklama: Işık\n\n2. Grass?\n\nA) Green\n\nB) Pink\n\nCevap: A',
  ],
])('reads %s', async (_, source) => {
  const { questions, skipped } = await readTestBank(source);
  expect(skipped).toEqual([]);
  expect(questions).toMatchObject([
    { stem: 'Sky?', options: ['Red', 'Blue'], key: 'Blue' },
    { stem: 'Grass?', options: ['Green', 'Pink'], key: 'Green' },
  ]);
});

test.each([
  ['1. Ice floats.\nCevap: Yanlış', { type: 'tf', key: false }],
  ['1. Capital of France?\nAnswer: Paris', { type: 'short', key: 'Paris' }],
  [
    '1. Which hold?\n1. x > 0\n2. x < 0\nA) First\nB) Second\nAnswer: A',
    { stem: 'Which hold?\n1. x > 0\n2. x < 0' },
  ],
  [
    'Which hold?\n1. x > 0\n2. x < 0\nA) First\nB) Second\nANSWER: A',
    { stem: 'Which hold?\n1. x > 0\n2. x < 0' },
  ],
  [
    '1. Mean?\nA) (a + b) / 2\nB) a long\noption\nAnswer: A',
    { options: ['(a + b) / 2', 'a long\noption'] },
  ],
  ['1. Pick\nA) x\nB) y\nC) All of the above\nAnswer: C', { keepOptionOrder: true }],
  ['1. Sky? A) Red B) Blue\nAnswer: B', { stem: 'Sky?', key: 'Blue' }],
  ['1. Year?\nA) 1\nB) 2\nAnswer: (B).', { key: '2' }],
])('reads %j', async (source, expected) => {
  expect((await readTestBank(source)).questions).toMatchObject([expected]);
});

test.each([
  ['1. Pick\nA) x\nB) y', 'noKey'],
  ['1. Pick\nA) x\nB) y\nAnswer: E', 'unclearKey'],
  ['1. Pick\nA) x\nB) y\nAnswer: A, B', 'unclearKey'],
  ['1. Pick\nA) x\nB) y\nAnswer: A) x and B) y', 'unclearKey'],
  ['1. Pick\nA) x\nB) y\nAnswer: A) y', 'unclearKey'],
  ['1. Pick\nA) x\nB) y\nD) z\nAnswer: A', 'malformed'],
  ['1. Discuss limits.', 'noAcceptedAnswer'],
])('skips %j as %s', async (source, reason) => {
  expect((await readTestBank(source)).reasons).toEqual([reason]);
});
