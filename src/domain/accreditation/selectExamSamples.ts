import { getScoreRatio } from '../analysis/ranking';
import { groupBy } from '../common/collections';
import type { ExamGeneration } from '../exam/records';
import type { GradedExam, GradedResult } from '../grading/gradeExam';
import { isScoreComplete } from '../grading/scoreResult';

type SampleKind = 'best' | 'middle' | 'weakest';

interface ExamSamples {
  /** The generation that most students sat. */
  generation: ExamGeneration;
  /** No result appears twice, so a class of one or two has fewer than three. */
  samples: { kind: SampleKind; gradedResult: GradedResult }[];
}

/** Chooses the sheets that represent an exam. Returns null while no result is complete. */
export function selectExamSamples({ gradedResults, generations }: GradedExam): ExamSamples | null {
  const completeResults = gradedResults.filter(({ score }) => isScoreComplete(score));
  const [ranked = []] = [
    ...groupBy(completeResults, ({ result }) => result.generationId).values(),
  ].sort((first, second) => second.length - first.length);
  const generation = generations.find(({ id }) => id === ranked.at(0)?.result.generationId);
  if (!generation) return null;

  ranked.sort((first, second) => getScoreRatio(second.score) - getScoreRatio(first.score));
  const samples: ExamSamples['samples'] = [];
  function addSample(kind: SampleKind, rankIndex: number): void {
    const ratio = getScoreRatio(ranked[rankIndex].score);
    const tiedResults = ranked.filter(
      candidate =>
        getScoreRatio(candidate.score) === ratio &&
        !samples.some(sample => sample.gradedResult === candidate),
    );
    // A result that was typed in has no picture of its sheet.
    const scannedResult = tiedResults.find(({ result }) => result.pages.length > 0);
    samples.push({ kind, gradedResult: scannedResult ?? tiedResults[0] });
  }
  addSample('best', 0);
  if (ranked.length > 2) addSample('middle', Math.floor(ranked.length / 2));
  if (ranked.length > 1) addSample('weakest', ranked.length - 1);
  return { generation, samples };
}
