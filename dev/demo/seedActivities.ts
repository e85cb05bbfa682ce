import { POINT_SCALE } from '../../src/domain/common/points';
import { DAY_MS, SECOND_MS } from '../../src/domain/common/time';
import { createBlankItem, type UnscoredKind } from '../../src/domain/live/activityForm';
import type { ActivityDefinition } from '../../src/domain/live/records';
import { listQuestions } from '../../src/services/bank/questions';
import { saveDraft } from '../../src/services/live/activities';
import { saveActivityResults } from '../../src/services/live/copyActivityResults';
import { simulateAnswers } from '../classroom/simulateAnswers';
import type { DemoContext, DemoStep } from './demoContext';

const SETTINGS = { language: 'en', scoreVisibility: 'onResults' } as const;
const QUIZ_LENGTH = 10;

function defineUnscored(kind: UnscoredKind, title: string, stem: string, options: string[] = []) {
  return { ...SETTINGS, kind, title, items: [{ ...createBlankItem(kind), stem, options }] };
}

async function defineQuiz({ workspace, course }: DemoContext, title: string, topic: string) {
  const items = (await listQuestions(workspace, course.id))
    .filter(question => question.topic === topic)
    .slice(-QUIZ_LENGTH)
    .map(({ type, stem, options, correctOptionIndex, acceptedAnswers }) => ({
      type,
      stem,
      options,
      correctOptionIndex,
      acceptedAnswers,
      points: POINT_SCALE,
    }));
  return { ...SETTINGS, kind: 'quiz' as const, title, items };
}

async function addDraft({ workspace, course }: DemoContext, definition: ActivityDefinition) {
  const id = workspace.createId();
  await saveDraft(workspace, { id, courseId: course.id, definition });
  return id;
}

async function addEnded(context: DemoContext, week: number, definition: ActivityDefinition) {
  const { workspace, course, students, random } = context;
  const startedAt = new Date(course.createdAt + (week - 1) * 7 * DAY_MS).setHours(10, 40, 0, 0);
  const participants = students
    .filter(({ ability }) => random() < 0.8 + 0.2 * ability)
    .map(({ number, name, ability }) => ({
      number,
      name,
      submittedAt: startedAt + Math.round((110 + 170 * random()) * SECOND_MS),
      answers: simulateAnswers(definition.items, ability, random),
      points: null,
    }));
  await saveActivityResults(workspace, await addDraft(context, definition), {
    startedAt,
    participants,
  });
}

export const seedActivities: DemoStep = async context => {
  const cloud = defineUnscored(
    'cloud',
    'First impressions',
    'What does calculus make you think of?',
  );
  const poll = defineUnscored('poll', 'Pace check', 'How is the pace of the lectures so far?', [
    'About right',
    'A little fast',
    'Much too fast',
    'Too slow',
  ]);
  const ranking = defineUnscored('ranking', 'Revision topics', 'What should we revise first?', [
    'Continuity',
    'Limits at infinity',
    'The chain rule',
    'Related rates',
  ]);
  await addEnded(context, 1, cloud);
  await addEnded(context, 3, poll);
  await addEnded(context, 5, await defineQuiz(context, 'Week 5 quiz', 'Derivatives'));
  await addEnded(context, 7, ranking);
  await addDraft(context, await defineQuiz(context, 'Week 10 quiz', 'Integrals'));
};
