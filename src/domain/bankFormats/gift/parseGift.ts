import { parseCategoryPath } from '../categories';
import { BankFormatError, type SourceEntry } from '../sourceEntry';
import { iterateLines } from '../text/iterateLines';
import { createGiftText, unescapeGift } from './giftText';
import { readGiftQuestion } from './readGiftQuestion';

const CATEGORY_PREFIX = /^\s*\$CATEGORY:/i;

interface Block {
  lines: string[];
  openBraceCount: number;
  hasAnswers: boolean;
  /** The number of lines up to the blank line or closing brace at which the question may end. */
  boundary: number | null;
}

function createBlock(lines: string[] = []): Block {
  return { lines, openBraceCount: 0, hasAnswers: false, boundary: null };
}

function startsNewBlock(block: Block, line: string, followsBlankLine: boolean): boolean {
  if (CATEGORY_PREFIX.test(line) || CATEGORY_PREFIX.test(block.lines[0])) return true;
  if (/^\s*::.*::/.test(line)) return true;
  if (!followsBlankLine || block.openBraceCount > 0) return false;
  if (block.hasAnswers || /^\s*::/.test(line)) return true;
  // A blank line may also separate a title from its stem, or a stem from its answers.
  return !/^\s*\{/.test(line) && !/^\s*::/.test(block.lines[0]);
}

/** Yields the source of each question or category, also where the blank line is missing. */
function* splitBlocks(text: string): Generator<string> {
  let block = createBlock();
  for (const { line, followsBlankLine } of iterateLines(text, /^\s*\/\//)) {
    if (block.lines.length > 0 && startsNewBlock(block, line, followsBlankLine)) {
      yield block.lines.join('\n');
      block = createBlock();
    }
    if (followsBlankLine && block.openBraceCount > 0) block.boundary = block.lines.length;

    const syntax = /[{}]/.test(line) ? createGiftText(line).syntax : line;
    const opensAnswers =
      /\{\s*([=~#}]|$|(T|F|TRUE|FALSE)\b)/i.test(syntax) && !/^\s*[=~]/.test(syntax);
    if (opensAnswers && block.hasAnswers && block.boundary !== null) {
      const nextLines = block.lines.splice(block.boundary);
      yield block.lines.join('\n');
      block = createBlock(nextLines);
    }

    block.lines.push(line);
    block.hasAnswers ||=
      /\{\s*([=~#]|\}\s*$|(T|F|TRUE|FALSE)\b|[^{};]*\}\s*$)/i.test(syntax) ||
      (block.openBraceCount > 0 && /^\s*([=~]|#[\d\s=-]|(T|F|TRUE|FALSE)\b)/.test(syntax));
    const balance = syntax.split('{').length - syntax.split('}').length;
    block.openBraceCount = Math.max(0, block.openBraceCount + balance);
    if (block.hasAnswers && syntax.includes('}') && block.openBraceCount === 0) {
      block.boundary = block.lines.length;
    }
  }
  if (block.openBraceCount > 0 && !text.trimEnd().endsWith('}')) {
    throw new BankFormatError('truncated');
  }
  if (block.lines.length > 0) yield block.lines.join('\n');
}

export function* parseGift(text: string): Generator<SourceEntry> {
  let categoryPath: string[] = [];
  for (const source of splitBlocks(text)) {
    if (CATEGORY_PREFIX.test(source)) {
      categoryPath = parseCategoryPath(unescapeGift(source.replace(CATEGORY_PREFIX, '')));
    } else yield readGiftQuestion(createGiftText(source), categoryPath);
  }
}
