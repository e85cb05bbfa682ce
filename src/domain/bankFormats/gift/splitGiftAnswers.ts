import { FULL_CREDIT, type SourceAnswer } from '../sourceEntry';
import { type GiftText, sliceGiftText } from './giftText';

const MARKER_AT_LINE_START = /^[ \t]*=|~=?/gm;
const MARKER_AFTER_SPACE = /(?:^|\s)=(?=\S)|~=?/g;
const MARKER_BEFORE_TEXT = /=(?=\S)|~=?/g;
const ANY_MARKER = /~=?|=/g;
const MARKER_AND_WEIGHT = /^\s*(~?=|~)\s*(?:%(-?\d+(?:[.,]\d+)?)%)?/;

function readAnswer({ source, syntax }: GiftText): SourceAnswer {
  const [prefix = '', marker = '=', weight] = MARKER_AND_WEIGHT.exec(syntax) ?? [];
  const defaultCredit = marker === '~' ? 0 : FULL_CREDIT;
  return {
    text: source.slice(prefix.length, syntax.split('#', 1)[0].length),
    credit: weight === undefined ? defaultCredit : parseFloat(weight),
  };
}

function splitAtMarkers(body: GiftText, markerPattern: RegExp): SourceAnswer[] {
  const starts = [...body.syntax.matchAll(markerPattern)].map(match => match.index);
  if (body.syntax.slice(0, starts.at(0)).trim() !== '') starts.unshift(0);
  return starts.map((start, index) => readAnswer(sliceGiftText(body, start, starts.at(index + 1))));
}

function chooseInlineMarker({ syntax }: GiftText): RegExp {
  if (/^\s*[=~]\s/.test(syntax)) return ANY_MARKER;
  return /\S\s+~/.test(syntax) ? MARKER_AFTER_SPACE : MARKER_BEFORE_TEXT;
}

/**
 * Splits the text between the braces. Authors rarely escape "=" in an answer such as "y = 2x", so
 * it is a marker only where their layout puts markers, unless that leaves no key.
 */
export function splitGiftAnswers(body: GiftText): SourceAnswer[] {
  const hasAnswerPerLine = (body.syntax.match(/^[ \t]*[=~]/gm) ?? []).length > 1;
  const withoutFeedback = body.syntax.replace(/#.*/g, feedback => '#'.repeat(feedback.length));
  const answers = hasAnswerPerLine
    ? splitAtMarkers({ ...body, syntax: withoutFeedback }, MARKER_AT_LINE_START)
    : splitAtMarkers(body, chooseInlineMarker(body));
  return answers.some(answer => answer.credit > 0) ? answers : splitAtMarkers(body, ANY_MARKER);
}
