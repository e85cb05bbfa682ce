import clsx from 'clsx';
import { View } from 'react-native';
import type { Points } from '../../domain/common/points';
import { useLocale } from '../../hooks/useLocale';
import { formatPoints } from '../../i18n/formatNumbers';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Backdrop } from './Backdrop';
import { ConfettiBurst } from './ConfettiBurst';
import { getMedalLayout, type ResultsSize } from './medalLayout';
import { NamedMedal } from './NamedMedal';

/** The card is not virtualized, so full scorers past this count get no medal of their own. */
const MAX_MEDAL_COUNT = 60;

const SIZES = {
  regular: {
    cardClass: 'gap-4 px-2 py-6',
    titleClass: 'px-12 text-[28px] leading-[36px]',
    textClass: 'text-[14px] leading-[20px]',
    scoreClass: 'px-5 py-1.5 text-[22px] leading-[28px]',
    confettiSize: 80,
  },
  projector: {
    cardClass: 'gap-6 p-8',
    titleClass: 'px-20 text-[56px] leading-[68px]',
    textClass: 'text-[28px] leading-[38px]',
    scoreClass: 'px-9 py-2 text-[44px] leading-[56px]',
    confettiSize: 150,
  },
};

interface FullScoreCardProps {
  scorers: readonly { name: string }[];
  maxPoints: Points;
  size?: ResultsSize;
}

/** The gold card that celebrates every full scorer. It renders nothing when there is none. */
export function FullScoreCard({ scorers, maxPoints, size = 'regular' }: FullScoreCardProps) {
  const { t, language } = useLocale();
  if (scorers.length === 0) return null;

  const { cardClass, titleClass, textClass, scoreClass, confettiSize } = SIZES[size];
  const names = scorers.map(scorer => scorer.name);
  const layout = getMedalLayout(size, names);
  const otherNames = names.slice(MAX_MEDAL_COUNT);
  const pointsText = formatPoints(maxPoints, language);
  const textProps = { variant: 'custom', color: 'on-gold' } as const;
  return (
    <Card
      variant="medal"
      isPadded={false}
      role="group"
      aria-label={t('results.fullMarks')}
      className={cardClass}
    >
      <Backdrop confettiSize={confettiSize} />
      <View>
        <AppText
          {...textProps}
          headingLevel={2}
          className={clsx('text-center font-display', titleClass)}
        >
          {t('results.fullMarks')}
        </AppText>
        {scorers.length > 3 && (
          <AppText {...textProps} className={clsx('text-center font-strong', textClass)}>
            {t('results.fullScorerCount', { count: scorers.length })}
          </AppText>
        )}
      </View>
      <View role="list" className="flex-row flex-wrap justify-center gap-y-4">
        {names.slice(0, MAX_MEDAL_COUNT).map((name, index) => (
          <NamedMedal key={index} name={name} layout={layout} />
        ))}
      </View>
      {otherNames.length > 0 && (
        <AppText {...textProps} className={clsx('px-2 text-center font-strong', textClass)}>
          {size === 'projector'
            ? otherNames.join(' · ')
            : t('results.moreFullScorers', { count: otherNames.length })}
        </AppText>
      )}
      <View className="self-center rounded-full bg-on-gold">
        <AppText variant="custom" color="gold" className={clsx('font-display', scoreClass)}>
          {`${pointsText}/${pointsText}`}
        </AppText>
      </View>
      <ConfettiBurst />
    </Card>
  );
}
