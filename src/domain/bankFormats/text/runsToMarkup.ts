import { createRichTextBuilder, type RichTextBuilder } from '../../richText/createRichTextBuilder';
import { formatMarkup } from '../../richText/formatMarkup';
import {
  BRACKETED_FORMULA,
  DISPLAY_FORMULA,
  DOLLAR_FORMULA,
  parseFormula,
} from '../../richText/markupSyntax';
import type { Picture, TextStyle } from '../../richText/richText';

/** Stricter than markup about single dollar signs, because "$a.$b" may be source code. */
export const IMPORTED_FORMULA = `${DISPLAY_FORMULA}|${BRACKETED_FORMULA}|${DOLLAR_FORMULA}(?![\\w({])`;

const FORMULAS = new RegExp(IMPORTED_FORMULA, 'g');
export const PICTURE_CHARACTER = '\ufffc';

/** A stretch of imported text in one style. A picture's `text` is PICTURE_CHARACTER. */
export interface TextRun {
  text: string;
  style?: TextStyle;
  /** Set where formula delimiters are ordinary characters, as in code. */
  isLiteral?: boolean;
  picture?: Picture;
}

function addFormula(builder: RichTextBuilder, { 0: source, index, input }: RegExpExecArray): void {
  const { tex, isDisplayed } = parseFormula(source);
  // Moodle's older TeX filter set $$…$$ inside the line, and many banks still rely on that.
  const before = input.slice(Math.max(0, index - 2), index);
  const after = input.slice(index + source.length, index + source.length + 2);
  const hasOwnLine =
    /(^|\n) ?$/.test(before) && /^ ?(\n|$)/.test(after) && /\n/.test(before + after);
  builder.addFormula(tex, isDisplayed && (source[0] === '\\' || hasOwnLine));
}

/** Finds the formulas in `runs`, where an editor may have split one across several elements. */
export function runsToMarkup(runs: readonly TextRun[]): string {
  const text = runs
    .map(run => (run.isLiteral ? run.text.replace(/[$\\]/g, '_') : run.text))
    .join('');
  const formulas = [...text.matchAll(FORMULAS)].filter(
    ([source]) => !source.includes(PICTURE_CHARACTER),
  );
  const builder = createRichTextBuilder();
  let formulaIndex = 0;
  let offset = 0;
  let runStart = 0;

  for (const run of runs) {
    const runEnd = runStart + run.text.length;
    while (offset < runEnd) {
      const formula = formulas.at(formulaIndex);
      if (formula?.index === offset) {
        addFormula(builder, formula);
        offset += formula[0].length;
        formulaIndex++;
        continue;
      }
      const end = Math.min(runEnd, formula?.index ?? runEnd);
      if (run.picture) builder.addBlock(run.picture);
      else builder.addText(run.text.slice(offset - runStart, end - runStart), run.style);
      offset = end;
    }
    runStart = runEnd;
  }
  return formatMarkup(builder.build());
}
