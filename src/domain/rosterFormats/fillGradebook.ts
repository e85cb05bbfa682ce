import { groupBy } from '../common/collections';
import { type Points, toDecimal } from '../common/points';
import type { RosterEntry } from '../course/roster';
import { normalizeStudentNumber } from '../course/studentNumber';
import type { GradedResult } from '../grading/gradeExam';
import { isScoreComplete, type Score } from '../grading/scoreResult';
import type { RosterColumns } from './detectColumns';
import type { Gradebook } from './gradebook';
import { readRosterEntry } from './readRosterRows';

interface GradebookChoices {
  columns: RosterColumns;
  /** Null adds a column headed `newHeading`. */
  gradeColumnIndex: number | null;
  newHeading: string;
  /** Scores are scaled to this total. */
  maxPoints: Points;
}

export interface UnfilledStudent extends RosterEntry {
  reason: 'notInGradebook' | 'incomplete' | 'noResult';
}

interface FilledGradebook {
  rows: string[][];
  filledCount: number;
  /** The number of grades already in the column that are changed or cleared. */
  replacedCount: number;
  unfilledStudents: UnfilledStudent[];
}

function formatGrade(points: Points, gradebook: Gradebook): string {
  return toDecimal(points).toFixed(2).replace('.', gradebook.decimalSeparator);
}

function scaleScore(score: Score, maxPoints: Points): Points {
  return score.maxPoints === 0 ? 0 : Math.round((score.points * maxPoints) / score.maxPoints);
}

/** Copies the cells of each row, with the new column inserted if one was chosen. */
function copyRows(gradebook: Gradebook, choices: GradebookChoices): string[][] {
  return gradebook.rows.map((row, rowIndex) => {
    const cells = [...row.cells];
    if (choices.gradeColumnIndex !== null || rowIndex < gradebook.headerIndex) return cells;
    let newCell = row === gradebook.maxPointsRow ? formatGrade(choices.maxPoints, gradebook) : '';
    if (rowIndex === gradebook.headerIndex) newCell = choices.newHeading;
    while (cells.length < gradebook.newColumnIndex) cells.push('');
    cells.splice(gradebook.newColumnIndex, 0, newCell);
    return cells;
  });
}

/** Fills one column. An incomplete result is blank, and a row without a result is unchanged. */
export function fillGradebook(
  gradebook: Gradebook,
  gradedResults: readonly GradedResult[],
  choices: GradebookChoices,
): FilledGradebook {
  const rows = copyRows(gradebook, choices);
  const filled: FilledGradebook = { rows, filledCount: 0, replacedCount: 0, unfilledStudents: [] };
  const columnIndex = choices.gradeColumnIndex ?? gradebook.newColumnIndex;
  const getNumber = ({ result }: GradedResult) => normalizeStudentNumber(result.studentNumber);
  const resultsByNumber = groupBy(gradedResults, getNumber);
  const matchedNumbers = new Set<string>();

  gradebook.rows.forEach((row, rowIndex) => {
    if (rowIndex <= gradebook.headerIndex || row === gradebook.maxPointsRow) return;
    const entry = readRosterEntry(row, choices.columns);
    const number = normalizeStudentNumber(entry.number);
    const results = number ? resultsByNumber.get(number) : undefined;
    if (!results) {
      if (number || entry.name) filled.unfilledStudents.push({ ...entry, reason: 'noResult' });
      return;
    }
    matchedNumbers.add(number);
    const [{ score }] = results;
    const isFinal = results.length === 1 && isScoreComplete(score);
    const grade = isFinal ? formatGrade(scaleScore(score, choices.maxPoints), gradebook) : '';
    const previousGrade = rows[rowIndex].at(columnIndex) ?? '';
    if (/\w/.test(previousGrade) && previousGrade !== grade) filled.replacedCount++;
    rows[rowIndex][columnIndex] = grade;
    if (isFinal) filled.filledCount++;
    else filled.unfilledStudents.push({ ...entry, reason: 'incomplete' });
  });

  const missingStudents = gradedResults
    .filter(gradedResult => !matchedNumbers.has(getNumber(gradedResult)))
    .map(({ result, student }) => ({
      number: result.studentNumber,
      name: student?.name ?? '',
      reason: 'notInGradebook' as const,
    }));
  return { ...filled, unfilledStudents: [...missingStudents, ...filled.unfilledStudents] };
}
