const NON_ASCII = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case and diacritics for matching, so that "ışık" equals "ISIK". */
export function foldText(text: string): string {
  const lowercase = text.toLowerCase();
  if (!NON_ASCII.test(lowercase)) return lowercase;
  return lowercase.normalize('NFD').replace(COMBINING_MARKS, '').replace(/ı/g, 'i');
}

/**
 * Sorts `items` by folded text with digit runs compared as numbers, so that LO2 precedes LO10.
 * The keys are computed once because `Intl.Collator` crosses JNI per comparison on Android.
 */
export function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map(item => ({
      item,
      key: foldText(getText(item)).replace(/\d+/g, digits => digits.padStart(12, '0')),
    }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
