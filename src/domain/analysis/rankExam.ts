import type { Points } from '../common/points';
import { sortByText } from '../common/text';
import type { Student } from '../course/records';
import type { GradedExam, GradedResult } from '../grading/gradeExam';
import { listMissingStudents } from '../grading/missingStudents';
import { isScoreComplete, type Score } from '../grading/scoreResult';
import { summarizeValues, type Summary } from './descriptiveStatistics';
import { getScoreRatio, rankEntries } from './ranking';

export interface StudentIdentity {
  studentNumber: string;
  /** Null when the course has never had this student number. */
  student: Student | null;
}

interface BaseStanding extends StudentIdentity {
  id: string;
}

export interface RankedStanding extends BaseStanding, Pick<GradedResult, 'result' | 'score'> {
  status: 'graded';
  rank: number;
}

export interface IncompleteStanding extends BaseStanding, Pick<GradedResult, 'result' | 'score'> {
  status: 'incomplete';
}

interface MissingStanding extends BaseStanding {
  status: 'absent' | 'excused' | 'noSheet';
}

type UnrankedStanding = IncompleteStanding | MissingStanding;

/** Where one student stands in one exam. */
export type Standing = RankedStanding | UnrankedStanding;

export interface ExamRanking {
  gradedExam: GradedExam;
  /** Equal scores share a rank, and are ordered by student number. */
  ranked: RankedStanding[];
  /** Incomplete results, and then the roster's students who have no result. */
  unranked: UnrankedStanding[];
  /** The highest total among the ranked results. */
  maxPoints: Points;
  /** Of the ranked scores, each scaled to `maxPoints`. Null when there are none. */
  summary: Summary | null;
}

export function scaleScore(score: Score, maxPoints: Points): Points {
  return score.maxPoints === maxPoints ? score.points : getScoreRatio(score) * maxPoints;
}

export function rankExam(gradedExam: GradedExam): ExamRanking {
  const complete: Omit<RankedStanding, 'rank'>[] = [];
  const unranked: UnrankedStanding[] = [];
  const gradedResults = sortByText(gradedExam.gradedResults, ({ result }) => result.studentNumber);
  for (const { result, student, score } of gradedResults) {
    const standing = { id: result.id, studentNumber: result.studentNumber, student, result, score };
    if (isScoreComplete(score)) complete.push({ ...standing, status: 'graded' });
    else unranked.push({ ...standing, status: 'incomplete' });
  }
  for (const { student, status } of listMissingStudents(gradedExam)) {
    const { id, number } = student;
    unranked.push({ id, studentNumber: number, student, status: status ?? 'noSheet' });
  }

  const ranked = rankEntries(
    complete,
    (first, second) => getScoreRatio(second.score) - getScoreRatio(first.score),
  );
  const maxPoints = ranked.reduce((max, { score }) => Math.max(max, score.maxPoints), 0);
  const summary = summarizeValues(ranked.map(({ score }) => scaleScore(score, maxPoints)));
  return { gradedExam, ranked, unranked, maxPoints, summary };
}

/** The mean score from 0 to 1, or null when no result is complete. */
export function getMeanRatio({ summary, maxPoints }: ExamRanking): number | null {
  return summary && getScoreRatio({ points: summary.mean, maxPoints });
}
