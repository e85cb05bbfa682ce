import { expect, test } from 'vitest';
import { parseOutcomeList } from '../../../src/domain/outcomes/parseOutcomeList';

function parseTexts(source: string, usedCodes: string[] = []) {
  const list = parseOutcomeList(source, 'PO', usedCodes);
  return list.ok ? list.value.outcomes.map(({ code, text }) => `${code}=${text}`) : list.cause;
}

test.each([
  'PO1: Solve problems\nPO 2 – Work in teams',
  'PO1\tSolve problems\r\n\r\nPO2,Work in teams',
  '1. Solve problems\n2) Work in teams',
  '1\tSolve problems\n2 Work in teams',
  '• Solve problems\n- Work in teams',
  'Solve problems\nWork in teams',
  '1. Solve\nproblems\n2.\nWork in teams',
])('reads %j', source => {
  expect(parseTexts(source)).toEqual(['PO1=Solve problems', 'PO2=Work in teams']);
});

test('keeps Turkish codes and sub-numbers', () => {
  expect(parseTexts('PÇ1.2 Problem çözer')).toEqual(['PÇ1.2=Problem çözer']);
});

test.each(['Use 3 methods of proof', '3D modelling'])('%j has no code of its own', text => {
  expect(parseTexts(text)).toEqual([`PO1=${text}`]);
});

test('an outcome without a code gets an unused one', () => {
  expect(parseTexts('Solve problems', ['PO1'])).toEqual(['PO2=Solve problems']);
});

test('a title above a numbered list is reported', () => {
  expect(parseOutcomeList('Student outcomes\n1. Solve problems', 'PO', [])).toMatchObject({
    value: { titleLines: ['Student outcomes'] },
  });
});

test.each([
  ['duplicate-code', 'PO1 Solve\npo1 Work'],
  ['empty-text', 'PO1'],
  ['text-too-long', 'a'.repeat(1001)],
  ['too-many', 'Solve\n'.repeat(101)],
])('refuses with the cause %s', (cause, source) => {
  expect(parseTexts(source)).toBe(cause);
});
