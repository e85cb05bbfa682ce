import type { Font } from '@pdf-lib/fontkit';
import { texToText } from '../../domain/richText/texToText';
import type { TypesetInline } from '../../domain/richText/typesetText';
import type { FontLoader } from '../../platform/types/files';

const MAX_CACHED_FORMULAS = 2000;
const NON_ASCII = /[\u0080-\uffff]/;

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

export function getCachedFormula(tex: string, isDisplayed: boolean): TypesetInline | undefined {
  return formulaCache.get(getCacheKey(tex, isDisplayed));
}

/** Loads MathJax on first use. Invalid `tex` resolves a span that has a `formulaError`. */
export async function typesetFormula(
  tex: string,
  isDisplayed: boolean,
  loadFont: FontLoader,
): Promise<TypesetInline> {
  let inline = getCachedFormula(tex, isDisplayed);
  if (inline) return inline;

  const { convertTex } = await import('./texEngine');
  const textFont = NON_ASCII.test(tex) ? await loadTextFont(loadFont) : null;
  try {
    inline = { kind: 'formula', label: texToText(tex), ...convertTex(tex, isDisplayed, textFont) };
  } catch (error) {
    const formulaError = error instanceof Error ? error.message : String(error);
    inline = { kind: 'text', text: tex.replace(/\s+/g, ' '), isCode: true, formulaError };
  }

  if (formulaCache.size >= MAX_CACHED_FORMULAS) formulaCache.clear();
  formulaCache.set(getCacheKey(tex, isDisplayed), inline);
  return inline;
}
