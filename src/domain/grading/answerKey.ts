import { indexBy } from '../common/collections';
import type { BookletLetter, ExamGeneration, ExamItem } from '../exam/records';
import type { KeyChange, KeyCorrection } from './records';

/** An item with the key that currently applies to it. */
export interface KeyedItem {
  item: ExamItem;
  /** The item's index in its generation. */
  itemIndex: number;
  acceptedOptionIndexes: number[];
  isVoided: boolean;
  isCreditedToAll: boolean;
}

export interface AnswerKeyEntry extends KeyedItem {
  optionOrder: number[];
}

export interface AnswerKey {
  items: KeyedItem[];
  /** Entries are in printed order. */
  entriesByBooklet: Map<BookletLetter, AnswerKeyEntry[]>;
  penaltyDivisor: number | null;
}

type Correction = Pick<KeyCorrection, 'itemId' | 'change' | 'createdAt' | 'undoneAt'>;

function getCurrentChanges(corrections: readonly Correction[]): Map<string, KeyChange> {
  const activeCorrections = corrections
    .filter(correction => correction.undoneAt === null)
    .sort((first, second) => first.createdAt - second.createdAt);
  return new Map(activeCorrections.map(({ itemId, change }) => [itemId, change]));
}

export function applyKeyChange(item: ExamItem, itemIndex: number, change?: KeyChange): KeyedItem {
  const frozenKey = item.correctOptionIndex === null ? [] : [item.correctOptionIndex];
  return {
    item,
    itemIndex,
    acceptedOptionIndexes: change?.kind === 'accept' ? change.optionIndexes : frozenKey,
    isVoided: change?.kind === 'void',
    isCreditedToAll: change?.kind === 'creditAll',
  };
}

/** Combines a frozen generation with its `corrections`; an item's latest active one applies. */
export function buildAnswerKey(
  generation: Pick<ExamGeneration, 'items' | 'booklets'>,
  corrections: readonly Correction[] = [],
  penaltyDivisor: number | null = null,
): AnswerKey {
  const changes = getCurrentChanges(corrections);
  const items = generation.items.map((item, index) =>
    applyKeyChange(item, index, changes.get(item.id)),
  );
  const itemsById = indexBy(items, ({ item }) => item.id);

  const entriesByBooklet = new Map<BookletLetter, AnswerKeyEntry[]>();
  for (const { letter, entries } of generation.booklets) {
    const keyEntries = entries.map(({ itemId, optionOrder }) => {
      const keyedItem = itemsById.get(itemId);
      if (!keyedItem) throw new Error(`Booklet ${letter} refers to unknown itemId ${itemId}`);
      return { ...keyedItem, optionOrder };
    });
    entriesByBooklet.set(letter, keyEntries);
  }
  return { items, entriesByBooklet, penaltyDivisor };
}
