export interface TextSelection {
  start: number;
  end: number;
}

export interface Snippet {
  before: string;
  /** When present, the snippet wraps the selection; otherwise it replaces the selection. */
  after?: string;
  /** TeX gets its own dollar signs when the cursor is not in a formula. */
  isTex?: boolean;
}

function isInsideFormula(textBeforeCursor: string): boolean {
  const tokens = textBeforeCursor.match(/\\[^]|\$\$?/g) ?? [];
  return tokens.filter(token => /^(\$|\\[()[\]])/.test(token)).length % 2 === 1;
}

/** Returns the new text, with the cursor where typing continues. */
export function insertSnippet(text: string, { start, end }: TextSelection, snippet: Snippet) {
  const head = text.slice(0, start);
  const tail = text.slice(end);
  const isInFormula = isInsideFormula(head) && /\$|\\[)\]]/.test(tail);
  const delimiter = snippet.isTex && !isInFormula ? '$' : '';
  const wrappedText = snippet.after === undefined ? '' : text.slice(start, end);
  const beforeCursor = head + delimiter + snippet.before + wrappedText;
  return {
    text: beforeCursor + (snippet.after ?? '') + delimiter + tail,
    selection: { start: beforeCursor.length, end: beforeCursor.length },
  };
}
