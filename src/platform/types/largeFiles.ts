export interface InputFile {
  name: string;
  byteLength: number;
  /** `end` is exclusive, and at most `byteLength`. Calls must not overlap. */
  readRange(start: number, end: number): Promise<Uint8Array>;
  /** Deletes the temporary copy. */
  release(): Promise<void>;
}

/** A temporary file, which ends with either `shareFile` or `discardFile`. */
export interface OutputFile {
  appendBytes(bytes: Uint8Array): Promise<void>;
  /** Resolves false when the user closes the share sheet without choosing a destination. */
  shareFile(): Promise<boolean>;
  discardFile(): Promise<void>;
}

/** Reads and writes files in parts, because a backup can be larger than a phone's free memory. */
export interface LargeFileAccess {
  /** Resolves null when the user cancels. */
  pickInputFile(): Promise<InputFile | null>;
  createOutputFile(name: string): Promise<OutputFile>;
}
