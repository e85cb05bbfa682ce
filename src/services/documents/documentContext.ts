import type { TFunction } from 'i18next';
import type { Language } from '../../domain/common/language';
import type { PrintSettings } from '../../domain/settings/records';
import type { FontLoader } from '../../platform/types/files';

/** What every builder of a PDF, CSV or archive receives. */
export interface DocumentContext extends PrintSettings {
  t: TFunction;
  language: Language;
  now: number;
  loadFont: FontLoader;
  /** Await this between units of work: it lets the screen draw, and rejects after Cancel. */
  reportProgress(completedCount: number, totalCount: number): Promise<void>;
  /** Names characters that the document's font lacks, so that the user is warned before printing. */
  reportMissingCharacters(characters: Iterable<string>): void;
}
