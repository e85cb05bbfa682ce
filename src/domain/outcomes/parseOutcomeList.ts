import type { Result } from '../common/result';
import { collapseWhitespace, foldText } from '../common/text';
import { MAX_OUTCOME_TEXT_LENGTH, type OutcomeFormValues, suggestOutcomeCode } from './outcomeForm';

export const MAX_PASTED_OUTCOME_COUNT = 100;

/** "PO1", "PÇ 2.1:" or "SO-3 -". A prefix that is not in capitals must touch its number. */
const CODE_MARKER =
  /^((?:[A-ZÇĞİÖŞÜ]{1,4}[ .-]?|[A-Za-zçöÇÖ]{1,4})\d{1,3}(?:\.\d{1,2})?[a-z]?)(?:[\s.:,;)|–—-]+|$)/;
/** "1.", "2.1", "(3)" or "b)". A bare number needs a tab or a capital letter after it. */
const ORDINAL_MARKER =
  /^\(?(\d{1,2}(?:\.\d{1,2})?|[a-z](?=[.)]\s))(?:[.:,;)](?!\d)\s*| ?[–—-] |\t\s*| +(?=[A-ZÇĞİÖŞÜ])|$)/;
const BULLET_MARKER = /^[•◦▪·*–—-]\s*/;

interface OutcomeList {
  outcomes: OutcomeFormValues[];
  /** The lines above the first numbered or bulleted line. */
  titleLines: string[];
}

interface OutcomeListFailure {
  cause: 'too-many' | 'duplicate-code' | 'empty-text' | 'text-too-long';
  code?: string;
}

/** Returns null for a line without a marker, and an empty `code` for a bullet. */
function readMarkedLine(line: string, codePrefix: string): OutcomeFormValues | null {
  const codeMatch = CODE_MARKER.exec(line);
  const ordinalMatch = ORDINAL_MARKER.exec(line);
  const match = codeMatch ?? ordinalMatch ?? BULLET_MARKER.exec(line);
  if (!match) return null;
  const code =
    codeMatch?.[1].replace(' ', '') ?? (ordinalMatch ? codePrefix + ordinalMatch[1] : '');
  return { code, text: line.slice(match[0].length) };
}

/** In a list with markers, a line without one continues the outcome above it. */
function splitOutcomes(source: string, codePrefix: string): OutcomeList {
  const lines = source.split(/[\r\n]+/).flatMap(line => line.trim() || []);
  const list: OutcomeList = { outcomes: [], titleLines: [] };
  for (const line of lines) {
    const outcome = readMarkedLine(line, codePrefix);
    const previous = list.outcomes.at(-1);
    if (outcome) list.outcomes.push(outcome);
    else if (previous) previous.text += ` ${line}`;
    else list.titleLines.push(line);
  }
  if (list.outcomes.length > 0) return list;
  return { outcomes: lines.map(text => ({ code: '', text })), titleLines: [] };
}

/** Reads a pasted list. An outcome without a code gets one that is not in `usedCodes`. */
export function parseOutcomeList(
  source: string,
  codePrefix: string,
  usedCodes: readonly string[],
): Result<OutcomeList, OutcomeListFailure> {
  const list = splitOutcomes(source, codePrefix);
  if (list.outcomes.length > MAX_PASTED_OUTCOME_COUNT) return { ok: false, cause: 'too-many' };

  const foldedCodes = new Set<string>();
  for (const outcome of list.outcomes) {
    const listedCodes = list.outcomes.map(({ code }) => code);
    outcome.code ||= suggestOutcomeCode(codePrefix, [...usedCodes, ...listedCodes]);
    outcome.text = collapseWhitespace(outcome.text);
    const { code, text } = outcome;
    if (foldedCodes.has(foldText(code))) return { ok: false, cause: 'duplicate-code', code };
    if (text === '') return { ok: false, cause: 'empty-text', code };
    if (text.length > MAX_OUTCOME_TEXT_LENGTH) return { ok: false, cause: 'text-too-long', code };
    foldedCodes.add(foldText(code));
  }
  return { ok: true, value: list };
}
