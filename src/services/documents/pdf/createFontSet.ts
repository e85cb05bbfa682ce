import type { Font, GlyphRun } from '@pdf-lib/fontkit';
import type { PDFDocument, PDFFont } from 'pdf-lib';
import type { FontFileName } from '../../../platform/types/files';
import type { DocumentContext } from '../documentContext';
import type { FontFace, PdfResource } from './types';

const FONT_FILES: Record<FontFace, FontFileName> = {
  regular: 'DejaVuSans.ttf',
  bold: 'DejaVuSans-Bold.ttf',
  italic: 'DejaVuSans-Oblique.ttf',
  boldItalic: 'DejaVuSans-BoldOblique.ttf',
  mono: 'DejaVuSansMono.ttf',
};
const REPLACEMENT_CODE_POINT = 0xfffd;
const SPACE_CODE_POINT = 0x20;
const SOFT_HYPHEN_OR_FORMAT_CHARACTER = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/;
const VARIATION_SELECTOR = /[\ufe00-\ufe0f]/;
/** DejaVu has some of these, but unshaped they would print unjoined and in reverse order. */
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export interface EncodedGlyph {
  font: PdfResource;
  /** The glyph's code in the font subset. Empty for an invisible character. */
  hexCode: string;
  /** The advance at font size 1. */
  width: number;
}

interface LoadedFace {
  resource: PdfResource;
  source: Font;
  embedded: PDFFont;
  glyphsByCodePoint: Map<number, EncodedGlyph>;
}

function getCodePoint(character: string): number {
  return character.codePointAt(0) ?? REPLACEMENT_CODE_POINT;
}

/** Maps code points straight to glyphs. OpenType shaping is most of a PDF's cost without a JIT. */
function createUnshapedFont(source: Font): Font {
  const layout = (text: string): Pick<GlyphRun, 'glyphs'> => ({
    glyphs: [...text].map(character => source.glyphForCodePoint(getCodePoint(character))),
  });
  return Object.create(source, { layout: { value: layout } });
}

export type FontSet = ReturnType<typeof createFontSet>;

export function createFontSet(pdf: PDFDocument, context: DocumentContext) {
  const loadedFaces = new Map<FontFace, LoadedFace>();

  async function loadFace(face: FontFace): Promise<void> {
    const { default: fontkit } = await import('@pdf-lib/fontkit');
    const bytes = await context.loadFont(FONT_FILES[face]);
    const source = fontkit.create(bytes);
    pdf.registerFontkit({ create: () => createUnshapedFont(source) });
    const embedded = await pdf.embedFont(bytes, { subset: true });
    const resource = { name: face, ref: embedded.ref };
    loadedFaces.set(face, { resource, source, embedded, glyphsByCodePoint: new Map() });
  }

  function getLoadedFace(face: FontFace): LoadedFace {
    const loadedFace = loadedFaces.get(face);
    if (!loadedFace) throw new Error(`Font face "${face}" is not loaded; list it in \`faces\``);
    return loadedFace;
  }

  function encodeGlyph(codePoint: number, face: FontFace): EncodedGlyph {
    const { resource: font, source, embedded } = getLoadedFace(face);
    const character = String.fromCodePoint(codePoint);
    if (codePoint < SPACE_CODE_POINT) return encodeGlyph(SPACE_CODE_POINT, face);
    if (SOFT_HYPHEN_OR_FORMAT_CHARACTER.test(character) || VARIATION_SELECTOR.test(character)) {
      return { font, hexCode: '', width: 0 };
    }
    if (source.hasGlyphForCodePoint(codePoint) && !RIGHT_TO_LEFT_CHARACTER.test(character)) {
      const hexCode = embedded.encodeText(character).asString();
      return { font, hexCode, width: embedded.widthOfTextAtSize(character, 1) };
    }
    // The regular face covers many symbols that the others lack.
    if (face !== 'regular') return encodeGlyph(codePoint, 'regular');
    context.reportMissingCharacters([character]);
    return encodeGlyph(REPLACEMENT_CODE_POINT, face);
  }

  return {
    async loadFaces(faces: Iterable<FontFace>): Promise<void> {
      for (const face of faces) if (!loadedFaces.has(face)) await loadFace(face);
    },

    encodeText(text: string, face: FontFace = 'regular'): EncodedGlyph[] {
      const { glyphsByCodePoint } = getLoadedFace(face);
      const composedText = /[\u0300-\u036f]/.test(text) ? text.normalize('NFC') : text;
      const glyphs: EncodedGlyph[] = [];
      for (let index = 0; index < composedText.length; index++) {
        const codePoint = composedText.codePointAt(index) ?? REPLACEMENT_CODE_POINT;
        if (codePoint > 0xffff) index++;
        let glyph = glyphsByCodePoint.get(codePoint);
        if (!glyph) {
          glyph = encodeGlyph(codePoint, face);
          glyphsByCodePoint.set(codePoint, glyph);
        }
        glyphs.push(glyph);
      }
      return glyphs;
    },
  };
}
