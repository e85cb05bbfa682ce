import { View } from 'react-native';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { findBookletDoubt } from '../../../domain/grading/doubts';
import { rankBooklets } from '../../../domain/grading/suggestBooklet';
import { useLocale } from '../../../hooks/useLocale';
import type { SheetProps } from './editableSheet';
import { FieldCrop } from './SheetCrop';

/** Shows how well each booklet's key fits the marks. None is chosen until the instructor taps. */
export function BookletEditor({ sheet }: SheetProps) {
  const { t } = useLocale();
  const { gradedExam, result, doubts, pictures } = sheet;
  const answerKey = gradedExam.answerKeysByGenerationId.get(result.generationId);
  const fits = answerKey ? rankBooklets(result.answers, answerKey) : [];
  const bestFit = fits[0]?.rightCount === fits[1]?.rightCount ? undefined : fits[0];
  return (
    <>
      {pictures.map(picture => (
        <FieldCrop key={picture.pageIndex} picture={picture} field="bookletBox" maxScale={4} />
      ))}
      <View role="radiogroup" aria-label={t('grading.bookletLabel')}>
        {[...fits]
          .sort((first, second) => first.booklet.localeCompare(second.booklet))
          .map(fit => (
            <ChoiceRow
              key={fit.booklet}
              kind="radio"
              label={t('grading.booklet', { letter: fit.booklet })}
              description={t(fit === bestFit ? 'grading.bookletBestFit' : 'grading.bookletFit', {
                rightCount: fit.rightCount,
              })}
              isChecked={!findBookletDoubt(doubts) && fit.booklet === result.booklet}
              onPress={() => sheet.applyEdit({ kind: 'booklet', booklet: fit.booklet })}
            />
          ))}
      </View>
    </>
  );
}
