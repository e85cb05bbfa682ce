import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createRange, groupBy } from '../../../src/domain/common/collections';
import { createSeededRandom } from '../../../src/domain/common/random';
import { buildBooklets } from '../../../src/domain/exam/buildBooklets';
import type { ExamItem } from '../../../src/domain/exam/records';
import { type AnswerKeyEntry, buildAnswerKey } from '../../../src/domain/grading/answerKey';
import { buildItem } from '../../support/buildRecords';

const itemLists = fc
  .array(
    fc.constantFrom<Partial<ExamItem>>(
      {},
      { keepOptionOrder: true },
      { optionCount: 2 },
      { type: 'tf', optionCount: 2 },
      { type: 'short', optionCount: 0, correctOptionIndex: null },
    ),
    { minLength: 1, maxLength: 12 },
  )
  .map(shapes => shapes.map((shape, index) => buildItem(`item-${index}`, shape)));

function generateBooklets(
  items: ExamItem[],
  bookletCount: number,
  seed: number,
  shufflesOptions = true,
) {
  const content = buildBooklets(items, { bookletCount, shufflesOptions }, createSeededRandom(seed));
  return [...buildAnswerKey(content).entriesByBooklet.values()];
}

function assertForAllExams(assertExam: (booklets: AnswerKeyEntry[][], items: ExamItem[]) => void) {
  fc.assert(
    fc.property(itemLists, fc.integer({ min: 1, max: 4 }), fc.integer(), (items, count, seed) => {
      assertExam(generateBooklets(items, count, seed), items);
    }),
    { seed: 11, numRuns: 500 },
  );
}

const getShape = (item: ExamItem) => `${item.type}${item.optionCount}`;
const listItemIds = (entries: AnswerKeyEntry[]) => entries.map(({ item }) => item.id);
const buildUniformItems = (count: number) =>
  createRange(count).map(index => buildItem(`item-${index}`));

test('every booklet has each item once', () => {
  assertForAllExams((booklets, items) => {
    const expectedIds = items.map(({ id }) => id).sort();
    for (const entries of booklets) expect(listItemIds(entries).sort()).toEqual(expectedIds);
  });
});

test('every entry has each option once', () => {
  assertForAllExams(booklets => {
    for (const { item, optionOrder } of booklets.flat()) {
      expect([...optionOrder].sort()).toEqual(createRange(item.optionCount));
    }
  });
});

test('booklets have as many different orders as are possible', () => {
  assertForAllExams((booklets, items) => {
    const possibleCount = [...groupBy(items, getShape).values()]
      .flatMap(group => createRange(group.length, 1))
      .reduce((product, factor) => product * factor);
    const orders = new Set(booklets.map(entries => listItemIds(entries).join()));
    expect(orders.size).toBe(Math.min(booklets.length, possibleCount));
  });
});

test('entries at one index have the same type and option count in every booklet', () => {
  assertForAllExams(booklets => {
    const shapes = booklets.map(entries => entries.map(({ item }) => getShape(item)).join());
    expect(new Set(shapes).size).toBe(1);
  });
});

test('written answers come last', () => {
  assertForAllExams(([entries]) => {
    expect(entries.map(({ item }) => item.type).join()).not.toMatch(/short,(mc|tf)/);
  });
});

test('true/false and keep-order options are never shuffled', () => {
  assertForAllExams(booklets => {
    const fixedEntries = booklets
      .flat()
      .filter(({ item }) => item.type === 'tf' || item.keepOptionOrder);
    for (const { item, optionOrder } of fixedEntries) {
      expect(optionOrder).toEqual(createRange(item.optionCount));
    }
  });
});

test('no question has the same number in two booklets', () => {
  const booklets = generateBooklets(buildUniformItems(20), 4, 3);
  const placements = booklets.flatMap(entries =>
    listItemIds(entries).map((id, index) => `${id}@${index}`),
  );
  expect(new Set(placements).size).toBe(80);
});

test('keys that are all A in the bank are spread over every letter', () => {
  const [entries] = generateBooklets(buildUniformItems(200), 1, 5);
  const entriesByKey = groupBy(entries, ({ optionOrder }) => optionOrder.indexOf(0));
  for (const index of createRange(4)) expect(entriesByKey.get(index)?.length).toBeGreaterThan(30);
});

test('options keep their order when shuffling is off', () => {
  const entries = generateBooklets(buildUniformItems(10), 2, 5, false).flat();
  expect(new Set(entries.map(({ optionOrder }) => optionOrder.join()))).toEqual(
    new Set(['0,1,2,3']),
  );
});
