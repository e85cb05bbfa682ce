import { expect, test } from 'vitest';
import { suggestWeek } from '../../../src/domain/attendance/suggestWeek';

/** 1 March 2027 is a Monday. */
const getMarchTime = (day: number) => new Date(2027, 2, day, 10).getTime();
const FRIDAY_SESSION = { week: 3, startedAt: getMarchTime(5) };

test('the first session is in week 1', () => {
  expect(suggestWeek([], 14, getMarchTime(5))).toBe(1);
});

test.each([
  [7, 3],
  [8, 4],
  [29, 7],
])('after week 3 on Friday 5 March, %i March is in week %i', (day, expectedWeek) => {
  expect(suggestWeek([FRIDAY_SESSION], 14, getMarchTime(day))).toBe(expectedWeek);
});

test('a make-up session for an earlier week does not move the suggestion back', () => {
  const makeUpSession = { week: 1, startedAt: getMarchTime(6) };
  expect(suggestWeek([FRIDAY_SESSION, makeUpSession], 14, getMarchTime(8))).toBe(4);
});

test('the suggestion stops at the last week of the course', () => {
  expect(suggestWeek([FRIDAY_SESSION], 4, getMarchTime(29))).toBe(4);
});
