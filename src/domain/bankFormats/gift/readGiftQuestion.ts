import type { QuestionType } from '../../bank/records';
import { createTruthAnswers } from '../sourceAnswers';
import { createTextAttachments, type SourceEntry } from '../sourceEntry';
import { sourceTextToMarkup } from '../text/sourceTextToMarkup';
import { type GiftText, sliceGiftText, unescapeGift } from './giftText';
import { splitGiftAnswers } from './splitGiftAnswers';

const TITLE = /^\s*::[^]*?::/;
const FORMAT_PREFIX = /^\[(html|moodle|plain|markdown)\]/;
const BRACE_GROUP = /\{(?:[^{}]|\{[^{}]*\})*\}/g;
const ANSWER_GROUP = /^\{\s*([=~#]|(T|F|TRUE|FALSE)\s*[#}]|\d*:[A-Z_]+:)/i;
const TRUTH_VALUE = /^\s*(T|F|TRUE|FALSE)\s*(#|$)/i;
const GAP = '_____';

/** Returns null for essay, numerical, cloze and matching questions. */
function detectType({ syntax }: GiftText): QuestionType | null {
  if (/^\s*($|#|\d*:[A-Z_]+:)/.test(syntax)) return null;
  if (TRUTH_VALUE.test(syntax)) return 'tf';
  if (syntax.includes('~')) return 'mc';
  return syntax.includes('->') ? null : 'short';
}

/** Braces that do not start like answers, as in source code, are part of the stem. */
function findAnswerGroups({ syntax }: GiftText): RegExpExecArray[] {
  const groups = [...syntax.matchAll(BRACE_GROUP)];
  const answerGroups = groups.filter(([group]) => ANSWER_GROUP.test(group));
  return answerGroups.length > 0 ? answerGroups : groups.slice(-1);
}

export function readGiftQuestion(block: GiftText, categoryPath: string[]): SourceEntry {
  const titleLength = TITLE.exec(block.syntax)?.[0].length ?? 0;
  const title = block.source.slice(0, titleLength).replaceAll('::', '');
  const text = sliceGiftText(block, titleLength);
  if (!/[{}]|^[ \t]*~/m.test(text.syntax)) return { kind: 'passage' };

  const attachments = createTextAttachments();
  const stemFormat = FORMAT_PREFIX.exec(text.source.trim())?.[1];
  function toMarkup(source: string): string {
    const unescaped = unescapeGift(source);
    const format = FORMAT_PREFIX.exec(unescaped)?.[1] ?? stemFormat;
    return sourceTextToMarkup(unescaped.replace(FORMAT_PREFIX, ''), format, attachments);
  }

  const groups = findAnswerGroups(text);
  if (groups.length === 0)
    return { kind: 'skipped', reason: 'malformed', stem: toMarkup(text.source) };
  const start = groups[0].index;
  const end = start + groups[0][0].length;
  const generalFeedbackIndex = groups[0][0].indexOf('####');
  const body = sliceGiftText(
    text,
    start + 1,
    generalFeedbackIndex < 0 ? end - 1 : start + generalFeedbackIndex,
  );
  const type = groups.length === 1 ? detectType(body) : null;

  const before = text.source.slice(0, start);
  const after = text.source.slice(end);
  const hasGap = after.trim() !== '' && type !== 'tf';
  const stem = toMarkup(before + (hasGap ? GAP : '') + after) || toMarkup(title);
  if (!type) return { kind: 'skipped', reason: 'unsupportedType', stem };

  const convertAnswer = type === 'mc' ? toMarkup : unescapeGift;
  const answers =
    type === 'tf'
      ? createTruthAnswers(/^\s*T/i.test(body.syntax))
      : splitGiftAnswers(body).map(answer => ({ ...answer, text: convertAnswer(answer.text) }));
  return { kind: 'question', type, stem, answers, categoryPath, ...attachments };
}
