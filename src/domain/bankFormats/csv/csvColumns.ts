import { foldText } from '../../common/text';

/** Matched against a header that is folded and has only its letters and digits left. */
const HEADER_PATTERNS = {
  type: /^((question)?type|(soru)?(turu?|tipi?))$/,
  stem: /^(questions?(text|stem)?|stem|prompt|soru(lar|metni|koku)?)$/,
  key: /^((correct|right)?answers?|(answer)?key|correct(option|choice)?|(dogru)?(cevap|yanit)|dogru(secenek|sik)|(cevap)?anahtari?)$/,
  topic: /^(topic|category|konu|kategori)$/,
  week: /^(week|hafta)$/,
  outcomes: /^((learning)?outcomes?|(ogrenme)?cikti(si|lar|lari)?)$/,
  points: /^(points?|marks?|score|puan)$/,
  difficulty: /^(difficulty|zorluk)$/,
  keepOptionOrder: /^(keep(option)?order|(secenek)?sira(yi|sini)koru)$/,
  pictures: /^(picturedata|gorselverisi)$/,
};
const OPTION_HEADER =
  /^(?:(?:option|choice|answer|secenek|sik)([a-h1-8])|([a-h])(?:secenegi|sikki)?)$/;

export type CsvField = keyof typeof HEADER_PATTERNS;

export function normalizeCsvWord(text: string): string {
  return foldText(text).replace(/[^a-z0-9]/g, '');
}

export function findCsvColumns(headerCells: readonly string[]) {
  const headers = headerCells.map(normalizeCsvWord);
  const fieldIndexes = Object.fromEntries(
    Object.entries(HEADER_PATTERNS).map(([field, pattern]) => [
      field,
      headers.findIndex(header => pattern.test(header)),
    ]),
  ) as Record<CsvField, number>;
  const optionIndexes = headers
    .flatMap((header, index) => {
      const match = OPTION_HEADER.exec(header);
      return match ? { index, label: match[1] ?? match[2] } : [];
    })
    .sort((first, second) => first.label.charCodeAt(0) - second.label.charCodeAt(0))
    .map(column => column.index);
  return { fieldIndexes, optionIndexes };
}

export type CsvColumns = ReturnType<typeof findCsvColumns>;

export function isCsvHeaderRow(cells: readonly string[]): boolean {
  const { fieldIndexes, optionIndexes } = findCsvColumns(cells);
  return fieldIndexes.stem >= 0 && (fieldIndexes.key >= 0 || optionIndexes.length > 1);
}
