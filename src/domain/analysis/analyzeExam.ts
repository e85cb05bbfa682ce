import { groupBy } from '../common/collections';
import type { Points } from '../common/points';
import { BOOKLET_LETTERS, type BookletLetter } from '../exam/records';
import type { GradedExam } from '../grading/gradeExam';
import { analyzeVersions, type VersionAnalysis } from './analyzeVersions';
import { buildHistogram, computeMean, type HistogramBin } from './descriptiveStatistics';
import { type ExamRanking, rankExam, scaleScore } from './rankExam';
import { getScoreRatio } from './ranking';

interface BookletMean {
  letter: BookletLetter;
  studentCount: number;
  meanPoints: Points;
}

export interface ExamAnalysis extends ExamRanking {
  histogram: HistogramBin[];
  bookletMeans: BookletMean[];
  versions: VersionAnalysis[];
}

function computeBookletMeans({ ranked, maxPoints }: ExamRanking): BookletMean[] {
  const standingsByBooklet = groupBy(ranked, ({ result }) => result.booklet);
  return BOOKLET_LETTERS.flatMap(letter => {
    const points = standingsByBooklet.get(letter)?.map(({ score }) => scaleScore(score, maxPoints));
    return points ? [{ letter, studentCount: points.length, meanPoints: computeMean(points) }] : [];
  });
}

/** Every statistic of one exam, over its complete results. */
export function analyzeExam(gradedExam: GradedExam): ExamAnalysis {
  const ranking = rankExam(gradedExam);
  return {
    ...ranking,
    histogram: buildHistogram(ranking.ranked.map(({ score }) => getScoreRatio(score))),
    bookletMeans: computeBookletMeans(ranking),
    versions: analyzeVersions(gradedExam),
  };
}
