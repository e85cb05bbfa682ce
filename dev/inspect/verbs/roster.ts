import { detectColumns } from '../../../src/domain/rosterFormats/detectColumns';
import { readRosterRows } from '../../../src/domain/rosterFormats/readRosterRows';
import { readRosterFile } from '../../../src/domain/rosterFormats/readRosterSource';
import { appTranslations } from '../../../src/i18n/appTranslations';
import { createI18n } from '../../../src/i18n/createI18n';
import { describeRosterFailure } from '../../../src/i18n/describeRosterFailure';
import { printFileResults } from '../printFileResults';

export function runVerb(filePaths: string[]): Promise<void> {
  const { t } = createI18n(appTranslations, 'en');
  return printFileResults(filePaths, async bytes => {
    const source = await readRosterFile(bytes);
    const reading = source.ok
      ? readRosterRows(source.value[0], detectColumns(source.value[0]))
      : source;
    if (!reading.ok) return { ...reading, message: describeRosterFailure(reading, t) };
    const { entries, skippedRows } = reading.value;
    return { ok: true, students: entries, ignoredLines: skippedRows.map(row => row.lineNumber) };
  });
}
