import { nameTopics } from '../../domain/bankFormats/categories';
import { convertSourceQuestion } from '../../domain/bankFormats/convertSourceQuestion';
import type { ReadQuestion, SkippedQuestion } from '../../domain/bankFormats/importPreview';
import { parseBankText } from '../../domain/bankFormats/parseBankText';
import {
  BankFormatError,
  type BankRefusalCause,
  MAX_IMPORTED_QUESTIONS,
  type SkipReason,
} from '../../domain/bankFormats/sourceEntry';
import { MAX_FILE_BYTES } from '../../domain/common/fileLimits';
import type { Result } from '../../domain/common/result';
import { decodeText } from '../../domain/files/decodeText';
import { toPlainText } from '../../domain/richText/toPlainText';
import { createYielder } from '../createYielder';
import { createPictureImporter, type PictureImportOptions } from './createPictureImporter';
import type { UnsavedPictures } from './questions';

const MAX_EXCERPT_LENGTH = 300;
const BINARY_SAMPLE_LENGTH = 4096;

/** A file's bytes, or pasted text. */
export type BankSource = Uint8Array | string;

export interface ReadBankOptions extends PictureImportOptions {
  onProgress?(questionCount: number): void;
}

export interface BankContents {
  questions: ReadQuestion[];
  skipped: SkippedQuestion[];
  /** Headings, descriptions and other text that is not a question. */
  passageCount: number;
  pictures: UnsavedPictures;
}

function decodeSource(source: BankSource): string {
  if (source.length > MAX_FILE_BYTES) throw new BankFormatError('too-large');
  if (typeof source === 'string') return source;
  const decoded = decodeText(source);
  if (decoded.ok && !decoded.value.includes('\0')) return decoded.value;
  const isBinary = decoded.ok || source.subarray(0, BINARY_SAMPLE_LENGTH).includes(0);
  throw new BankFormatError(isBinary ? 'binary' : 'encoding');
}

function describeSkipped(position: number, reason: SkipReason, stem: string): SkippedQuestion {
  return { position, reason, excerpt: toPlainText(stem.slice(0, MAX_EXCERPT_LENGTH)) };
}

async function readContents(text: string, options: ReadBankOptions): Promise<BankContents> {
  const { files, resolvePictures } = createPictureImporter(options);
  const yieldIfDue = createYielder();
  const questions: Omit<ReadQuestion, 'topic'>[] = [];
  const categoryPaths: string[][] = [];
  const skipped: SkippedQuestion[] = [];
  let passageCount = 0;

  for (const entry of parseBankText(text)) {
    const position = questions.length + skipped.length + 1;
    const entryCount = entry.kind === 'passage' ? ++passageCount : position;
    if (entryCount > MAX_IMPORTED_QUESTIONS) throw new BankFormatError('too-many-rows');
    if (await yieldIfDue()) options.onProgress?.(position);
    if (entry.kind === 'skipped') skipped.push(describeSkipped(position, entry.reason, entry.stem));
    if (entry.kind !== 'question') continue;

    const result = convertSourceQuestion(
      entry.pictures.length > 0 ? await resolvePictures(entry) : entry,
    );
    if (result.ok) {
      const { week, outcomeCodes, estimatedDifficulty } = entry;
      questions.push({ ...result.value, position, week, outcomeCodes, estimatedDifficulty });
      categoryPaths.push(entry.categoryPath ?? []);
    } else skipped.push(describeSkipped(position, result.cause, entry.stem));
  }

  if (questions.length + skipped.length === 0) throw new BankFormatError('no-questions');
  const topics = nameTopics(categoryPaths);
  return {
    questions: questions.map((question, index) => ({ ...question, topic: topics[index] })),
    skipped,
    passageCount,
    pictures: files,
  };
}

/** Reads any supported format. Nothing is saved, run or fetched. */
export async function readBank(
  source: BankSource,
  options: ReadBankOptions,
): Promise<Result<BankContents, { cause: BankRefusalCause; lineNumber: number }>> {
  try {
    return { ok: true, value: await readContents(decodeSource(source), options) };
  } catch (error) {
    if (!(error instanceof BankFormatError)) throw error;
    return { ok: false, cause: error.cause, lineNumber: error.lineNumber };
  }
}
