import type { Font } from '@pdf-lib/fontkit';
import type { LiteDocument } from 'mathjax-full/js/adaptors/lite/Document.js';
import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import type { LiteText } from 'mathjax-full/js/adaptors/lite/Text.js';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import { HTMLDocument } from 'mathjax-full/js/handlers/html/HTMLDocument.js';
import { TeX } from 'mathjax-full/js/input/tex.js';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration.js';
import 'mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import 'mathjax-full/js/input/tex/cancel/CancelConfiguration.js';
import 'mathjax-full/js/input/tex/color/ColorConfiguration.js';
import 'mathjax-full/js/input/tex/configmacros/ConfigMacrosConfiguration.js';
import 'mathjax-full/js/input/tex/gensymb/GensymbConfiguration.js';
import 'mathjax-full/js/input/tex/mathtools/MathtoolsConfiguration.js';
import 'mathjax-full/js/input/tex/mhchem/MhchemConfiguration.js';
import 'mathjax-full/js/input/tex/textmacros/TextMacrosConfiguration.js';
import { SVG } from 'mathjax-full/js/output/svg.js';
import { PATH_UNITS_PER_EM, type TypesetFormula } from '../../domain/richText/typesetText';
import { flattenSvg } from './flattenSvg';

// Leaves out the packages that load code, add links or let one formula redefine another's macros.
const PACKAGES = [
  ...['base', 'ams', 'boldsymbol', 'cancel', 'color', 'configmacros'],
  ...['gensymb', 'mathtools', 'mhchem', 'textmacros'],
];
const MACROS = {
  ...Object.fromEntries([...'CNQRZ'].map(letter => [letter, `\\mathbb{${letter}}`])),
  // MathJax's own \tag needs the width of the page, which a formula does not know.
  tag: ['\\qquad\\text{(#1)}', 1],
};
/** Brings the x-height of the TeX fonts close to that of the question font. */
const FORMULA_SCALE = 1.15;
const MAX_FORMULA_SIZE_EM = 300;

export class TextFontRequiredError extends Error {}

/** Draws the characters that the TeX fonts lack as outlines of the question font. */
class OutlineOutput extends SVG<LiteElement, LiteText, LiteDocument> {
  textFont: Font | null = null;

  private layOutText(text: string) {
    let width = 0;
    const glyphs = [...text].map(character => {
      if (!this.textFont) throw new TextFontRequiredError();
      const glyph = this.textFont.glyphForCodePoint(character.codePointAt(0) ?? 0);
      if (glyph.id === 0) throw new Error(`Unsupported character ${character}`);
      const scale = PATH_UNITS_PER_EM / this.textFont.unitsPerEm / FORMULA_SCALE;
      const transform = `translate(${width}) scale(${scale})`;
      width += glyph.advanceWidth * scale;
      return { glyph, transform };
    });
    return { glyphs, width };
  }

  override unknownText(text: string) {
    const paths = this.layOutText(text).glyphs.map(({ glyph, transform }) =>
      this.svg('path', { d: glyph.path.toSVG(), transform }),
    );
    return this.svg('g', { 'data-text': text }, paths);
  }

  override measureTextNode(node: LiteElement) {
    const { width } = this.layOutText(node.attributes['data-text']);
    return { w: width / PATH_UNITS_PER_EM, h: 0.75, d: 0.2 };
  }
}

const input = new TeX<LiteElement, LiteText, LiteDocument>({
  packages: PACKAGES,
  macros: MACROS,
  formatError(_: unknown, error: { message: string }) {
    throw new Error(error.message);
  },
});
const output = new OutlineOutput({ fontCache: 'none' });
const adaptor = liteAdaptor();
const mathDocument = new HTMLDocument(adaptor.createDocument(), adaptor, {
  InputJax: input,
  OutputJax: output,
});

/** Throws an Error that describes the fault when `tex` is invalid. */
export function convertTex(
  tex: string,
  isDisplayed: boolean,
  textFont: Font | null,
): Omit<TypesetFormula, 'kind' | 'label'> {
  output.textFont = textFont;
  // Keeps a word such as "eğer" in one typeface.
  output.options.mtextFont = textFont ? 'question' : '';
  input.reset();
  const container = mathDocument.convert(tex, { display: isDisplayed }) as LiteElement;
  const root = container.children[0] as LiteElement;
  const [, top, width, totalHeight] = String(root.attributes.viewBox)
    .split(' ')
    .map(value => Math.round(Number(value) * FORMULA_SCALE));
  if (!(Math.max(width, totalHeight) <= MAX_FORMULA_SIZE_EM * PATH_UNITS_PER_EM)) {
    throw new Error(`Formula size exceeds ${MAX_FORMULA_SIZE_EM} em`);
  }
  return {
    width: width / PATH_UNITS_PER_EM,
    height: -top / PATH_UNITS_PER_EM,
    depth: (totalHeight + top) / PATH_UNITS_PER_EM,
    path: flattenSvg(root, [FORMULA_SCALE, 0, 0, FORMULA_SCALE, 0, 0]),
  };
}
