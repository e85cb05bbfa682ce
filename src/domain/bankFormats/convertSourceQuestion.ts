import { hasPositionalOption } from '../bank/optionOrder';
import { areValidPoints, findContentIssues } from '../bank/questionRules';
import type { QuestionContent } from '../bank/records';
import { POINT_SCALE } from '../common/points';
import type { Result } from '../common/result';
import { collapseWhitespace } from '../common/text';
import {
  FULL_CREDIT,
  type ImportWarning,
  type SkipReason,
  type SourceQuestion,
} from './sourceEntry';

/** Takes only full-credit answers as keys, and applies the editor's rules. */
export function convertSourceQuestion(
  source: SourceQuestion,
): Result<{ content: QuestionContent; warnings: ImportWarning[] }, { cause: SkipReason }> {
  const { type, stem, answers, points = POINT_SCALE } = source;
  const keys = answers.filter(answer => Math.round(answer.credit) >= FULL_CREDIT);
  const partialCount = answers.filter(answer => answer.credit > 0).length - keys.length;
  if (type === 'mc' && (keys.length || partialCount) > 1)
    return { ok: false, cause: 'multipleAnswers' };

  const options = type === 'mc' ? answers.map(answer => answer.text) : [];
  const keyTexts = type === 'short' ? keys.map(key => collapseWhitespace(key.text)) : [];
  const hasValidPoints = areValidPoints(points);
  const content = {
    type,
    stem,
    options,
    correctOptionIndex: type === 'short' || keys.length === 0 ? null : answers.indexOf(keys[0]),
    acceptedAnswers: [...new Set(keyTexts)].filter(Boolean),
    keepOptionOrder: type === 'mc' && (source.keepOptionOrder ?? hasPositionalOption(options)),
    points: hasValidPoints ? points : POINT_SCALE,
  };
  const issue = findContentIssues(content).at(0);
  if (issue) return { ok: false, cause: issue.cause };

  const warnings = [...source.warnings];
  if (partialCount > 0) warnings.push('partialCredit');
  if (!hasValidPoints) warnings.push('invalidPoints');
  return { ok: true, value: { content, warnings } };
}
