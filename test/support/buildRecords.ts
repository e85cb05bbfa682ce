import type { Question } from '../../src/domain/bank/records';
import { createRange } from '../../src/domain/common/collections';
import type { Course, Student } from '../../src/domain/course/records';
import { getStudentId } from '../../src/domain/course/roster';
import type { Exam, ExamGeneration, ExamItem } from '../../src/domain/exam/records';
import type { SheetAnswer } from '../../src/domain/grading/records';
import type { LearningOutcome, ProgramOutcome } from '../../src/domain/outcomes/records';

export const COURSE_ID = 'course-1';
export const EXAM_ID = 'exam-1';

export function buildCourse(overrides: Partial<Course> = {}): Course {
  return {
    id: COURSE_ID,
    code: 'MAT101',
    name: 'Calculus I',
    term: 'Spring 2027',
    weekCount: 14,
    createdAt: 0,
    updatedAt: 0,
    ...overrides,
  };
}

export function buildStudent(number: string, overrides: Partial<Student> = {}): Student {
  const id = getStudentId(COURSE_ID, number);
  return {
    id,
    courseId: COURSE_ID,
    number,
    name: `Student ${number}`,
    addedAt: 0,
    leftAt: null,
    updatedAt: 0,
    ...overrides,
  };
}

function buildContent(id: string) {
  return {
    id,
    type: 'mc' as const,
    stem: `Stem of ${id}`,
    options: ['First', 'Second', 'Third', 'Fourth'],
    correctOptionIndex: 0,
    acceptedAnswers: [],
    keepOptionOrder: false,
    points: 100,
    topic: 'Limits',
    week: 1,
    outcomeIds: [],
  };
}

/** A one-point question with four options, whose key is A. */
export function buildQuestion(id: string, overrides: Partial<Question> = {}): Question {
  return {
    ...buildContent(id),
    courseId: COURSE_ID,
    estimatedDifficulty: null,
    createdAt: 0,
    updatedAt: 0,
    ...overrides,
  };
}

/** A one-point item with four options, whose key is A. */
export function buildItem(id: string, overrides: Partial<ExamItem> = {}): ExamItem {
  return { ...buildContent(id), questionId: id, optionCount: 4, ...overrides };
}

export function buildWrittenItem(id: string, overrides: Partial<ExamItem> = {}): ExamItem {
  return buildItem(id, {
    type: 'short',
    options: [],
    optionCount: 0,
    correctOptionIndex: null,
    acceptedAnswers: ['42'],
    ...overrides,
  });
}

/** A generation with one booklet, A, that has `items` and their options unshuffled. */
export function buildGeneration(
  items: ExamItem[],
  overrides: Partial<ExamGeneration> = {},
): ExamGeneration {
  const entries = items.map(item => ({
    itemId: item.id,
    optionOrder: createRange(item.optionCount),
  }));
  return {
    id: 'generation-1',
    courseId: COURSE_ID,
    examId: EXAM_ID,
    sequenceNumber: 1,
    items,
    booklets: [{ letter: 'A', entries }],
    exportedAt: null,
    updatedAt: 0,
    ...overrides,
  };
}

/** Each of `marks` holds the letters marked for one question: 'A', '' (blank) or 'AB' (double). */
export function buildBubbleAnswers(marks: string[]): SheetAnswer[] {
  return marks.map(letters => ({
    kind: 'bubbles',
    markedIndexes: [...letters].map(letter => 'ABCDE'.indexOf(letter)),
    needsReview: false,
  }));
}

/** The outcome's id is its `code`. */
export function buildProgramOutcome(code: string): ProgramOutcome {
  return { id: code, code, text: `Text of ${code}`, updatedAt: 0 };
}

export function buildLearningOutcome(
  code: string,
  overrides: Partial<LearningOutcome> = {},
): LearningOutcome {
  const outcome = { ...buildProgramOutcome(code), courseId: COURSE_ID, programOutcomeWeights: {} };
  return { ...outcome, ...overrides };
}

/** An exam whose current generation is `generation`. */
export function buildGeneratedExam(generation: ExamGeneration): Exam {
  return {
    id: generation.examId,
    courseId: generation.courseId,
    name: 'Midterm',
    date: '2027-03-01',
    bookletCount: generation.booklets.length,
    currentGenerationId: generation.id,
    createdAt: 0,
    updatedAt: 0,
  };
}
