import clsx from 'clsx';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RichText } from '../../../components/RichText';
import { Tag } from '../../../components/Tag';
import type { ExamItem } from '../../../domain/exam/records';
import { useLocale } from '../../../hooks/useLocale';
import { listOptionMarkups } from '../../../i18n/listOptionMarkups';

/** Options have no letters here, since each booklet prints them in an order of its own. */
export function ItemPreview({ item }: { item: ExamItem }) {
  const { t } = useLocale();
  return (
    <View className="gap-2">
      <RichText markup={item.stem} />
      {listOptionMarkups(item, t).map((markup, index) => (
        <View
          key={index}
          className={clsx(
            'min-h-10 flex-row items-center gap-2 rounded-lg px-3 py-1.5',
            index === item.correctOptionIndex ? 'bg-good-tint' : 'bg-raised',
          )}
        >
          <RichText markup={markup} fontSize={15} className="flex-1" />
          {index === item.correctOptionIndex && <Tag tone="good" label={t('exams.review.key')} />}
        </View>
      ))}
      {item.acceptedAnswers.length > 0 && (
        <View className="rounded-lg bg-good-tint px-3 py-2">
          <AppText variant="question">{item.acceptedAnswers.join('; ')}</AppText>
        </View>
      )}
    </View>
  );
}
