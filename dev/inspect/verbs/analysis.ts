import * as z from 'zod';
import { analyzeExam } from '../../../src/domain/analysis/analyzeExam';
import type { ItemAnalysis } from '../../../src/domain/analysis/analyzeVersions';
import { isWeakItem } from '../../../src/domain/analysis/itemFlags';
import type { Statistic } from '../../../src/domain/analysis/itemStatistics';
import { OPTION_LETTERS } from '../../../src/domain/common/optionLetters';
import { toDecimal, toPoints } from '../../../src/domain/common/points';
import { gradeExam } from '../../../src/domain/grading/gradeExam';
import { buildGradingInput, buildMarkedResult } from '../../../test/support/buildGradingInput';
import { buildGeneration, buildItem } from '../../../test/support/buildRecords';
import { printFileResults } from '../printFileResults';

const letterSchema = z.enum(OPTION_LETTERS);
const responseDataSchema = z.object({
  questions: z.array(
    z.object({ id: z.string(), options: z.int(), key: letterSchema, points: z.number() }),
  ),
  students: z.array(z.object({ number: z.string(), answers: z.array(letterSchema.nullable()) })),
});

function toGradingInput({ questions, students }: z.infer<typeof responseDataSchema>) {
  const generation = buildGeneration(
    questions.map(({ id, options, key, points }) =>
      buildItem(id, {
        optionCount: options,
        correctOptionIndex: OPTION_LETTERS.indexOf(key),
        points: toPoints(points),
      }),
    ),
  );
  const results = students.map(({ number, answers }) => {
    const marks = answers.map(letter => letter ?? '');
    return buildMarkedResult(generation, number, marks);
  });
  return buildGradingInput(generation, results);
}

function getValue<Value>(statistic: Statistic<Value> | undefined): Value | null {
  return statistic?.ok ? statistic.value : null;
}

function serializeItem(item: ItemAnalysis) {
  const { entry, statistics } = item;
  const optionCounts = statistics?.all.optionCounts ?? [];
  return {
    id: entry.item.id,
    p: getValue(statistics?.difficulty),
    d: getValue(statistics?.discrimination),
    pointBiserial: getValue(statistics?.itemRestCorrelation),
    flagged: isWeakItem(item),
    counts: {
      ...Object.fromEntries(optionCounts.map((count, index) => [OPTION_LETTERS[index], count])),
      blank: statistics?.all.statusCounts.blank,
    },
    flags: item.flags,
  };
}

/** Analyses JSON files of `questions` and the `students` who answered them. */
export function runVerb(filePaths: string[]): Promise<void> {
  return printFileResults(filePaths, bytes => {
    const responseData = responseDataSchema.parse(JSON.parse(bytes.toString()));
    const { ranked, summary, versions } = analyzeExam(gradeExam(toGradingInput(responseData)));
    return {
      n: ranked.length,
      mean: summary && toDecimal(summary.mean),
      kr20: getValue(versions.at(0)?.reliability)?.kr20 ?? null,
      items: versions.flatMap(version => version.items.map(serializeItem)),
    };
  });
}
