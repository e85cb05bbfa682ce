import type { Font } from '@pdf-lib/fontkit';
import { texToText } from '../../domain/richText/texToText';
import type { TypesetInline } from '../../domain/richText/typesetText';
import type { FontLoader } from '../../platform/types/files';

const MAX_CACHED_FORMULAS = 2000;

const formulaCache = new Map<string, TypesetInline>();
const textFonts = new WeakMap<FontLoader, Font>();

function getCacheKey(tex: string, isDisplayed: boolean): string {
  return `${Number(isDisplayed)}${tex}`;
}

async function loadTextFont(loadFont: FontLoader): Promise<Font> {
  const { default: fontkit } = await import('@pdf-lib/fontkit');
  const font = textFonts.get(loadFont) ?? fontkit.create(await loadFont('DejaVuSans.ttf'));
  textFonts.set(loadFont, font);
  return font;
}

async function convertFormula(
  tex: string,
  isDisplayed: boolean,
  loadFont: FontLoader,
  textFont: Font | null = null,
): Promise<TypesetInline> {
  const { convertTex, TextFontRequiredError } = await import('./texEngine');
  try {
    return { kind: 'formula', label: texToText(tex), ...convertTex(tex, isDisplayed, textFont) };
  } catch (error) {
    if (error instanceof TextFontRequiredError) {
      return convertFormula(tex, isDisplayed, loadFont, await loadTextFont(loadFont));
    }
    const formulaError = error instanceof Error ? error.message : String(error);
    return { kind: 'text', text: tex.replace(/\s+/g, ' '), isCode: true, formulaError };
  }
}

export function getCachedFormula(tex: string, isDisplayed: boolean): TypesetInline | undefined {
  return formulaCache.get(getCacheKey(tex, isDisplayed));
}

/** Loads MathJax on first use. Invalid `tex` resolves a span that has a `formulaError`. */
export async function typesetFormula(
  tex: string,
  isDisplayed: boolean,
  loadFont: FontLoader,
): Promise<TypesetInline> {
  const cached = getCachedFormula(tex, isDisplayed);
  if (cached) return cached;
  const inline = await convertFormula(tex, isDisplayed, loadFont);
  if (formulaCache.size >= MAX_CACHED_FORMULAS) formulaCache.clear();
  formulaCache.set(getCacheKey(tex, isDisplayed), inline);
  return inline;
}
