import { createRange } from '../../src/domain/common/collections';
import type { RandomSource } from '../../src/domain/common/random';
import type { AnswerKeyEntry } from '../../src/domain/grading/answerKey';

/** The ability at which half of the students know an easy, a medium and a hard answer. */
const ABILITY_THRESHOLDS = [0.2, 0.36, 0.55];
const DISCRIMINATION = 7;
const WRONG_NUMBERS = ['0', '1/2', '-1', '12', 'does not exist'];
const WRONG_TERMS = ['product rule', 'power rule', 'mean value theorem', 'substitution'];

/** Printed bubble indexes, or the text of a written answer. */
export type SimulatedResponse = number[] | string;

function pickRandom<Item>(items: readonly Item[], random: RandomSource): Item {
  return items[Math.floor(random() * items.length)];
}

/** Answers as a student of `ability` (0 to 1; Infinity is always right) would, by a logistic model. */
export function simulateResponse(
  { item, optionOrder, acceptedOptionIndexes }: AnswerKeyEntry,
  ability: number,
  random: RandomSource,
): SimulatedResponse {
  const threshold = ABILITY_THRESHOLDS[item.stem.length % ABILITY_THRESHOLDS.length];
  const knowsAnswer = random() < 1 / (1 + Math.exp(DISCRIMINATION * (threshold - ability)));
  if (item.type === 'short') {
    const candidates = /\d/.test(item.acceptedAnswers.join()) ? WRONG_NUMBERS : WRONG_TERMS;
    const wrongAnswers = candidates.filter(text => !item.acceptedAnswers.includes(text));
    return (knowsAnswer && item.acceptedAnswers.at(0)) || pickRandom(wrongAnswers, random);
  }
  if (knowsAnswer) return [optionOrder.indexOf(acceptedOptionIndexes[0])];
  return random() < 0.1 ? [] : [pickRandom(createRange(item.optionCount), random)];
}
