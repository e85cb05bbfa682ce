import type { FileAccess, FileContent, FilePickerOptions, PickedFile } from '../types/files';

/** The browser reads the object URL after the click returns. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function toPickedFile(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  return {
    name: file.name,
    mimeType: file.type,
    byteLength: file.size,
    uri,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    release: async () => URL.revokeObjectURL(uri),
  };
}

function pickFiles({ mimeTypes = [], allowsMultiple = false }: FilePickerOptions = {}) {
  return new Promise<PickedFile[]>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    input.multiple = allowsMultiple;
    input.addEventListener('change', () => resolve([...(input.files ?? [])].map(toPickedFile)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function downloadFile({ name, mimeType, bytes }: FileContent): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

export const webFileAccess: FileAccess = {
  pickFiles,
  pickPhotos: options => pickFiles({ ...options, mimeTypes: ['image/*'] }),
  shareFile: downloadFile,
};
