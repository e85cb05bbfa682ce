export const MAX_TEX_LENGTH = 4000;

function createTexSource(excludedCharacters: string): string {
  return String.raw`(?:[^\\${excludedCharacters}]|\\[^]){1,${MAX_TEX_LENGTH}}?`;
}

/** Regular expression sources, with no capturing groups. */
export const DISPLAY_FORMULA = String.raw`\$\$${createTexSource('$')}\$\$|\\\[${createTexSource('')}\\\]`;
export const BRACKETED_FORMULA = String.raw`\\\(${createTexSource('')}\\\)`;
/** No space inside either dollar sign and no digit after the last, so "$5 and $10" is text. */
export const DOLLAR_FORMULA = String.raw`\$(?!\s)(?:${createTexSource('$\\n')})??(?:[^\s\\$]|\\\S)\$(?!\d)`;

export const PICTURE = String.raw`!\[[^[\]\n]*\]\(picture:[\w-]+ [1-9]\d{0,3}x[1-9]\d{0,3}\)`;
export const ESCAPE = '\\\\[\\\\$*`<!]';
export const CODE = '```[^`\\n]*\\n[^]*?\\n```|`[^`\\n]+`';
export const STYLE_TAG = '</?(?:b|i|sub|sup|code)>';

/** Returns the TeX of a match of one of the formula patterns. */
export function removeFormulaDelimiters(source: string): string {
  const delimiterLength = source[0] === '$' && source[1] !== '$' ? 1 : 2;
  return source.slice(delimiterLength, -delimiterLength);
}
