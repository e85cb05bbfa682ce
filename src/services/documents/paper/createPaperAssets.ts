import {
  PATH_UNITS_PER_EM,
  type TypesetFormula,
  type TypesetSpan,
  type TypesetText,
} from '../../../domain/richText/typesetText';
import { typesetMarkup } from '../../richText/typesetMarkup';
import { UserFacingError } from '../../userFacingError';
import type { RecordReader } from '../../workspace/recordReader';
import type { DocumentContext } from '../documentContext';
import type { PdfDocument } from '../pdf/createPdfDocument';
import type { FontFace, PdfForm, PdfPicture } from '../pdf/types';
import { COLORS } from './box';
import { listGlyphs } from './formulaGlyphs';

/** TeX can draw outside a formula's box, as \rlap and \smash do. */
const CLIP_MARGIN_EM = 20;

export function getSpanFace({ isCode, isBold, isItalic }: TypesetSpan): FontFace {
  if (isCode) return 'mono';
  if (isBold) return isItalic ? 'boldItalic' : 'bold';
  return isItalic ? 'italic' : 'regular';
}

export type PaperAssets = ReturnType<typeof createPaperAssets>;

/** Embeds each font face, picture, formula and formula glyph once, however many booklets use it. */
export function createPaperAssets(
  pdf: PdfDocument,
  context: DocumentContext,
  readFile: RecordReader['readFile'],
) {
  const picturesByFileId = new Map<string, PdfPicture>();
  const glyphFormsByOutline = new Map<string, PdfForm>();

  async function embedPicture(fileId: string): Promise<void> {
    if (picturesByFileId.has(fileId)) return;
    const file = await readFile(fileId);
    if (!file) throw new UserFacingError('exams.errors.pictureMissing');
    picturesByFileId.set(fileId, await pdf.embedPicture(file.bytes));
  }

  return {
    /** Typesets `markup`, and embeds whatever is needed to draw it. */
    async loadText(markup: string): Promise<TypesetText> {
      const text = await typesetMarkup(markup, context.loadFont);
      for (const block of text) {
        if (block.kind === 'picture') await embedPicture(block.fileId);
        if (block.kind !== 'paragraph') continue;
        await pdf.loadFaces(
          block.inlines.filter(inline => inline.kind === 'text').map(getSpanFace),
        );
      }
      return text;
    },

    getPicture(fileId: string): PdfPicture {
      const picture = picturesByFileId.get(fileId);
      if (!picture) throw new Error(`loadText has not embedded fileId ${fileId}`);
      return picture;
    },

    /** The form is in path units, with its origin at the left end of the baseline. */
    createFormulaForm(formula: TypesetFormula): PdfForm {
      const extent =
        (Math.max(formula.width, formula.height + formula.depth) + CLIP_MARGIN_EM) *
        PATH_UNITS_PER_EM;
      const bounds = { x: -extent, y: -extent, width: 2 * extent, height: 2 * extent };
      return pdf.createForm(bounds, canvas => {
        for (const { x, y, outline } of listGlyphs(formula)) {
          const form =
            glyphFormsByOutline.get(outline) ??
            pdf.createForm(bounds, glyph => glyph.drawPath(`M0 0${outline}`, { fill: COLORS.ink }));
          glyphFormsByOutline.set(outline, form);
          canvas.drawForm(form, { x, y });
        }
      });
    },
  };
}
