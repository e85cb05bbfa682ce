// A character at the very end is escaped whenever the text that follows could complete a token.
const SPECIAL_CHARACTER = /[$*`]|\\(?=[\\$*`<!()[\]]|$)|<(?=\/?(?:b|i|sub|sup|code)>)|!(?=\[)/g;

/** Returns markup that displays `text` literally. */
export function escapeMarkup(text: string): string {
  return text.replace(SPECIAL_CHARACTER, '\\$&');
}
