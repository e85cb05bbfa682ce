import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useRef, useState } from 'react';
import { createRange } from '../../domain/common/collections';
import type { PdfPreviewProps } from '../types/files';
import { openPdfDocument } from './openPdfDocument';

const MAX_RENDER_WIDTH_PX = 1400;
/** Leaves room to zoom. Browsers draw jagged text when they shrink a canvas by more than this. */
const MAX_OVERSAMPLING = 2;
const A4_ASPECT_RATIO = 210 / 297;

interface PdfPageProps {
  pdf: PDFDocumentProxy;
  pageNumber: number;
  onError(error: unknown): void;
}

function PdfPageCanvas({ pdf, pageNumber, onError }: PdfPageProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    let isMounted = true;
    async function renderPage() {
      const page = await pdf.getPage(pageNumber);
      const canvas = canvasRef.current;
      if (!isMounted || !canvas) return;
      const renderWidth = Math.min(
        MAX_RENDER_WIDTH_PX,
        canvas.clientWidth * devicePixelRatio * MAX_OVERSAMPLING,
      );
      const scale = renderWidth / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await page.render({ canvas, viewport }).promise;
    }
    renderPage().catch(error => isMounted && onError(error));
    return () => {
      isMounted = false;
    };
  }, [pdf, pageNumber, onError]);
  return <canvas ref={canvasRef} className="absolute h-full w-full object-contain" />;
}

/** Holds a canvas only while in view, so that a document of 300 pages uses the memory of two. */
function PdfPage(props: PdfPageProps) {
  const frameRef = useRef<HTMLDivElement>(null);
  const [isInView, setIsInView] = useState(false);
  useEffect(() => {
    const observer = new IntersectionObserver(entries =>
      setIsInView(entries[entries.length - 1].isIntersecting),
    );
    if (frameRef.current) observer.observe(frameRef.current);
    return () => observer.disconnect();
  }, []);
  return (
    <div
      ref={frameRef}
      className="relative mx-auto mb-4 max-w-[800px]"
      style={{ aspectRatio: A4_ASPECT_RATIO }}
    >
      {isInView && <PdfPageCanvas {...props} />}
    </div>
  );
}

export function PdfPreview({ bytes, accessibilityLabel, onError }: PdfPreviewProps) {
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  useEffect(() => {
    const opening = openPdfDocument(bytes).catch(error => {
      onError(error);
      return null;
    });
    void opening.then(setPdf);
    return () => void opening.then(opened => opened?.destroy());
  }, [bytes, onError]);

  return (
    <div
      role="document"
      aria-label={accessibilityLabel}
      tabIndex={0}
      className="min-h-0 flex-1 overflow-y-auto p-4"
    >
      {pdf &&
        createRange(pdf.numPages, 1).map(pageNumber => (
          <PdfPage key={pageNumber} pdf={pdf} pageNumber={pageNumber} onError={onError} />
        ))}
    </div>
  );
}
