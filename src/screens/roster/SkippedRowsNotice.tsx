import { useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { SkippedRow } from '../../domain/rosterFormats/readRosterRows';
import { useLocale } from '../../hooks/useLocale';

const COLLAPSED_ROW_COUNT = 4;
const MAX_EXCERPT_LENGTH = 40;

export function SkippedRowsNotice({ rows }: { rows: readonly SkippedRow[] }) {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;
  const shownRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const lines = shownRows.map(({ lineNumber, cells, reason }) => {
    const leadingCells = cells.flatMap(cell => cell.trim() || []).slice(0, 2);
    const text = leadingCells.join(' · ').slice(0, MAX_EXCERPT_LENGTH);
    return t(`roster.skipped.${reason}`, { line: lineNumber, text });
  });
  return (
    <Notice
      tone="caution"
      title={t('roster.skipped.count', { count: rows.length })}
      message={lines.join('\n')}
    >
      {shownRows.length < rows.length && (
        <Button
          variant="outline"
          size="compact"
          label={t('roster.skipped.showAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Notice>
  );
}
