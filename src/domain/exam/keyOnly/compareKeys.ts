import { indexBy } from '../../common/collections';
import type { AnswerKey } from '../../grading/answerKey';
import { listItemSets } from '../items';
import type { ExamItem, GenerationContent } from '../records';

/** True when only keys, points or tags differ, so that one's answer sheets serve the other. */
export function hasSameStructure(first: GenerationContent, second: GenerationContent): boolean {
  function serializeStructure({ items, booklets }: GenerationContent): string {
    const itemIndexes = new Map(items.map((item, index) => [item.id, index]));
    return JSON.stringify(
      booklets.map(({ entries }) =>
        entries.map(({ itemId, optionOrder }) => [itemIndexes.get(itemId), optionOrder]),
      ),
    );
  }
  return serializeStructure(first) === serializeStructure(second);
}

/** Lists the answers that `typedItems`, which have the structure of `answerKey`, change. */
export function listChangedAnswers(answerKey: AnswerKey, typedItems: readonly ExamItem[]) {
  return answerKey.items.flatMap(({ item, itemIndex, acceptedOptionIndexes }) => {
    const optionIndex = typedItems[itemIndex].correctOptionIndex;
    const isChanged = optionIndex !== null && optionIndex !== acceptedOptionIndexes[0];
    return isChanged ? [{ itemId: item.id, optionIndex }] : [];
  });
}

/**
 * Gives each typed item the points and tags of its precursor. It takes the id, and with that the
 * corrections, only if no letter of its booklet differs: one letter can agree by chance.
 */
export function inheritItemDetails(
  typed: GenerationContent,
  previous: GenerationContent,
  previousKey: AnswerKey,
): GenerationContent {
  const keyedItems = indexBy(previousKey.items, ({ item }) => item.id);
  const previousSets = listItemSets(previous);
  const inheritedIds = new Map<string, string>();

  function contradictsKey(item: ExamItem, precursor?: ExamItem): boolean {
    if (precursor?.type !== item.type) return false;
    const currentKey = keyedItems.get(precursor.id)?.acceptedOptionIndexes[0] ?? null;
    return item.optionCount !== precursor.optionCount || item.correctOptionIndex !== currentKey;
  }

  const items = listItemSets(typed).flatMap((itemSet, setIndex) => {
    const precursors = previousSets.at(setIndex) ?? previousSets[0];
    const isOtherPaper = itemSet.some((item, index) => contradictsKey(item, precursors.at(index)));
    return itemSet.map((item, index) => {
      const precursor = precursors.at(index);
      if (precursor?.type !== item.type) return item;
      const { points, topic, outcomeIds } = precursor;
      // An added booklet takes booklet A's points, so that their totals are equal.
      if (setIndex >= previousSets.length) return { ...item, points };
      if (isOtherPaper) return { ...item, points, topic, outcomeIds };
      inheritedIds.set(item.id, precursor.id);
      return precursor;
    });
  });
  const booklets = typed.booklets.map(({ letter, entries }) => ({
    letter,
    entries: entries.map(entry => ({
      ...entry,
      itemId: inheritedIds.get(entry.itemId) ?? entry.itemId,
    })),
  }));
  return { items, booklets };
}
