import { expect, test } from 'vitest';
import {
  collectQuestionStatistics,
  rateDifficulty,
} from '../../../src/domain/analysis/questionStatistics';
import { gradeExam } from '../../../src/domain/grading/gradeExam';
import { buildExam } from './buildExam';

test("a question's difficulty pools the answers of every exam", () => {
  const exams = [buildExam(['A'], {}, 'quiz'), buildExam(['A', 'B', 'B', 'B', '-'], {}, 'final')];
  const statistics = collectQuestionStatistics(exams.map(gradeExam)).get('q1');
  expect(statistics).toMatchObject({ answeredCount: 5, difficulty: 0.4 });
  expect(statistics.uses.map(use => use.exam.id)).toEqual(['quiz', 'final']);
});

test.each([
  [0.39, 'hard'],
  [0.4, 'medium'],
  [0.75, 'medium'],
  [0.76, 'easy'],
])('a measured p of %f is %s, whatever the estimate', (difficulty, level) => {
  const statistics = { answeredCount: 10, difficulty, uses: [] };
  expect(rateDifficulty({ estimatedDifficulty: 'hard' }, statistics)).toEqual({
    level,
    isMeasured: true,
  });
});

test('the estimate stands until ten students have answered', () => {
  const statistics = { answeredCount: 9, difficulty: 1, uses: [] };
  expect(rateDifficulty({ estimatedDifficulty: 'hard' }, statistics).level).toBe('hard');
});

test('a question with no answers and no estimate is untested', () => {
  expect(rateDifficulty({ estimatedDifficulty: null }, undefined).level).toBe('untested');
});
