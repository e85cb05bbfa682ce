import { createSeededRandom } from '../../src/domain/common/random';
import { buildBooklets } from '../../src/domain/exam/buildBooklets';
import { DEFAULT_PAPER_SETTINGS, type ExamItem } from '../../src/domain/exam/records';
import type { PaperInput } from '../../src/services/documents/paper/paperContext';
import { buildCourse, buildGeneration } from './buildRecords';

export function buildPaperInput(
  items: ExamItem[],
  { bookletCount = 1, ...overrides }: Partial<PaperInput> & { bookletCount?: number } = {},
): PaperInput {
  const options = { bookletCount, shufflesOptions: true };
  return {
    course: buildCourse(),
    exam: { name: 'Midterm', date: '2027-04-12' },
    generation: buildGeneration(items, buildBooklets(items, options, createSeededRandom(1))),
    settings: DEFAULT_PAPER_SETTINGS,
    penaltyDivisor: null,
    isLargePrint: false,
    readFile: async () => null,
    ...overrides,
  };
}
