import type { QuestionType } from '../bank/records';
import { foldText } from '../common/text';
import { FULL_CREDIT, type SourceAnswer } from './sourceEntry';

const TRUE_WORD = /^(true|t|dogru|d|wahr|vrai|verdadero|verdadeiro|vero)\.?$/;
const FALSE_WORD = /^(false|f|yanlis|falsch|faux|falso)\.?$/;
const KEY_LETTER = /^\(?([a-z])(?:\)?\.?$|[.)]\s+(.+))/i;

/** Null for any other text. "Y" is left out: it is yes in English and false in Turkish. */
export function parseTruthValue(text: string): boolean | null {
  const word = foldText(text.trim());
  if (TRUE_WORD.test(word)) return true;
  return FALSE_WORD.test(word) ? false : null;
}

export function getLetterIndex(letter: string): number {
  return letter.toUpperCase().charCodeAt(0) - 'A'.charCodeAt(0);
}

function createKeyedAnswers(texts: readonly string[], keyIndex: number): SourceAnswer[] {
  return texts.map((text, index) => ({ text, credit: index === keyIndex ? FULL_CREDIT : 0 }));
}

export function createTruthAnswers(isTrue: boolean): SourceAnswer[] {
  return createKeyedAnswers(['true', 'false'], isTrue ? 0 : 1);
}

function getWording(text: string): string {
  return foldText(text).replace(/[\s.$\\()]/g, '');
}

/** Returns -1 unless `keyText` names exactly one option, by its letter or by its text. */
function findKeyIndex(keyText: string, options: readonly string[]): number {
  const [, letter, quotedText] = KEY_LETTER.exec(keyText) ?? [];
  const letteredOption = letter ? options[getLetterIndex(letter)] : undefined;
  // Text after the letter must repeat that option, or else the two may disagree.
  if (
    letteredOption !== undefined &&
    (!quotedText || getWording(quotedText) === getWording(letteredOption))
  ) {
    return getLetterIndex(letter);
  }
  const truthValue = letter ? null : parseTruthValue(keyText);
  const index = options.findIndex(
    option => option === keyText || (truthValue !== null && parseTruthValue(option) === truthValue),
  );
  // A small number could be an option's position as well as its text.
  const isAmbiguous = /^\d$/.test(keyText) && Number(keyText) <= options.length;
  return isAmbiguous && Number(keyText) !== index + 1 ? -1 : index;
}

function inferType(keyText: string, options: readonly string[]): QuestionType {
  // A lone letter with no options means that the options were not recognised; "e" is a number.
  if (options.length > 0 || /^[A-Ea-d]$/.test(keyText)) return 'mc';
  return parseTruthValue(keyText) === null ? 'short' : 'tf';
}

/** Reads a key as a person writes it. Returns null when it is not clear what `keyText` means. */
export function resolveWrittenKey(
  keyText: string,
  options: readonly string[],
  type = inferType(keyText, options),
): { type: QuestionType; answers: SourceAnswer[] } | null {
  if (type === 'short') {
    return { type, answers: keyText.split('\n').map(text => ({ text, credit: FULL_CREDIT })) };
  }
  if (keyText === '') return { type, answers: createKeyedAnswers(options, -1) };
  const keyIndex = findKeyIndex(keyText, options);
  if (type === 'mc') {
    const isUnclear = keyIndex < 0 && options.length > 0;
    return isUnclear ? null : { type, answers: createKeyedAnswers(options, keyIndex) };
  }
  const isTrue = parseTruthValue(options[keyIndex] ?? keyText);
  return isTrue === null ? null : { type, answers: createTruthAnswers(isTrue) };
}
