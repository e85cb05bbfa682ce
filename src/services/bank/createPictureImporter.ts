import { fromBase64 } from '@exodus/bytes/base64.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { getDisplaySize } from '../../domain/bank/questionPictures';
import type { SourceQuestion } from '../../domain/bankFormats/sourceEntry';
import type { ImageSize } from '../../domain/image/greyImage';
import { escapeMarkup } from '../../domain/richText/escapeMarkup';
import { formatPicture, replacePictures } from '../../domain/richText/pictureMarkup';
import type { FileContent } from '../../platform/types/files';
import type { ImageCodec } from '../../platform/types/scanning';

export interface PictureImportOptions {
  images: Pick<ImageCodec, 'normalizePicture'>;
  createId(): string;
  /** Returns the bank's pictures of `byteLength`, so that an identical one keeps its id. */
  listStoredPictures?(byteLength: number): Promise<{ id: string; bytes: Uint8Array }[]>;
}

type DecodedPicture = { fileId: string; size: ImageSize } | null;

/** Decodes each distinct embedded picture once, and collects the files that are new. */
export function createPictureImporter({
  images,
  createId,
  listStoredPictures,
}: PictureImportOptions) {
  const files = new Map<string, FileContent>();
  const decodedByBase64 = new Map<string, DecodedPicture>([['', null]]);

  async function findStoredId(bytes: Uint8Array): Promise<string | undefined> {
    const stored = await listStoredPictures?.(bytes.length);
    return stored?.find(picture => equalBytes(picture.bytes, bytes))?.id;
  }

  async function normalizeBase64(base64: string) {
    const sourceBytes = fromBase64(base64.replace(/\s+/g, ''));
    return { sourceBytes, ...(await images.normalizePicture(sourceBytes)) };
  }

  async function decodePicture(base64: string): Promise<DecodedPicture> {
    const picture = await normalizeBase64(base64).catch(() => null);
    if (!picture) return null;
    const { sourceBytes, bytes, mimeType, ...size } = picture;
    const storedId = (await findStoredId(sourceBytes)) ?? (await findStoredId(bytes));
    const fileId = storedId ?? createId();
    if (!storedId) files.set(fileId, { name: fileId, mimeType, bytes });
    return { fileId, size };
  }

  /** A picture that is linked or unreadable leaves its description and a warning. */
  async function resolvePictures(question: SourceQuestion): Promise<SourceQuestion> {
    for (const { base64 } of question.pictures) {
      if (!decodedByBase64.has(base64)) decodedByBase64.set(base64, await decodePicture(base64));
    }
    const warnings = new Set(question.warnings);
    const resolveMarkup = (markup: string) =>
      replacePictures(markup, ({ fileId, description }) => {
        const embedded = question.pictures[Number(fileId)];
        const decoded = embedded && decodedByBase64.get(embedded.base64);
        if (decoded) {
          const size = getDisplaySize(decoded.size, embedded);
          return formatPicture({ fileId: decoded.fileId, description, ...size });
        }
        warnings.add('missingMedia');
        return escapeMarkup(`[${description || '…'}]`);
      });
    const answers = question.answers.map(answer => ({
      ...answer,
      text: resolveMarkup(answer.text),
    }));
    return { ...question, stem: resolveMarkup(question.stem), answers, warnings };
  }

  return { files, resolvePictures };
}
