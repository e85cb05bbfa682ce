import { readFile } from 'node:fs/promises';
import { DEFAULT_PRINT_SETTINGS } from '../../src/domain/settings/records';
import { appTranslations } from '../../src/i18n/appTranslations';
import { createI18n } from '../../src/i18n/createI18n';
import type { DocumentContext } from '../../src/services/documents/documentContext';

/** A DocumentContext for Node, which reads the fonts from the source tree. */
export function createDocumentContext(overrides: Partial<DocumentContext> = {}): DocumentContext {
  const language = overrides.language ?? 'en';
  return {
    ...DEFAULT_PRINT_SETTINGS,
    t: createI18n(appTranslations, language).t,
    language,
    now: Date.UTC(2027, 2, 15, 12),
    loadFont: fileName => readFile(`src/assets/fonts/${fileName}`),
    reportProgress: async () => undefined,
    reportMissingCharacters: () => undefined,
    ...overrides,
  };
}
