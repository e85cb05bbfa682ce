import { createRange } from '../common/collections';
import { normalizeStudentNumber } from '../course/studentNumber';
import type { BookletLetter } from '../exam/records';
import type { SheetAnswer } from '../grading/records';
import type { GroupReading, SheetReading } from './reading';

/** Stands in a student number for a column that is blank or has several marks. */
export const UNREAD_CHARACTER = '?';

type NumberDoubt =
  | 'blank'
  /** A column between two marked ones is empty. */
  | 'gap'
  /** A column has a double, faint or hidden mark. */
  | 'unclear'
  /** Clearly marked, but not on the roster. */
  | 'unknown';

export interface PageInterpretation {
  /** In the roster's spelling when it is on the roster. */
  studentNumber: string;
  numberDoubt: NumberDoubt | null;
  /** True on a named sheet, where the number cannot have been mismarked by the student. */
  isNumberPrinted: boolean;
  booklet: BookletLetter | null;
  bookletDoubt: 'blank' | 'unclear' | null;
  /** One for each question of the exam; those on other pages are `missing`. */
  answers: SheetAnswer[];
}

/** The result of `indexByStudentNumber`. */
type RosterIndex = ReadonlyMap<string, { number: string }>;

/** The value of the one filled bubble, or null for a blank or a double. */
export function getMarkedValue({ group, markedIndexes }: GroupReading): string | null {
  return markedIndexes.length === 1 ? group.bubbles[markedIndexes[0]].value : null;
}

function isPartOfLongerNumber(markedNumber: string, roster: RosterIndex): boolean {
  return [...roster.keys()].some(
    number => number !== markedNumber && number.includes(markedNumber),
  );
}

function interpretNumber(
  { groups }: SheetReading,
  roster: RosterIndex,
): Pick<PageInterpretation, 'studentNumber' | 'numberDoubt'> {
  const columns = groups.filter(({ group }) => group.kind === 'digit');
  const isMarked = columns.map(column => column.markedIndexes.length > 0);
  const hasAnyDoubt = columns.some(column => column.doubt !== null);
  if (!isMarked.includes(true)) {
    return { studentNumber: '', numberDoubt: hasAnyDoubt ? 'unclear' : 'blank' };
  }

  const usedColumns = columns.slice(isMarked.indexOf(true), isMarked.lastIndexOf(true) + 1);
  const markedNumber = normalizeStudentNumber(
    usedColumns.map(column => getMarkedValue(column) ?? UNREAD_CHARACTER).join(''),
  );
  const student = roster.get(markedNumber);
  const studentNumber = student?.number ?? markedNumber;
  if (usedColumns.some(column => column.doubt !== null)) {
    return { studentNumber, numberDoubt: 'unclear' };
  }
  if (usedColumns.some(column => column.markedIndexes.length === 0)) {
    return { studentNumber, numberDoubt: 'gap' };
  }
  // A trace in an unused column matters only when it could complete another student's number.
  if (hasAnyDoubt && (!student || isPartOfLongerNumber(markedNumber, roster))) {
    return { studentNumber, numberDoubt: 'unclear' };
  }
  return { studentNumber, numberDoubt: student ? null : 'unknown' };
}

function interpretBooklet({
  groups,
  layout,
}: SheetReading): Pick<PageInterpretation, 'booklet' | 'bookletDoubt'> {
  const reading = groups.find(({ group }) => group.kind === 'booklet');
  if (!reading) return { booklet: layout.bookletLetters[0], bookletDoubt: null };
  const booklet = layout.bookletLetters.find(letter => letter === getMarkedValue(reading)) ?? null;
  if (reading.doubt !== null) return { booklet, bookletDoubt: 'unclear' };
  return { booklet, bookletDoubt: booklet === null ? 'blank' : null };
}

function interpretAnswers({ groups, layout, pageIndex }: SheetReading): SheetAnswer[] {
  const answers = createRange(layout.questionCount).map((): SheetAnswer => ({ kind: 'missing' }));
  for (const { group, markedIndexes, doubt } of groups) {
    if (group.kind !== 'answer') continue;
    answers[group.index] = { kind: 'bubbles', markedIndexes, needsReview: doubt !== null };
  }
  for (const { questionIndex } of layout.pages[pageIndex].writeInBoxes) {
    answers[questionIndex] = { kind: 'written', awardedPoints: null };
  }
  return answers;
}

export function interpretReading(reading: SheetReading, roster: RosterIndex): PageInterpretation {
  return {
    ...interpretNumber(reading, roster),
    isNumberPrinted: reading.isNamed,
    ...interpretBooklet(reading),
    answers: interpretAnswers(reading),
  };
}
