import { DAY_MS, toIsoDate } from '../../src/domain/common/time';
import {
  ANY_QUESTION,
  EMPTY_BLUEPRINT,
  excludeExams,
  suggestRules,
} from '../../src/domain/exam/blueprint';
import { type Blueprint, DEFAULT_PAPER_SETTINGS } from '../../src/domain/exam/records';
import { scalePoints, STANDARD_TOTAL_POINTS } from '../../src/domain/exam/scalePoints';
import { selectQuestions } from '../../src/domain/exam/selectQuestions';
import { generateExam, reviseExam, saveExam } from '../../src/services/exams/exams';
import { loadQuestionPool } from '../../src/services/exams/loadQuestionPool';
import { savePaperSettings } from '../../src/services/exams/paperSettings';
import type { DemoContext, DemoStep } from './demoContext';

interface DemoExam {
  name: string;
  termDay: number;
  bookletCount: number;
  blueprint: Partial<Blueprint>;
}

function buildExamInput({ course }: DemoContext, exam: DemoExam) {
  const { name, termDay, bookletCount, blueprint } = exam;
  return {
    courseId: course.id,
    details: { name, bookletCount, date: toIsoDate(course.createdAt + termDay * DAY_MS) },
    blueprint: { ...EMPTY_BLUEPRINT, ...blueprint },
  };
}

async function loadDemoPool({ workspace, course }: DemoContext) {
  const pool = await loadQuestionPool(workspace, course.id);
  if (!pool) throw new Error(`Missing demo course ${course.id}`);
  return pool;
}

async function generateDemoExam(context: DemoContext, exam: DemoExam, durationMinutes: number) {
  const { workspace, random } = context;
  const input = buildExamInput(context, exam);
  const selection = selectQuestions(await loadDemoPool(context), input.blueprint, random);
  if (!selection.ok) throw new Error(`Cannot generate ${exam.name}: ${JSON.stringify(selection)}`);
  const examId = await generateExam(workspace, { ...input, questions: selection.value }, random);
  await savePaperSettings(workspace, {
    examId,
    settings: { ...DEFAULT_PAPER_SETTINGS, durationMinutes },
  });
  return examId;
}

function seedQuiz(context: DemoContext): Promise<string> {
  const outcomeId = context.outcomes[0].id;
  const blueprint: Partial<Blueprint> = {
    rules: [
      { ...ANY_QUESTION, outcomeId, type: 'mc', count: 8 },
      { ...ANY_QUESTION, outcomeId, type: 'tf', count: 2 },
    ],
  };
  return generateDemoExam(context, { name: 'Quiz 1', termDay: 24, bookletCount: 1, blueprint }, 20);
}

async function seedMidterm(context: DemoContext): Promise<string> {
  const { workspace, outcomes, random } = context;
  const blueprint: Partial<Blueprint> = {
    rules: [
      ...[5, 7, 4, 4].map((count, index) => ({
        ...ANY_QUESTION,
        outcomeId: outcomes[index].id,
        type: 'mc' as const,
        count,
      })),
      { ...ANY_QUESTION, type: 'tf', count: 3 },
      { ...ANY_QUESTION, type: 'short', count: 2 },
    ],
  };
  const exam = { name: 'Midterm', termDay: 63, bookletCount: 2, blueprint };
  const examId = await generateDemoExam(context, exam, 75);
  const [{ items, booklets }] = await workspace.listRecords('examGeneration', { examId });
  const weights = { mc: 4, tf: 2, short: 7 };
  const weightedItems = items.map(item => ({ ...item, points: weights[item.type] }));
  const scaledItems = scalePoints({ items: weightedItems, booklets }, STANDARD_TOTAL_POINTS);
  await reviseExam(workspace, { examId, items: scaledItems }, random);
  return examId;
}

export const seedExams: DemoStep = async context => {
  await seedQuiz(context);
  const avoidedExamIds = [await seedMidterm(context)];
  const { questions } = excludeExams(await loadDemoPool(context), avoidedExamIds);
  const blueprint = { rules: suggestRules(questions), avoidedExamIds };
  const finalExam = { name: 'Final', termDay: 101, bookletCount: 4, blueprint };
  await saveExam(context.workspace, buildExamInput(context, finalExam), context.random);
};
