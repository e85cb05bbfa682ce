import * as z from 'zod';
import { createRequiredTextSchema } from '../common/validation';

const MAX_EVIDENCE_TITLE_LENGTH = 160;

export const evidenceFormSchema = z.object({
  title: createRequiredTextSchema(MAX_EVIDENCE_TITLE_LENGTH),
  outcomeIds: z.array(z.string()).min(1, 'accreditation.evidence.outcomeRequired'),
});

export type EvidenceFormValues = z.infer<typeof evidenceFormSchema>;

export function getEvidenceExtension({ mimeType }: { mimeType: string }): string {
  return mimeType === 'image/jpeg' ? 'jpg' : mimeType.split('/')[1];
}

/** PDF readers accept this many bytes before the header and after the end marker. */
const PDF_MARKER_RANGE = 1024;
/** PNG, JPEG, GIF, WebP, and HEIC or AVIF. */
const PICTURE_SIGNATURE =
  /^(?:\x89PNG|\xff\xd8\xff|GIF8|RIFF[\s\S]{4}WEBP|[\s\S]{4}ftyp(?:hei[cx]|mif1|avif))/;

/** Tells a file's type from its content, whatever its name says. */
export function detectEvidenceType(bytes: Uint8Array): 'pdf' | 'picture' | null {
  const head = String.fromCharCode(...bytes.subarray(0, PDF_MARKER_RANGE));
  if (PICTURE_SIGNATURE.test(head)) return 'picture';
  return head.includes('%PDF-') && !head.startsWith('PK') ? 'pdf' : null;
}

/** False for a truncated file, which a renderer may open with pages missing. */
export function hasPdfEndMarker(bytes: Uint8Array): boolean {
  let endOffset = bytes.length;
  // Some scanners pad their files with zeros.
  while (bytes[endOffset - 1] === 0) endOffset--;
  const tail = bytes.subarray(Math.max(0, endOffset - PDF_MARKER_RANGE), endOffset);
  return String.fromCharCode(...tail).includes('%%EOF');
}
