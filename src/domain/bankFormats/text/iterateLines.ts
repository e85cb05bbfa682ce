/** Yields the lines of `text` that are not blank, without holding them all in memory. */
export function* iterateLines(text: string, ignoredLine: RegExp) {
  let followsBlankLine = false;
  for (const [, line, lineBreaks] of text.matchAll(/([^\n]+)(\n*)/g)) {
    if (line.trim() === '') followsBlankLine = true;
    else if (!ignoredLine.test(line)) {
      yield { line, followsBlankLine };
      followsBlankLine = false;
    }
    if (lineBreaks.length > 1) followsBlankLine = true;
  }
}
