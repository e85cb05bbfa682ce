import { IMPORTED_FORMULA } from '../text/runsToMarkup';

const ESCAPE = String.raw`\\[\\~=#{}:n]`;
/** Text that authors leave unescaped: HTML tags, character references, "C#" and "F#". */
const INCIDENTAL_SYNTAX = String.raw`<\w+(?: [\w-]+="[^"<>]*")+ ?/?>|&#\w+;|[^%\w][CF]#(?=[\s}])`;
const ESCAPES = new RegExp(ESCAPE, 'g');
const ESCAPES_AND_FORMULAS = new RegExp(`${ESCAPE}|${IMPORTED_FORMULA}`, 'g');
const MASKED_PARTS = new RegExp(`${ESCAPE}|${IMPORTED_FORMULA}|${INCIDENTAL_SYNTAX}`, 'g');
/** Two dollar signs in different answers, as in {=$# ~$?}, enclose no formula. */
const FALSE_FORMULA = /^\$[^]*(\s~|\n\s*=|\s=\$)/;

/** GIFT source, and a copy of equal length in which only real control characters remain. */
export interface GiftText {
  source: string;
  syntax: string;
}

function maskPart(part: string): string {
  if (FALSE_FORMULA.test(part)) return part.replace(ESCAPES, '__');
  return /[CF]#$/.test(part) ? `${part[0]}__` : '_'.repeat(part.length);
}

export function createGiftText(source: string): GiftText {
  return { source, syntax: source.replace(MASKED_PARTS, maskPart) };
}

export function sliceGiftText({ source, syntax }: GiftText, start: number, end?: number): GiftText {
  return { source: source.slice(start, end), syntax: syntax.slice(start, end) };
}

function unescapePart(part: string): string {
  if (part.length === 2) return part === '\\n' ? '\n' : part[1];
  // A formula with a bare brace was typed as TeX, where "\{" and "\\" mean something else.
  const isTypedAsTex = /[{}]/.test(part.replace(ESCAPES, ''));
  return part.replace(/\\(n[a-z]|[^])/g, (escape, character: string) => {
    if (isTypedAsTex) return character === '=' ? character : escape;
    if (character === 'n') return ' ';
    return '\\~=#{}:'.includes(character) ? character : escape;
  });
}

/** Removes GIFT's escapes, but leaves TeX commands such as "\neq" inside formulas. */
export function unescapeGift(source: string): string {
  return source.replace(ESCAPES_AND_FORMULAS, unescapePart).trim();
}
