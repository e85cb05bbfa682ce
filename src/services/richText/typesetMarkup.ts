import { parseMarkup } from '../../domain/richText/parseMarkup';
import type { FormulaSource, RichText } from '../../domain/richText/richText';
import { texToText } from '../../domain/richText/texToText';
import type { TypesetBlock, TypesetInline, TypesetText } from '../../domain/richText/typesetText';
import type { FontLoader } from '../../platform/types/files';
import { getCachedFormula, typesetFormula } from './typesetFormula';

type FormulaResolver = (formula: FormulaSource, isDisplayed: boolean) => TypesetInline | undefined;

/** A formula that `resolveFormula` does not know is approximated as text and listed as pending. */
function resolveFormulas(richText: RichText, resolveFormula: FormulaResolver) {
  const pending: { formula: FormulaSource; isDisplayed: boolean }[] = [];

  function toInline(formula: FormulaSource, isDisplayed: boolean): TypesetInline {
    const inline = resolveFormula(formula, isDisplayed);
    if (inline) return inline;
    pending.push({ formula, isDisplayed });
    return { kind: 'text', text: texToText(formula.tex) };
  }

  const text = richText.map((block): TypesetBlock => {
    if (block.kind === 'picture') return block;
    if (block.kind === 'paragraph') {
      const inlines = block.inlines.map(inline =>
        inline.kind === 'formula' ? toInline(inline, false) : inline,
      );
      return { kind: 'paragraph', inlines };
    }
    const formula = toInline(block.formula, true);
    return formula.kind === 'formula'
      ? { kind: 'display', formula }
      : { kind: 'paragraph', inlines: [formula] };
  });
  return { text, pending };
}

/** Typesets synchronously from the cache, for a screen to show until `typesetRichText` resolves. */
export function typesetFromCache(richText: RichText): { text: TypesetText; isComplete: boolean } {
  const { text, pending } = resolveFormulas(richText, ({ tex }, isDisplayed) =>
    getCachedFormula(tex, isDisplayed),
  );
  return { text, isComplete: pending.length === 0 };
}

export async function typesetRichText(
  richText: RichText,
  loadFont: FontLoader,
): Promise<TypesetText> {
  const inlines = new Map<FormulaSource, TypesetInline>();
  const resolveAll = () => resolveFormulas(richText, formula => inlines.get(formula));
  for (const { formula, isDisplayed } of resolveAll().pending) {
    inlines.set(formula, await typesetFormula(formula.tex, isDisplayed, loadFont));
  }
  return resolveAll().text;
}

/** `loadFont` is called only for a formula with a character that the TeX fonts lack. */
export function typesetMarkup(markup: string, loadFont: FontLoader): Promise<TypesetText> {
  return typesetRichText(parseMarkup(markup), loadFont);
}
