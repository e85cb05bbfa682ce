import { createRange } from '../../src/domain/common/collections';
import { BOOKLET_LETTERS } from '../../src/domain/exam/records';
import type { PaperSize } from '../../src/domain/settings/records';
import { buildSheetLayout } from '../../src/domain/sheet/buildSheetLayout';
import type { SheetLayout } from '../../src/domain/sheet/layout';

export const SAMPLE_HEADING = {
  course: { code: 'MAT101', name: 'Calculus I' },
  exam: { name: 'Midterm', date: '2027-03-15' },
  generation: { id: 'sample', sequenceNumber: 1 },
};

interface SampleLayoutOptions {
  /** For each question; 0 is a short answer. */
  optionCounts: number[];
  studentNumbers?: string[];
  bookletCount?: number;
  paperSize?: PaperSize;
  examId?: string;
}

/** Builds a layout of the given shape without a workspace. */
export function buildSampleLayout({
  optionCounts,
  studentNumbers = [],
  bookletCount = 2,
  paperSize = 'a4',
  examId = 'sample-exam',
}: SampleLayoutOptions): SheetLayout {
  const items = optionCounts.map((optionCount, index) => ({
    id: `item-${index}`,
    type: optionCount === 0 ? ('short' as const) : ('mc' as const),
    optionCount,
  }));
  const entries = items.map(item => ({
    itemId: item.id,
    optionOrder: createRange(item.optionCount),
  }));
  const booklets = BOOKLET_LETTERS.slice(0, bookletCount).map(letter => ({ letter, entries }));
  const generation = { id: `${examId}-generation`, examId, items, booklets };
  const result = buildSheetLayout({ generation, studentNumbers, paperSize });
  if (!result.ok) throw new Error(`buildSheetLayout failed with cause=${result.cause}`);
  return result.value;
}
