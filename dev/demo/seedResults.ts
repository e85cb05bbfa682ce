import { getCurrentGeneration } from '../../src/domain/exam/examState';
import type { AnswerKeyEntry } from '../../src/domain/grading/answerKey';
import { createBlankResult } from '../../src/domain/grading/createBlankResult';
import type { GradedExam } from '../../src/domain/grading/gradeExam';
import type { SheetAnswer, SheetResult } from '../../src/domain/grading/records';
import { markGenerationExported } from '../../src/services/exams/generations';
import { loadGradedExams } from '../../src/services/grading/loadGradedExam';
import { setAbsences } from '../../src/services/grading/results';
import { writeResults } from '../../src/services/grading/writeResults';
import { type SimulatedResponse, simulateResponse } from '../camera/simulateResponses';
import type { DemoContext, DemoStep, DemoStudent } from './demoContext';

const FULL_SCORER_COUNT = 2;
const MISSING_STUDENT_INDEXES = [17, 43];
const QUIZ_ABSENTEE_INDEXES = [17, 31];

export interface DemoSheet {
  student: DemoStudent;
  responses: SimulatedResponse[];
  result: SheetResult;
}

type Responder = (entry: AnswerKeyEntry, student: DemoStudent) => SimulatedResponse;

function toAnswer({ item }: AnswerKeyEntry, response: SimulatedResponse): SheetAnswer {
  if (typeof response !== 'string')
    return { kind: 'bubbles', markedIndexes: response, needsReview: false };
  return {
    kind: 'written',
    awardedPoints: item.acceptedAnswers.includes(response) ? item.points : 0,
  };
}

function simulateSheets(
  { workspace }: DemoContext,
  gradedExam: GradedExam,
  students: DemoStudent[],
  respond: Responder,
): DemoSheet[] {
  const generation = getCurrentGeneration(gradedExam)!;
  const { entriesByBooklet } = gradedExam.answerKeysByGenerationId.get(generation.id)!;
  return students.map((student, index) => {
    const booklet = generation.booklets[index % generation.booklets.length].letter;
    const entries = entriesByBooklet.get(booklet)!;
    const responses = entries.map(entry => respond(entry, student));
    const result = {
      ...createBlankResult(generation, workspace.createId(), workspace.clock.now()),
      studentNumber: student.number,
      booklet,
      answers: entries.map((entry, answerIndex) => toAnswer(entry, responses[answerIndex])),
    };
    return { student, responses, result };
  });
}

function saveResults({ workspace }: DemoContext, sheets: DemoSheet[]): Promise<void> {
  const added = sheets.map(sheet => sheet.result);
  return workspace.runTransaction(async transaction => {
    await markGenerationExported(workspace, transaction, added[0].generationId);
    writeResults(transaction, { existing: [], removed: [], added });
  });
}

async function seedQuiz(context: DemoContext, quiz: GradedExam): Promise<void> {
  const { workspace, students, random } = context;
  const attendees = students.filter((_, index) => !QUIZ_ABSENTEE_INDEXES.includes(index));
  const respond: Responder = (entry, { ability }) => simulateResponse(entry, ability, random);
  await saveResults(context, simulateSheets(context, quiz, attendees, respond));
  for (const [position, index] of QUIZ_ABSENTEE_INDEXES.entries()) {
    await setAbsences(workspace, {
      exam: quiz.exam,
      studentNumbers: [students[index].number],
      status: position === 0 ? 'absent' : 'excused',
    });
  }
}

/** Has full scorers, one item that does not follow ability, and one that looks miskeyed. */
function createMidtermResponder(
  { random }: DemoContext,
  midterm: GradedExam,
  attendees: DemoStudent[],
): Responder {
  const fullScorers = [...attendees]
    .sort((first, second) => second.ability - first.ability)
    .slice(0, FULL_SCORER_COUNT);
  const choiceItems = getCurrentGeneration(midterm)!.items.filter(item => item.type === 'mc');
  const [miskeyedItem, weakItem] = [choiceItems[6], choiceItems[11]];
  return (entry, student) => {
    const { item, acceptedOptionIndexes } = entry;
    if (fullScorers.includes(student)) return simulateResponse(entry, Infinity, random);
    if (item === weakItem) return simulateResponse(entry, 0.6 - student.ability / 4, random);
    if (item !== miskeyedItem)
      return simulateResponse(entry, Math.min(student.ability, 0.9), random);
    const distractorIndex = (acceptedOptionIndexes[0] + 1) % item.optionCount;
    return simulateResponse(
      { ...entry, acceptedOptionIndexes: [distractorIndex] },
      student.ability + 0.2,
      random,
    );
  };
}

async function seedMidterm(context: DemoContext, midterm: GradedExam): Promise<void> {
  const attendees = context.students.filter((_, index) => !MISSING_STUDENT_INDEXES.includes(index));
  const respond = createMidtermResponder(context, midterm, attendees);
  await saveResults(context, simulateSheets(context, midterm, attendees, respond));
}

export const seedResults: DemoStep = async context => {
  for (const gradedExam of await loadGradedExams(context.workspace, context.course.id)) {
    if (gradedExam.exam.name === 'Quiz 1') await seedQuiz(context, gradedExam);
    if (gradedExam.exam.name === 'Midterm') await seedMidterm(context, gradedExam);
  }
};
