import type { FileAccess, FilePickerOptions, PickedFile } from '../types/files';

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

export function chooseFiles({ mimeTypes = [], allowsMultiple = false }: FilePickerOptions = {}) {
  return new Promise<File[]>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    input.multiple = allowsMultiple;
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function pickFiles(options?: FilePickerOptions): Promise<PickedFile[]> {
  return (await chooseFiles(options)).map(toPickedFile);
}

export function downloadBlob(name: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

export const webFileAccess: FileAccess = {
  pickFiles,
  pickPhotos: options => pickFiles({ ...options, mimeTypes: ['image/*'] }),
  shareFile: async ({ name, mimeType, bytes }) =>
    downloadBlob(name, new Blob([bytes as BlobPart], { type: mimeType })),
};
