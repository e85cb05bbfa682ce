import { resolveWrittenKey } from '../sourceAnswers';
import { createTextAttachments, FULL_CREDIT, type SourceEntry } from '../sourceEntry';
import { plainTextToMarkup } from '../text/sourceTextToMarkup';
import { type ListItem, splitListItems } from './splitListItems';

const NUMBER_PREFIX =
  /^\s*(?:(?:Q|Question|Soru) ?(\d{1,5}) ?(?:[.):-]|$)|\(?(\d{1,5})(?:-?\)|\.(?!\d)|[:-]\s))\s*/i;
const KEY_SECTION_HEADING =
  /^[ \t]*(answer key|answers|cevap anahtar[ıi]|cevaplar|yan[ıi]tlar)[ \t]*(:|$)(?=\s*\d)/im;

interface NumberedStem {
  number: number | null;
  lines: string[];
}

function parseNumber(line: string): number | null {
  const match = NUMBER_PREFIX.exec(line);
  return match && Number(match[1] ?? match[2]);
}

/** Reads "1. B" on a line of its own, and runs such as "1-B 2-C". */
function parseKeySection(section: string): Map<number | null, string> {
  const pairs = section.split('\n').flatMap(line => {
    const run = [
      ...line.matchAll(/\b(\d{1,5})[\s.):-]{0,4}([A-FT]|true|false|doğru|yanlış)(?=[\s,;]|$)/gi),
    ];
    return run.length > 1 ? run : [...line.matchAll(/^\s*(\d{1,5})(?: ?[.):-]|\s)(.+)/g)];
  });
  const keys = new Map<number | null, string>();
  // Numbering that restarts in each part gives a number several keys, and then none is taken.
  for (const [, number, key] of pairs)
    keys.set(Number(number), keys.has(Number(number)) ? '' : key.trim());
  return keys;
}

/** Separates headings and questions without options from the stem, which comes last. */
function splitStems(lines: readonly string[]): NumberedStem[] {
  const stems: NumberedStem[] = [];
  let statementCount = 0;
  for (const line of lines) {
    const current = stems.at(-1);
    const number = parseNumber(line);
    const isInQuestion = current !== undefined && current.number !== null;
    // A stem may hold its own list of statements, numbered from 1.
    const isStatement = isInQuestion && number === statementCount + 1;
    if (isStatement) statementCount++;
    if (current && (number === null || isStatement)) current.lines.push(line);
    else {
      stems.push({ number, lines: [line.replace(NUMBER_PREFIX, '')] });
      statementCount = 0;
    }
  }
  return stems;
}

function readQuestion(stemLines: readonly string[], item: ListItem, listedKey = ''): SourceEntry {
  const stem = plainTextToMarkup(stemLines.join('\n'));
  if (item.hasMisletteredOption) return { kind: 'skipped', reason: 'malformed', stem };
  const options = item.options.map(option => plainTextToMarkup(option.text));
  const content = resolveWrittenKey(item.keyText || listedKey, options);
  if (!content) return { kind: 'skipped', reason: 'unclearKey', stem };
  const answers = content.answers.map((answer, index) =>
    item.options.at(index)?.isMarked ? { ...answer, credit: FULL_CREDIT } : answer,
  );
  return { kind: 'question', type: content.type, stem, answers, ...createTextAttachments() };
}

function hasAnswers(item: ListItem): boolean {
  return item.options.length > 0 || item.keyText !== null;
}

/** True unless the numbered lines are only lists of statements inside unnumbered stems. */
function areQuestionsNumbered(items: readonly ListItem[]): boolean {
  const written = items.filter(item => item.leadingLines.length > 0);
  const numbered = written.filter(item => {
    const numbers = item.leadingLines.map(parseNumber);
    const numberCount = numbers.filter(number => number !== null).length;
    return numbers[0] !== null || numberCount === 1 || (numberCount > 0 && !hasAnswers(item));
  });
  return numbered.length * 2 >= written.length;
}

/** Parses Aiken, and numbered questions as people write them in a word processor. */
export function* parseQuestionList(text: string): Generator<SourceEntry> {
  const heading = KEY_SECTION_HEADING.exec(text);
  const listedKeys = parseKeySection(heading ? text.slice(heading.index + heading[0].length) : '');
  const items = splitListItems(text.slice(0, heading?.index), line => NUMBER_PREFIX.test(line));
  const isNumbered = areQuestionsNumbered(items);
  const itemWithoutAnswers: ListItem = { leadingLines: [], options: [], keyText: null };

  for (const item of items) {
    const { leadingLines } = item;
    if (leadingLines.length === 0 && !hasAnswers(item)) continue;
    const stems = isNumbered ? splitStems(leadingLines) : [{ number: null, lines: leadingLines }];
    const ownStem = hasAnswers(item) ? (stems.pop() ?? { number: null, lines: [] }) : null;
    for (const { number, lines } of stems) {
      yield number === null
        ? { kind: 'passage' }
        : readQuestion(lines, itemWithoutAnswers, listedKeys.get(number));
    }
    if (ownStem) yield readQuestion(ownStem.lines, item, listedKeys.get(ownStem.number));
  }
}
