import type { PropsWithChildren } from 'react';
import type { Attainment } from '../../domain/accreditation/attainment';
import { useLocale } from '../../hooks/useLocale';
import { listSummaryFigures } from '../../i18n/describeAttainment';
import { FigureTiles } from '../analysis/FigureList';

/** `children` is one more StatTile. */
export function AttainmentSummary({
  attainments,
  children,
}: PropsWithChildren<{ attainments: readonly Attainment[] }>) {
  return (
    <FigureTiles figures={listSummaryFigures(attainments, useLocale())}>{children}</FigureTiles>
  );
}
