import { getCurrentGeneration } from '../../src/domain/exam/examState';
import type { AnswerKeyEntry } from '../../src/domain/grading/answerKey';
import { createBlankResult } from '../../src/domain/grading/createBlankResult';
import type { GradedExam } from '../../src/domain/grading/gradeExam';
import type { SheetAnswer } from '../../src/domain/grading/records';
import { markGenerationExported } from '../../src/services/exams/generations';
import { loadGradedExams } from '../../src/services/grading/loadGradedExam';
import { setAbsences } from '../../src/services/grading/results';
import { writeResults } from '../../src/services/grading/writeResults';
import { type SimulatedResponse, simulateResponse } from '../camera/simulateResponses';
import type { SheetMarks } from '../sheets/renderFilledSheet';
import type { DemoContext, DemoStep, DemoStudent } from './demoContext';
import { type DemoSheet, scanDemoSheets } from './scanDemoSheets';

const FULL_SCORER_COUNT = 2;
const MIDTERM_ABSENTEE_INDEX = 17;
const QUIZ_ABSENTEE_INDEXES = [17, 31];

/** By index among those who sat the midterm. An error in the number makes a second student missing. */
const SHEET_FAULTS = new Map<number, (marks: SheetMarks) => Partial<SheetMarks>>([
  [4, ({ answers }) => ({ answers: addDoubtfulMarks(answers) })],
  [23, () => ({ booklet: null })],
  [42, ({ studentNumber }) => ({ studentNumber: studentNumber.replace(/\d(\d)$/, '9$1') })],
]);
const UNMARKED_SHEET_INDEXES = [8, 12, 27];
const OTHER_SCANNED_INDEXES = [1, 2, 16];

type Responder = (entry: AnswerKeyEntry, student: DemoStudent) => SimulatedResponse;

/** Adds a double mark and a tick. */
function addDoubtfulMarks(answers: SheetMarks['answers']): SheetMarks['answers'] {
  return answers.map((answer, index) => {
    if (index === 3) return [1, 3];
    return index === 10 ? [{ index: 2, style: 'tick' }] : answer;
  });
}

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
    return {
      marks: { name: student.name, studentNumber: student.number, booklet, answers: responses },
      result,
    };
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

/** Has full scorers, a weak outcome, an item that ignores ability and one that looks miskeyed. */
function createMidtermResponder(
  { random, outcomes }: DemoContext,
  midterm: GradedExam,
  fullScorers: DemoStudent[],
): Responder {
  const choiceItems = getCurrentGeneration(midterm)!.items.filter(item => item.type === 'mc');
  const [miskeyedItem, weakItem] = [choiceItems[6], choiceItems[11]];
  return (entry, student) => {
    const { item, acceptedOptionIndexes } = entry;
    const ability = Math.min(student.ability, 0.85);
    if (fullScorers.includes(student)) return simulateResponse(entry, Infinity, random);
    if (item === weakItem)
      return simulateResponse(entry, random() < 0.35 ? Infinity : -Infinity, random);
    if (item !== miskeyedItem) {
      const isWeakOutcome = item.outcomeIds.includes(outcomes[2].id);
      return simulateResponse(entry, ability + (isWeakOutcome ? -0.08 : 0.13), random);
    }
    const distractorIndex = (acceptedOptionIndexes[0] + 1) % item.optionCount;
    if (ability > 0.55) return [entry.optionOrder.indexOf(distractorIndex)];
    return simulateResponse(entry, -Infinity, random);
  };
}

async function seedMidterm(context: DemoContext, midterm: GradedExam): Promise<void> {
  const attendees = context.students.filter((_, index) => index !== MIDTERM_ABSENTEE_INDEX);
  const provisionalIndexes = [...SHEET_FAULTS.keys(), ...UNMARKED_SHEET_INDEXES];
  const byAbility = attendees
    .filter((_, index) => !provisionalIndexes.includes(index))
    .sort((first, second) => second.ability - first.ability);
  const respond = createMidtermResponder(context, midterm, byAbility.slice(0, FULL_SCORER_COUNT));
  const sheets = simulateSheets(context, midterm, attendees, respond).map(
    ({ marks, result }, index) => ({
      result,
      marks: { ...marks, ...SHEET_FAULTS.get(index)?.(marks) },
      hasUnmarkedAnswers: UNMARKED_SHEET_INDEXES.includes(index),
    }),
  );

  // Pictures take time, so only a few sheets have one. A strong, a middling and a weak one are among them.
  const sampleStudents = [
    byAbility[0],
    byAbility[byAbility.length >> 1],
    byAbility[byAbility.length - 1],
  ];
  const scannedIndexes = [
    ...provisionalIndexes,
    ...OTHER_SCANNED_INDEXES,
    ...sampleStudents.map(student => attendees.indexOf(student)),
  ];
  await saveResults(
    context,
    sheets.filter((_, index) => !scannedIndexes.includes(index)),
  );
  await scanDemoSheets(
    context,
    sheets.filter((_, index) => scannedIndexes.includes(index)),
  );
}

export const seedResults: DemoStep = async context => {
  for (const gradedExam of await loadGradedExams(context.workspace, context.course.id)) {
    if (gradedExam.exam.name === 'Quiz 1') await seedQuiz(context, gradedExam);
    if (gradedExam.exam.name === 'Midterm') await seedMidterm(context, gradedExam);
  }
};
