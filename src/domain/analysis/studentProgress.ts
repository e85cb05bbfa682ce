import type { AttendanceRate } from '../attendance/attendanceRates';
import { sumBy } from '../common/collections';
import { computeMean, TOLERANCE } from './descriptiveStatistics';
import type { WeightedExam } from './examWeights';
import { type ExamRanking, getMeanRatio, type Standing, type StudentIdentity } from './rankExam';
import { getScoreRatio } from './ranking';

const MIN_OVERALL_RATIO = 0.5;
const MAX_RELATIVE_DROP = 0.2;
const MIN_SESSION_COUNT = 3;

type Concern = 'lowOverall' | 'dropped' | 'missedExam' | 'lowAttendance';

export interface ClassExam extends WeightedExam {
  ranking: ExamRanking;
  /** The exam's weight as a share of the exams that have results, from 0 to 1. */
  share: number;
}

export interface StudentExam extends ClassExam {
  standing: Standing;
}

interface StudentRecord extends StudentIdentity {
  exams: StudentExam[];
  attendance: AttendanceRate | null;
}

export interface StudentProgress extends StudentRecord {
  isOnRoster: boolean;
  /** The weighted mean of the student's complete results. A missed exam is left out, not zero. */
  overallRatio: number | null;
  /** Why the student is falling behind. Empty when they are not. */
  concerns: Concern[];
}

interface CountedResult {
  ratio: number;
  weight: number;
  /** The student's ratio less the class's mean ratio. */
  margin: number;
}

function listCountedResults(exams: readonly StudentExam[]): CountedResult[] {
  return exams.flatMap(({ standing, weight, ranking }) => {
    if (standing.status !== 'graded' || weight === 0 || standing.score.maxPoints === 0) return [];
    const ratio = getScoreRatio(standing.score);
    return [{ ratio, weight, margin: ratio - (getMeanRatio(ranking) ?? 0) }];
  });
}

/** Measured against the class, so that a hard exam does not flag everyone. */
function hasDropped(results: readonly CountedResult[]): boolean {
  if (results.length < 2) return false;
  const margins = results.map(result => result.margin);
  const latestMargin = margins[margins.length - 1];
  const drop = computeMean(margins.slice(0, -1)) - latestMargin;
  return latestMargin < 0 && drop >= MAX_RELATIVE_DROP - TOLERANCE;
}

function hasLowAttendance(attendance: AttendanceRate | null): boolean {
  if (!attendance || attendance.sessionCount < MIN_SESSION_COUNT) return false;
  return attendance.isUnderMinimum;
}

export function assessProgress(record: StudentRecord): StudentProgress {
  const { student, exams, attendance } = record;
  const results = listCountedResults(exams);
  const totalWeight = sumBy(results, result => result.weight);
  const overallRatio =
    totalWeight > 0 ? sumBy(results, result => result.weight * result.ratio) / totalWeight : null;

  const concerns: Concern[] = [];
  if (overallRatio !== null && overallRatio < MIN_OVERALL_RATIO - TOLERANCE) {
    concerns.push('lowOverall');
  }
  if (hasDropped(results)) concerns.push('dropped');
  if (exams.some(({ standing, weight }) => weight > 0 && standing.status === 'absent')) {
    concerns.push('missedExam');
  }
  if (hasLowAttendance(attendance)) concerns.push('lowAttendance');

  const isOnRoster = student?.leftAt === null;
  const hasLeft = student !== null && !isOnRoster;
  return { ...record, isOnRoster, overallRatio, concerns: hasLeft ? [] : concerns };
}

/** True while a result that would count towards the overall score is incomplete. */
export function isOverallProvisional({ exams }: StudentProgress): boolean {
  return exams.some(({ standing, weight }) => weight > 0 && standing.status === 'incomplete');
}
