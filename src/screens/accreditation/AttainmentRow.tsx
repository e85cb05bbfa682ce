import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RatioBar } from '../../components/BarChart/RatioBar';
import { Icon } from '../../components/Icon';
import { usePageLayout } from '../../components/Page/pageLayout';
import { Tag, type Tone } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import type { Attainment } from '../../domain/accreditation/attainment';
import type { AttainmentStatus } from '../../domain/accreditation/attainmentTarget';
import { useLocale } from '../../hooks/useLocale';
import { describeReach } from '../../i18n/describeAttainment';
import { formatRatio } from '../../i18n/formatNumbers';

const STATUS_TONES: Record<AttainmentStatus, Tone> = {
  met: 'good',
  notMet: 'bad',
  notAssessed: 'neutral',
};
const MIN_SINGLE_LINE_WIDTH = 900;

export function AttainmentTag({ status }: { status: AttainmentStatus }) {
  const { t } = useLocale();
  return <Tag tone={STATUS_TONES[status]} label={t(`accreditation.status.${status}`)} />;
}

interface AttainmentRowProps {
  attainment: Attainment;
  /** Replaces the count of students who reach the target. */
  caption?: string;
  onPress(): void;
}

/** A flat row for a RowGroup. */
export function AttainmentRow({ attainment, caption, onPress }: AttainmentRowProps) {
  const locale = useLocale();
  const pageWidth = Math.min(useWindowDimensions().width, usePageLayout().maxWidth);
  const { outcome, ratio, status } = attainment;
  const defaultCaption =
    ratio === null ? locale.t('accreditation.noQuestions') : describeReach(attainment, locale);

  const title = (
    <AppText numberOfLines={3} className="shrink">
      <AppText variant="label">{`${outcome.code}  `}</AppText>
      {outcome.text}
    </AppText>
  );
  const captionText = (
    <AppText variant="small" color="muted" className="shrink">
      {caption ?? defaultCaption}
    </AppText>
  );
  const bar = (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <RatioBar ratio={ratio ?? 0} />
      </View>
      <AppText variant="label" className="min-w-14 text-right">
        {formatRatio(ratio, locale.language)}
      </AppText>
    </View>
  );
  const chevron = <Icon icon={ChevronRight} size={18} color="muted" />;

  if (pageWidth >= MIN_SINGLE_LINE_WIDTH) {
    return (
      <Touchable className="flex-row items-center gap-4 px-4 py-3.5" onPress={onPress}>
        <View className="flex-[3] gap-0.5">
          {title}
          {captionText}
        </View>
        <View className="flex-[2]">{bar}</View>
        <View className="min-w-[104px] items-end">
          <AttainmentTag status={status} />
        </View>
        {chevron}
      </Touchable>
    );
  }
  return (
    <Touchable className="gap-1.5 px-4 py-3" onPress={onPress}>
      <View className="flex-row items-center justify-between gap-3">
        {title}
        {chevron}
      </View>
      {ratio !== null && bar}
      <View className="flex-row items-center justify-between gap-3">
        {captionText}
        <AttainmentTag status={status} />
      </View>
    </Touchable>
  );
}
