import type { PublishedActivity } from '../../src/contract/liveSchemas';
import { createRange } from '../../src/domain/common/collections';
import { createBlankItem, type UnscoredKind } from '../../src/domain/live/activityForm';
import type { ActivityDefinition, ActivityItem } from '../../src/domain/live/records';
import { publishActivity } from '../../src/services/live/publishActivity';
import { createDocumentContext } from './createDocumentContext';

/** A one-point question with four options, whose key is the first. */
export function buildQuizItem(overrides: Partial<ActivityItem> = {}): ActivityItem {
  return {
    type: 'mc',
    stem: 'Which of these functions is its own derivative?',
    options: ['The exponential', 'The sine', 'The logarithm', 'The identity'],
    correctOptionIndex: 0,
    acceptedAnswers: [],
    points: 100,
    ...overrides,
  };
}

/** A quiz of two such questions, in "onResults" mode. */
export function buildQuiz(overrides: Partial<ActivityDefinition> = {}): ActivityDefinition {
  return {
    kind: 'quiz',
    title: 'Week 5 quiz',
    language: 'en',
    scoreVisibility: 'onResults',
    items: createRange(2).map(() => buildQuizItem()),
    ...overrides,
  };
}

/** An activity with one item, which has three options unless it is a word cloud. */
export function buildUnscoredActivity(kind: UnscoredKind): ActivityDefinition {
  const options = kind === 'cloud' ? [] : ['Limits', 'Series', 'Vectors'];
  return buildQuiz({ kind, items: [{ ...createBlankItem(kind), stem: 'Which topic?', options }] });
}

export function publishForTest(definition: ActivityDefinition): Promise<PublishedActivity> {
  return publishActivity(definition, createDocumentContext());
}
