import { foldText } from '../common/text';

// These patterns are matched against folded text, so Turkish words have no diacritics.
const POSITION_PHRASES = [
  /\b(all|none|both|neither|either|any|each|one|two|some|same as)( of)?( the| these)?( \w+)? (above|below|foregoing|preceding|previous|mentioned)\b/,
  /^(all|none|both|neither|either|any)( of (these|them|those|the (other )?(options|answers|choices|others))\b.*| (the )?(answers |options |choices )?(are|is) (correct|true|false|wrong|right))?\.?$/,
  /\b(options?|answers?|choices?) \(?[a-e]\b|\b(first|last) (two|three) (options|answers|choices)/,
  /\b(yukari|asagi)daki(ler| secenek| sik| cevap)/,
  /^(bunlarin |seceneklerin |siklarin )?(hepsi|hic ?biri(si)?|tumu|her ikisi|ikisi de)\b/,
  /\b[a-e] (sikki|siklari|secenegi|secenekleri)|^(tum|butun) (siklar|secenekler|cevaplar)/,
  /^(only|yalniz|yalnizca|sadece) \(?[a-e]\)?\.?$|^\(?[a-e]\)? only\.?$/,
];
const LETTER = String.raw`\(?[a-e]\)?`;
const LETTER_LIST = new RegExp(
  String.raw`^((both|only|either|neither|hem|ne|yalniz|yalnizca|sadece) )?${LETTER}(,? ?(,|&| and | or | nor | ve | veya | ile | ya da | hem (de )?| ne (de )?) ?${LETTER})+(( [a-z]{2,}){0,3}\.?$|,? (are|but)\b)`,
);

/** True when an option refers to others by position, as "All of the above" and "A and B" do. */
export function hasPositionalOption(options: readonly string[]): boolean {
  return options.some(option => {
    const text = foldText(option.replace(/\*|<\/?[bi]>/g, '')).trim();
    return LETTER_LIST.test(text) || POSITION_PHRASES.some(phrase => phrase.test(text));
  });
}

/** The key follows its text. Removing the key's own option leaves no key. */
export function getKeyAfterRemoval(keyIndex: number | null, removedIndex: number): number | null {
  if (keyIndex === null || keyIndex === removedIndex) return null;
  return keyIndex > removedIndex ? keyIndex - 1 : keyIndex;
}

export function getKeyAfterSwap(keyIndex: number | null, firstIndex: number, secondIndex: number) {
  if (keyIndex === firstIndex) return secondIndex;
  return keyIndex === secondIndex ? firstIndex : keyIndex;
}
