import type { Points } from '../../domain/common/points';
import { useLocale } from '../../hooks/useLocale';
import { formatMeanPoints, formatNumber, formatPoints, NO_VALUE } from '../../i18n/formatNumbers';
import { AppText } from '../AppText';
import { Card } from '../Card';
import type { ResultsSize } from '../FullScoreCard/medalLayout';
import { StatRow, StatTile } from '../StatTile';

export interface ResultTilesProps {
  participantCount: number;
  /** 0 when the course has no roster. */
  rosterCount: number;
  /** Null when nobody took part. */
  averagePoints: Points | null;
  maxPoints: Points;
  size?: ResultsSize;
}

function ProjectorTile({
  value,
  suffix,
  label,
}: {
  value: string;
  suffix?: string;
  label: string;
}) {
  const smallTextProps = {
    variant: 'custom',
    color: 'muted',
    className: 'text-center font-regular text-[28px]',
  } as const;
  return (
    <Card className="flex-1 justify-center">
      <AppText variant="custom" className="text-center font-display text-[56px] leading-[68px]">
        {value}
        {suffix ? <AppText {...smallTextProps}>{` ${suffix}`}</AppText> : null}
      </AppText>
      <AppText {...smallTextProps}>{label}</AppText>
    </Card>
  );
}

/** Participation and the average. */
export function ResultTiles({
  participantCount,
  rosterCount,
  averagePoints,
  maxPoints,
  size = 'regular',
}: ResultTilesProps) {
  const { t, language } = useLocale();
  const Tile = size === 'projector' ? ProjectorTile : StatTile;
  const rosterSuffix = t('results.outOf', { total: formatNumber(rosterCount, language) });
  return (
    <StatRow>
      <Tile
        value={formatNumber(participantCount, language)}
        suffix={rosterCount > 0 ? rosterSuffix : undefined}
        label={t('results.tookPart')}
      />
      <Tile
        value={averagePoints === null ? NO_VALUE : formatMeanPoints(averagePoints, language)}
        suffix={t('results.outOf', { total: formatPoints(maxPoints, language) })}
        label={t('results.average')}
      />
    </StatRow>
  );
}
