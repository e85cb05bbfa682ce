import { createRange } from '../../src/domain/common/collections';
import type { RandomSource } from '../../src/domain/common/random';
import { toAnswerRule } from '../../src/domain/live/answerRules';
import type { ActivityItem, Answer } from '../../src/domain/live/records';

const CLOUD_WORDS = [
  ...['Change', 'limits', 'slope', 'Infinity', 'tangent', 'area', 'hard', 'Newton', 'curves'],
  ...['speed', 'chain rule', 'elegant', 'epsilon', 'graphs', 'proofs', 'Leibniz', 'physics'],
  ...['useful', 'rates', 'confusing', 'zero', 'practice', 'fun', 'optimise', 'smooth', 'coffee'],
];
const WRONG_SHORT_ANSWERS = ['0', '1', 'undefined', 'no idea'];

/** Favours the earlier of `choices`, so that a class has a most popular one. */
function pickSkewed<Choice>(choices: readonly Choice[], random: RandomSource): Choice {
  return choices[Math.floor(choices.length * random() ** 2)];
}

function simulateAnswer(item: ActivityItem, ability: number, random: RandomSource): Answer {
  const optionIndexes = createRange(toAnswerRule(item).optionCount);
  const knowsAnswer = random() < 0.25 + 0.75 * ability;
  if (item.type === 'words') return createRange(3).map(() => pickSkewed(CLOUD_WORDS, random));
  if (item.type === 'short') {
    return knowsAnswer ? item.acceptedAnswers[0] : pickSkewed(WRONG_SHORT_ANSWERS, random);
  }
  if (item.type === 'order') {
    const preferences = optionIndexes.map(index => 5 * random() - index);
    return optionIndexes.sort((first, second) => preferences[first] - preferences[second]);
  }
  if (knowsAnswer && item.correctOptionIndex !== null) return item.correctOptionIndex;
  return pickSkewed(
    optionIndexes.filter(index => index !== item.correctOptionIndex),
    random,
  );
}

/** `ability` runs from 0 to 1, at which every quiz answer is right. */
export function simulateAnswers(
  items: readonly ActivityItem[],
  ability: number,
  random: RandomSource,
): Answer[] {
  return items.map(item => simulateAnswer(item, ability, random));
}
