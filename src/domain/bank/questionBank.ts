import { type QuestionStatistics, rateDifficulty } from '../analysis/questionStatistics';
import { foldText, sortByText } from '../common/text';
import type { Course } from '../course/records';
import type { LearningOutcome } from '../outcomes/records';
import type { Difficulty, Question, QuestionTags, QuestionType } from './records';

/** A course's questions, newest first, with what a list of them shows. */
export interface QuestionBank {
  course: Course;
  questions: Question[];
  outcomes: LearningOutcome[];
  statistics: ReadonlyMap<string, QuestionStatistics>;
}

/** A null field matches every question. */
export interface QuestionFilter {
  searchText: string;
  topic: string | null;
  week: number | null;
  outcomeId: string | null;
  type: QuestionType | null;
  difficulty: Difficulty | 'untested' | null;
}

export const EMPTY_FILTER: QuestionFilter = {
  searchText: '',
  topic: null,
  week: null,
  outcomeId: null,
  type: null,
  difficulty: null,
};

const UNSEARCHABLE_MARKUP = /\(picture:[^)]*\)|<\/?(?:b|i|sub|sup|code)>/g;

// The workspace keeps the identity of an unchanged record, so each question is folded once.
const searchTexts = new WeakMap<Question, string>();

export function getSearchText(question: Question): string {
  let text = searchTexts.get(question);
  if (text === undefined) {
    const { stem, options, acceptedAnswers, topic } = question;
    const markup = `${stem} ${options.join(' ')} ${acceptedAnswers.join(' ')} ${topic}`;
    text = foldText(markup.replace(UNSEARCHABLE_MARKUP, ''));
    searchTexts.set(question, text);
  }
  return text;
}

/** Every word of `searchText` must occur in the stem, options, answers or topic. */
export function filterQuestions(
  { questions, statistics }: Pick<QuestionBank, 'questions' | 'statistics'>,
  { searchText, topic, week, outcomeId, type, difficulty }: QuestionFilter,
): Question[] {
  const words = foldText(searchText).split(/\s+/).filter(Boolean);
  return questions.filter(
    question =>
      (topic === null || question.topic === topic) &&
      (week === null || question.week === week) &&
      (type === null || question.type === type) &&
      (outcomeId === null || question.outcomeIds.includes(outcomeId)) &&
      (difficulty === null ||
        rateDifficulty(question, statistics.get(question.id)).level === difficulty) &&
      words.every(word => getSearchText(question).includes(word)),
  );
}

/** The distinct topics of `questions` in alphabetical order, the empty topic included. */
export function listTopics(questions: readonly Pick<QuestionTags, 'topic'>[]): string[] {
  return sortByText([...new Set(questions.map(question => question.topic))], topic => topic);
}

/** The topics that complete `typedText`. Empty once it is exactly one of them. */
export function suggestTopics(topics: readonly string[], typedText: string): string[] {
  if (typedText !== '' && topics.includes(typedText)) return [];
  const foldedText = foldText(typedText.trim());
  return topics.filter(topic => topic !== '' && foldText(topic).includes(foldedText));
}
