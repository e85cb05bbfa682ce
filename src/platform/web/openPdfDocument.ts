import type { PDFDocumentProxy } from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import openJpegUrl from 'pdfjs-dist/wasm/openjpeg.wasm?url';

/** Serves the JPEG 2000 decoder from the app's own bundle, where its file name has a hash. */
class BundledWasmFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    if (filename !== 'openjpeg.wasm') throw new Error(`${filename} is not bundled`);
    const response = await fetch(openJpegUrl);
    return new Uint8Array(await response.arrayBuffer());
  }
}

/** Opens a PDF with pdf.js, which is loaded on first use. The caller destroys the document. */
export async function openPdfDocument(bytes: Uint8Array): Promise<PDFDocumentProxy> {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
  return pdfjs.getDocument({
    // pdf.js transfers the buffer to its worker, so it gets a copy.
    data: bytes.slice(),
    isEvalSupported: false,
    WasmFactory: BundledWasmFactory,
  }).promise;
}
