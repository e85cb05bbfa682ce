const MAX_TEX_LENGTH = 4000;

/** A formula never holds its own bracket delimiters, which keeps a search for formulas linear. */
function createTexSource(excludedEscapes: string, excludedCharacters = ''): string {
  return `(?:[^\\\\${excludedCharacters}]|\\\\[^${excludedEscapes}]){1,${MAX_TEX_LENGTH}}?`;
}

// These are regular expression sources, with no capturing groups.
export const DISPLAY_FORMULA = String.raw`\$\$${createTexSource('[\\]', '$')}\$\$|\\\[${createTexSource('[\\]')}\\\]`;
export const BRACKETED_FORMULA = String.raw`\\\(${createTexSource('()')}\\\)`;
/** No space inside either dollar sign and no digit after the last, so "$5 and $10" is text. */
export const DOLLAR_FORMULA = String.raw`\$(?!\s)(?:${createTexSource('()', '$\\n')})??(?:[^\s\\$]|\\[^\s()])\$(?!\d)`;

export const PICTURE = String.raw`!\[[^[\]\n]*\]\(picture:[\w-]+ [1-9]\d{0,3}x[1-9]\d{0,3}\)`;
export const ESCAPE = '\\\\[\\\\$*`<!]';
export const CODE = '```[^`\\n]*\\n[^]*?\\n```|`[^`\\n]+`';
export const STYLE_TAG = '</?(?:b|i|sub|sup|code)>';

/** Splits a match of one of the formula patterns. `tex` is empty when the formula is blank. */
export function parseFormula(source: string): { tex: string; isDisplayed: boolean } {
  const isDisplayed = source.startsWith('$$') || source.startsWith('\\[');
  const delimiterLength = isDisplayed || source[0] === '\\' ? 2 : 1;
  const tex = source.slice(delimiterLength, -delimiterLength).replaceAll('\u00a0', ' ').trim();
  // Trimming must not cut the control space "\ " in half.
  return { tex: tex.endsWith('\\') ? `${tex} ` : tex, isDisplayed };
}
