import { getLetterIndex } from '../sourceAnswers';
import { BankFormatError, MAX_IMPORTED_QUESTIONS } from '../sourceEntry';
import { iterateLines } from '../text/iterateLines';

export const KEY_LINE =
  /^[ \t]*(?:(?:correct |right )?answer|ans|key|correct|(?:doğru )?(?:cevap|yan[ıi]t))[ \t]*[:=](.*)/im;
const IGNORED_LINE = /^\s*((explanation|feedback|açıklama)\s*:|[-=]{3,}\s*$)/i;
const OPTION_LINE = /^(\*\s*)?\(?([A-Ha-h]\)|[A-H]\.(?![A-Z]\.)|[a-h]\.(?=\s|$))(.*)/;
const GAP_BEFORE_INLINE_OPTIONS = /([?:.])[ \t]{1,20}(?=A\) .{1,200}\sB\) )/;
const CORRECT_SUFFIX = /\s(\((correct|doğru)\)|[✓✔])$/i;
const MAX_LINE_COUNT = 50 * MAX_IMPORTED_QUESTIONS;

interface ListOption {
  text: string;
  isMarked: boolean;
}

/** Options and a key, with all the lines since the previous item. */
export interface ListItem {
  leadingLines: string[];
  options: ListOption[];
  keyText: string | null;
  hasMisletteredOption?: boolean;
}

/** Adds the option that `text` starts with, and any that follow it on the same line. */
function addOptions(options: ListOption[], label: string, text: string, isMarked: boolean): void {
  const nextLabel = String.fromCharCode(label.charCodeAt(0) + 1) + label[1];
  const separator = label[1] === ')' ? '\\s' : '(?:\\t|\\s\\s)';
  const next = /^[b-h]/i.test(nextLabel)
    ? new RegExp(`${separator}(\\*?)\\(?${nextLabel[0]}\\${nextLabel[1]}\\s`).exec(text)
    : null;
  // The "b)" of "(a + b) / 2" and of "both (a) and (b) hold" labels no option.
  const isLabel = next && !/\([^)]*$|\b[a-h]\)/i.test(text.slice(0, next.index));
  const ownText = (isLabel ? text.slice(0, next.index) : text).trim();
  options.push({
    text: ownText.replace(CORRECT_SUFFIX, ''),
    isMarked: isMarked || CORRECT_SUFFIX.test(ownText),
  });
  if (isLabel)
    addOptions(options, nextLabel, text.slice(next.index + next[0].length), next[1] !== '');
}

export function splitListItems(text: string, isQuestionStart: (line: string) => boolean) {
  const items: ListItem[] = [];
  // Lines after an option either continue it or begin the next question; what follows decides.
  let undecidedLines: string[] = [];
  let item = startItem();

  function startItem(): ListItem {
    if (items.length > MAX_IMPORTED_QUESTIONS) throw new BankFormatError('too-many-rows');
    const started = { leadingLines: undecidedLines, options: [], keyText: null };
    undecidedLines = [];
    items.push(started);
    return started;
  }

  function continueLastOption(): void {
    const option = item.options.at(-1);
    if (option) option.text = [option.text, ...undecidedLines.splice(0)].join('\n');
  }

  function addOptionLine([, star, label, optionText]: RegExpExecArray): void {
    const index = getLetterIndex(label);
    if (index === 0 && item.options.length > 0) item = startItem();
    continueLastOption();
    if (index !== item.options.length) item.hasMisletteredOption = true;
    addOptions(item.options, label, optionText, star !== undefined);
  }

  const separatedText = text.replace(/^.*[ \t]A\) .*$/gm, line =>
    KEY_LINE.test(line) ? line : line.replace(GAP_BEFORE_INLINE_OPTIONS, '$1\n'),
  );
  let lineCount = 0;
  for (const { line, followsBlankLine } of iterateLines(separatedText, IGNORED_LINE)) {
    if (++lineCount > MAX_LINE_COUNT) throw new BankFormatError('too-many-rows');
    const key = KEY_LINE.exec(line);
    const option = OPTION_LINE.exec(line.trim());
    if (key) {
      continueLastOption();
      item.keyText = key[1].trim();
      item = startItem();
    } else if (option && (item.options.length > 0 || getLetterIndex(option[2]) === 0)) {
      addOptionLine(option);
    } else if (item.options.length === 0) item.leadingLines.push(line);
    else if (followsBlankLine || isQuestionStart(line)) {
      continueLastOption();
      item = startItem();
      item.leadingLines.push(line);
    } else undecidedLines.push(line);
  }
  continueLastOption();
  return items;
}
