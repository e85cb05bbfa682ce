import type { AnswerKeyEntry } from '../grading/answerKey';
import type { GradedExam } from '../grading/gradeExam';
import { isScoreComplete } from '../grading/scoreResult';
import { splitIntoVersions, type VersionBooklet } from './examVersions';
import { weighExtremeGroups } from './extremeGroups';
import { findItemFlags, type ItemFlag } from './itemFlags';
import {
  type Cohort,
  computeItemStatistics,
  type ItemStatistics,
  type Statistic,
} from './itemStatistics';
import { computeReliability, type Reliability } from './reliability';
import { buildResponseMatrix, type ResponseMatrix } from './responseMatrix';

export interface ItemAnalysis {
  /** `questionNumber` and `entry` are those of the version's first booklet. */
  questionNumber: number;
  entry: AnswerKeyEntry;
  /** Null for an item that is voided or credited to everyone. */
  statistics: ItemStatistics | null;
  flags: ItemFlag[];
}

export interface VersionAnalysis {
  booklets: VersionBooklet[];
  studentCount: number;
  reliability: Statistic<Reliability>;
  items: ItemAnalysis[];
}

/** `concat` copies in bulk, where `flat` would visit each element. */
function concatenate<Value>(arrays: Value[][]): Value[] {
  return new Array<Value>().concat(...arrays);
}

/** Returns a function that computes an item's statistics over every version that holds it. */
function createItemPool(matrices: readonly ResponseMatrix[]) {
  const cohorts = new Map<string, Cohort>();
  return (itemId: string): ItemStatistics | null => {
    const sources = matrices.filter(matrix => matrix.answersByItemId.has(itemId));
    if (sources.length === 0) return null;
    const cohortKey = sources.map(matrix => matrices.indexOf(matrix)).join();
    const cohort = cohorts.get(cohortKey) ?? {
      ...weighExtremeGroups(concatenate(sources.map(matrix => matrix.scoreRatios))),
      rightCounts: concatenate(sources.map(matrix => matrix.rightCounts)),
    };
    cohorts.set(cohortKey, cohort);
    const answers = concatenate(sources.map(matrix => matrix.answersByItemId.get(itemId) ?? []));
    return computeItemStatistics(answers, cohort);
  };
}

/** Analyses the complete results. Reliability is per version; an item pools its versions. */
export function analyzeVersions(gradedExam: GradedExam): VersionAnalysis[] {
  const results = gradedExam.gradedResults.filter(({ score }) => isScoreComplete(score));
  const versions = splitIntoVersions(gradedExam, results);
  const matrices = versions.map(buildResponseMatrix);
  const computePooledStatistics = createItemPool(matrices);

  return versions.map((version, versionIndex) => ({
    booklets: version.booklets,
    studentCount: version.results.length,
    reliability: computeReliability(matrices[versionIndex]),
    items: version.booklets[0].entries.map((entry, index) => {
      const statistics = computePooledStatistics(entry.item.id);
      const flags = statistics ? findItemFlags(entry, statistics) : [];
      return { questionNumber: index + 1, entry, statistics, flags };
    }),
  }));
}
