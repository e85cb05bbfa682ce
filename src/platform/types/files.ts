export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** A file that the user chose. Nothing is read until asked for, so its size can be checked first. */
export interface PickedFile {
  name: string;
  mimeType: string;
  byteLength: number;
  /** A file: or blob: URI for native decoders, valid until `release`. */
  uri: string;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the temporary copy. */
  release(): Promise<void>;
}

export interface FilePickerOptions {
  /** MIME types such as "image/*" or "application/pdf". Omitted for any file. */
  mimeTypes?: string[];
  allowsMultiple?: boolean;
}

export interface FileAccess {
  /** Opens the file browser. Resolves an empty list when the user cancels. */
  pickFiles(options?: FilePickerOptions): Promise<PickedFile[]>;
  /** Opens the photo library. Resolves an empty list when the user cancels. */
  pickPhotos(options?: Pick<FilePickerOptions, 'allowsMultiple'>): Promise<PickedFile[]>;
  /** Opens the share sheet on a phone, and downloads in a browser. */
  shareFile(file: FileContent): Promise<void>;
}

export type FontFileName =
  | 'DejaVuSans.ttf'
  | 'DejaVuSans-Bold.ttf'
  | 'DejaVuSans-Oblique.ttf'
  | 'DejaVuSans-BoldOblique.ttf'
  | 'DejaVuSansMono.ttf';

export type FontLoader = (fileName: FontFileName) => Promise<Uint8Array>;

export interface PdfPreviewProps {
  bytes: Uint8Array;
  accessibilityLabel: string;
  onError(error: unknown): void;
}
