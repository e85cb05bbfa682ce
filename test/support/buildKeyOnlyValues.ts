import { randomUUID } from 'node:crypto';
import { buildKeyOnlyContent } from '../../src/domain/exam/keyOnly/buildKeyOnlyContent';
import type { KeyOnlyValues } from '../../src/domain/exam/keyOnly/keyOnlyForm';

type BookletTexts = { key?: string; order?: string }[];

/** Values for four-option questions of one point, and written answers of five. */
export function buildKeyOnlyValues(booklets: BookletTexts, writtenCount = 0): KeyOnlyValues {
  return {
    bookletCount: booklets.length,
    optionCount: 4,
    writtenCount,
    points: 100,
    writtenPoints: 500,
    booklets: booklets.map(({ key = '', order = '' }) => ({ key, order })),
  };
}

export function buildValidKeyOnlyContent(booklets: BookletTexts, writtenCount = 0) {
  const result = buildKeyOnlyContent(buildKeyOnlyValues(booklets, writtenCount), randomUUID);
  if (!result.ok) throw new Error(`Invalid key-only values: ${JSON.stringify(result)}`);
  return result.value;
}
