import { strToU8, zlibSync } from 'fflate';
import type { PaperSize } from '../../../domain/settings/records';
import { createYielder } from '../../createYielder';
import type { DocumentContext } from '../documentContext';
import { type CanvasContent, createCanvas, type PdfCanvas } from './createCanvas';
import { createFontSet } from './createFontSet';
import { createTextMeasurer } from './createTextMeasurer';
import { formatMatrix } from './operators';
import { getPageSize, type Orientation } from './pageSizes';
import type { FontFace, PdfForm, PdfPicture, Point, Size } from './types';

/** Below this length, setting up the compressor costs more than the bytes that it saves. */
const MIN_COMPRESSED_LENGTH = 2048;
const PNG_FIRST_BYTE = 0x89;

interface PdfDocumentOptions {
  title: string;
  /** Defaults to the context's. */
  paperSize?: PaperSize;
  orientation?: Orientation;
  /** The faces to load besides "regular". Defaults to "bold". */
  faces?: FontFace[];
}

export type PdfDocument = Awaited<ReturnType<typeof createPdfDocument>>;

/** Creates an empty PDF. pdf-lib and the fonts are loaded here, on first use. */
export async function createPdfDocument(context: DocumentContext, options: PdfDocumentOptions) {
  const { PDFDocument, PDFName } = await import('pdf-lib');
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(options.title);
  pdf.setCreator('Marksheaf');
  pdf.setLanguage(context.language);
  pdf.setCreationDate(new Date(context.now));

  const fontSet = createFontSet(pdf, context);
  await fontSet.loadFaces(['regular', ...(options.faces ?? ['bold' as const])]);
  const measurer = createTextMeasurer(fontSet);
  const pageSize = getPageSize(options.paperSize ?? context.paperSize, options.orientation);
  const pages: PdfCanvas[] = [];
  const pageContents: CanvasContent[] = [];

  function createStream(operators: string[]) {
    const bytes = strToU8(operators.join('\n'));
    if (bytes.length < MIN_COMPRESSED_LENGTH) return { bytes, filter: {} };
    return { bytes: zlibSync(bytes, { level: 1 }), filter: { Filter: 'FlateDecode' } };
  }

  function writePage({ operators, resources }: CanvasContent): void {
    const flipYAxis = formatMatrix([1, 0, 0, -1, 0, pageSize.height]);
    const { bytes, filter } = createStream([flipYAxis, ...operators]);
    const { node } = pdf.addPage([pageSize.width, pageSize.height]);
    node.set(PDFName.Resources, pdf.context.obj(resources));
    node.set(PDFName.Contents, pdf.context.register(pdf.context.stream(bytes, filter)));
  }

  return {
    ...measurer,
    pageSize,
    /** Every page stays drawable until `save`, so that "page x of y" can be added last. */
    pages: pages as readonly PdfCanvas[],
    loadFaces: fontSet.loadFaces,

    addPage(): PdfCanvas {
      const { canvas, content } = createCanvas(pageSize, fontSet, measurer);
      pages.push(canvas);
      pageContents.push(content);
      return canvas;
    },

    /** Records what `draw` draws, clipped to `bounds`, for use with `drawForm`. */
    createForm(bounds: Size & Partial<Point>, draw: (canvas: PdfCanvas) => void): PdfForm {
      const { x = 0, y = 0, width, height } = bounds;
      const { canvas, content } = createCanvas(bounds, fontSet, measurer);
      draw(canvas);
      const { bytes, filter } = createStream(content.operators);
      const stream = pdf.context.stream(bytes, {
        ...filter,
        Type: 'XObject',
        Subtype: 'Form',
        BBox: [x, y, x + width, y + height],
        Resources: content.resources,
      });
      const ref = pdf.context.register(stream);
      return { kind: 'form', name: `X${ref.objectNumber}`, ref };
    },

    /** Embeds a JPEG or a PNG. A JPEG is copied as it is; a PNG is decoded, which is slower. */
    async embedPicture(bytes: Uint8Array): Promise<PdfPicture> {
      // pdf-lib reads a JPEG from offset 0 of its buffer, so a view has to be copied.
      const image = await (bytes[0] === PNG_FIRST_BYTE
        ? pdf.embedPng(bytes)
        : pdf.embedJpg(new Uint8Array(bytes)));
      await image.embed();
      const { ref, width, height } = image;
      return { kind: 'picture', name: `X${ref.objectNumber}`, ref, width, height };
    },

    /** Call once, after all drawing. `reportProgress` is awaited after each page. */
    async save(reportProgress?: DocumentContext['reportProgress']): Promise<Uint8Array> {
      const yieldIfDue = createYielder();
      for (const [index, content] of pageContents.entries()) {
        writePage(content);
        await (reportProgress?.(index + 1, pageContents.length) ?? yieldIfDue());
      }
      return pdf.save({ useObjectStreams: false, objectsPerTick: 500 });
    },
  };
}
