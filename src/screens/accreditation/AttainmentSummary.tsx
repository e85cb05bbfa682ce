import type { PropsWithChildren } from 'react';
import { StatRow, StatTile } from '../../components/StatTile';
import type { Attainment } from '../../domain/accreditation/attainment';
import { useLocale } from '../../hooks/useLocale';
import { listSummaryFigures } from '../../i18n/describeAttainment';

/** `children` is one more StatTile. */
export function AttainmentSummary({
  attainments,
  children,
}: PropsWithChildren<{ attainments: readonly Attainment[] }>) {
  return (
    <StatRow>
      {listSummaryFigures(attainments, useLocale()).map(figure => (
        <StatTile key={figure.label} {...figure} />
      ))}
      {children}
    </StatRow>
  );
}
