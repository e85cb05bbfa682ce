import clsx from 'clsx';
import { View } from 'react-native';
import { isFullScore } from '../../domain/analysis/ranking';
import type { Points } from '../../domain/common/points';
import { useLocale } from '../../hooks/useLocale';
import { formatPoints } from '../../i18n/formatNumbers';
import { AppText } from '../AppText';
import type { ResultsSize } from '../FullScoreCard/medalLayout';
import { TrophyBadge } from '../Medal';
import { Touchable } from '../Touchable';

const PODIUM_RANK_COUNT = 3;

const SIZES = {
  regular: {
    rowClass: 'min-h-16 gap-3 px-4 py-2.5',
    discClass: 'min-h-9 min-w-9 px-1.5',
    rankClass: 'text-[14px] leading-[20px]',
    nameClass: 'text-[16px] leading-[22px]',
    pointsClass: 'text-[18px] leading-[24px]',
    badgeDiameter: 28,
  },
  projector: {
    rowClass: 'min-h-[68px] gap-5 px-6 py-2',
    discClass: 'min-h-[52px] min-w-[52px] px-2',
    rankClass: 'text-[28px] leading-[36px]',
    nameClass: 'text-[30px] leading-[38px]',
    pointsClass: 'text-[34px] leading-[42px]',
    badgeDiameter: 46,
  },
};

const DISC_STYLES = {
  fullScore: { className: 'bg-gold', textColor: 'on-gold' },
  podium: { className: 'bg-action', textColor: 'on-action' },
  other: { className: 'bg-raised', textColor: 'ink' },
} as const;

export interface RankedEntry {
  id: string;
  rank: number;
  name: string;
  /** Small text under the name, such as the student number or the time taken. */
  detail?: string;
  points: Points;
  maxPoints: Points;
}

interface RankedRowProps {
  entry: RankedEntry;
  size?: ResultsSize;
  onPress?(): unknown;
}

function getDiscStyle(entry: RankedEntry) {
  if (isFullScore(entry)) return DISC_STYLES.fullScore;
  return entry.rank <= PODIUM_RANK_COUNT ? DISC_STYLES.podium : DISC_STYLES.other;
}

/** A flat row, for a RowGroup or a GroupedRow. */
export function RankedRow({ entry, size = 'regular', onPress }: RankedRowProps) {
  const { t, language } = useLocale();
  const { rowClass, discClass, rankClass, nameClass, pointsClass, badgeDiameter } = SIZES[size];
  const disc = getDiscStyle(entry);
  const points = formatPoints(entry.points, language);
  const containerProps = {
    className: clsx('flex-row items-center', rowClass),
    'aria-label': t(isFullScore(entry) ? 'results.fullScoreRowLabel' : 'results.rowLabel', {
      rank: entry.rank,
      name: entry.detail ? `${entry.name}, ${entry.detail}` : entry.name,
      points,
      maxPoints: formatPoints(entry.maxPoints, language),
    }),
  };
  const content = (
    <>
      <View className={clsx('items-center justify-center rounded-full', discClass, disc.className)}>
        <AppText
          variant="custom"
          color={disc.textColor}
          className={clsx('font-heading', rankClass)}
        >
          {entry.rank}
        </AppText>
      </View>
      <View className="flex-1">
        <AppText variant="custom" numberOfLines={2} className={clsx('font-strong', nameClass)}>
          {entry.name}
        </AppText>
        {entry.detail ? (
          <AppText variant="small" color="muted" numberOfLines={2}>
            {entry.detail}
          </AppText>
        ) : null}
      </View>
      {isFullScore(entry) && <TrophyBadge diameter={badgeDiameter} />}
      <AppText variant="custom" className={clsx('font-display', pointsClass)}>
        {points}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable {...containerProps} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View {...containerProps} accessible role="group">
      {content}
    </View>
  );
}
