import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { GradedResult } from '../../../domain/grading/gradeExam';
import type { DisplayedPicture } from '../../../hooks/queries/grading';
import { useLocale } from '../../../hooks/useLocale';
import { formatDayAndTime } from '../../../i18n/formatDates';
import { formatScore } from '../../../i18n/formatNumbers';
import { FieldCrop } from './SheetCrop';

interface SheetSummaryProps {
  title: string;
  gradedResult: GradedResult;
  pictures: readonly DisplayedPicture[];
}

/** A sheet's handwritten name and score, for telling it from another sheet. `children` are buttons. */
export function SheetSummary({
  title,
  gradedResult: { result, score },
  pictures,
  children,
}: PropsWithChildren<SheetSummaryProps>) {
  const { t, language } = useLocale();
  const time = formatDayAndTime(result.createdAt, language);
  return (
    <View
      role="group"
      aria-label={title}
      className="gap-2 rounded-xl border border-divider bg-surface p-3"
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="smallStrong">{title}</AppText>
          <AppText variant="caption" color="muted">
            {t(result.pages.length > 0 ? 'grading.scannedAt' : 'grading.typedAt', { time })}
          </AppText>
        </View>
        {result.booklet && <AppText variant="label">{formatScore(score, language)}</AppText>}
      </View>
      {pictures.map(picture => (
        <View key={picture.pageIndex} className="gap-1">
          {picture.layout.pages.length > 1 && (
            <AppText variant="caption" color="muted">
              {t('grading.page', { number: picture.pageIndex + 1 })}
            </AppText>
          )}
          <FieldCrop picture={picture} field="nameBox" />
        </View>
      ))}
      {children ? <View className="flex-row flex-wrap gap-2">{children}</View> : null}
    </View>
  );
}
