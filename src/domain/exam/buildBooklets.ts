import { createRange, groupBy } from '../common/collections';
import { type RandomSource, shuffleItems } from '../common/random';
import { moveWrittenItemsLast } from './items';
import { BOOKLET_LETTERS, type ExamItem, type GenerationContent } from './records';

/** At worst one order in four is unused, so this many draws all miss with probability 1e-25. */
const MAX_DRAW_COUNT = 200;

interface BookletOptions {
  bookletCount: number;
  shufflesOptions: boolean;
}

function rotateLeft<Item>(items: readonly Item[], shift: number): Item[] {
  return items.map((_, index) => items[(index + shift) % items.length]);
}

/** Returns `order`, where `order[printedIndex]` is an item's index. Items stay within their group. */
function permuteGroups(groups: number[][], permute: (group: number[]) => number[]): number[] {
  const order: number[] = [];
  for (const group of groups) {
    permute(group).forEach((itemIndex, index) => (order[group[index]] = itemIndex));
  }
  return order;
}

function buildQuestionOrders(items: ExamItem[], bookletCount: number, random: RandomSource) {
  const getShape = (index: number) => `${items[index].type}:${items[index].optionCount}`;
  const groups = [...groupBy(createRange(items.length), getShape).values()].map(group =>
    shuffleItems(group, random),
  );
  const orders: number[][] = [];
  const isUsed = (order: number[]) => orders.some(other => other.join() === order.join());
  for (const shift of createRange(bookletCount)) {
    // Rotating a shuffled group gives each of its items another number in every booklet.
    let order = permuteGroups(groups, group => rotateLeft(group, shift));
    // Rotations repeat when every group has fewer items than there are booklets.
    for (let drawCount = 0; isUsed(order) && drawCount < MAX_DRAW_COUNT; drawCount++) {
      order = permuteGroups(groups, group => shuffleItems(group, random));
    }
    orders.push(order);
  }
  return orders;
}

/** Returns an option order for each booklet, with the key on another letter where possible. */
function buildOptionOrders(item: ExamItem, options: BookletOptions, random: RandomSource) {
  const authoredOrder = createRange(item.optionCount);
  const bookletIndexes = createRange(options.bookletCount);
  if (!options.shufflesOptions || item.type !== 'mc' || item.keepOptionOrder) {
    return bookletIndexes.map(() => authoredOrder);
  }
  const shuffledOrder = shuffleItems(authoredOrder, random);
  const shifts = shuffleItems(authoredOrder, random);
  return bookletIndexes.map(index => rotateLeft(shuffledOrder, shifts[index % shifts.length]));
}

/**
 * Booklet A prints `orderedItems` as given, with written answers last. The others exchange only
 * items of the same type and option count, so that one answer sheet serves every booklet.
 */
export function buildBooklets(
  orderedItems: readonly ExamItem[],
  options: BookletOptions,
  random: RandomSource,
): GenerationContent {
  const items = moveWrittenItemsLast(orderedItems);
  const optionOrders = items.map(item => buildOptionOrders(item, options, random));
  const questionOrders = buildQuestionOrders(items, options.bookletCount, random);
  const booklets = questionOrders.map((order, bookletIndex) => ({
    letter: BOOKLET_LETTERS[bookletIndex],
    entries: order.map(itemIndex => ({
      itemId: items[itemIndex].id,
      optionOrder: optionOrders[itemIndex][bookletIndex],
    })),
  }));
  return { items, booklets };
}
