import { isCsvHeaderRow } from './csv/csvColumns';
import { MAX_TITLE_ROW_COUNT, parseQuestionCsv } from './csv/parseQuestionCsv';
import { parseGift } from './gift/parseGift';
import { parseQuestionList } from './list/parseQuestionList';
import { KEY_LINE } from './list/splitListItems';
import { parseMoodleXml } from './moodleXml/parseMoodleXml';
import type { SourceEntry } from './sourceEntry';

const SAMPLE_LENGTH = 64 * 1024;
const GIFT_SIGNS =
  /\{\s*(?:[=~]|#\s*[\d=-]|(?:T|F|TRUE|FALSE|true|false)\s*(?:#|\}[ \t]*$))|^::.*::|^\$CATEGORY:/gm;
const LIST_SIGNS = new RegExp(`${KEY_LINE.source}|^\\*[a-e][.)]`, 'gim');

/** Recognises the format by content, since GIFT, Aiken and pasted text all come as ".txt". */
export function parseBankText(source: string): Iterable<SourceEntry> {
  const text = source.replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n').replace(/[\ufeff\u200b]/g, '');
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (/^\s*<(\?xml|!--|!DOCTYPE|quiz[\s>])/.test(sample)) return parseMoodleXml(text);

  const firstLines = sample.trimStart().split('\n', MAX_TITLE_ROW_COUNT);
  if (firstLines.some(line => isCsvHeaderRow(line.split(/[,;\t|]/)))) return parseQuestionCsv(text);

  const countSigns = (pattern: RegExp) => sample.match(pattern)?.length ?? 0;
  const typedText = text.replaceAll('\u00a0', ' ');
  return countSigns(GIFT_SIGNS) > countSigns(LIST_SIGNS)
    ? parseGift(typedText)
    : parseQuestionList(typedText);
}
