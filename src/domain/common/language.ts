export const LANGUAGES = ['en', 'tr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Maps a BCP 47 `languageTag` such as "tr-TR" to a supported language, English by default. */
export function resolveLanguage(languageTag: string | undefined): Language {
  return languageTag?.toLowerCase().startsWith('tr') ? 'tr' : 'en';
}
