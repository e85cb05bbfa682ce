import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { DifficultyTag } from '../../../components/DifficultyTag';
import { IconButton } from '../../../components/IconButton';
import { RichText } from '../../../components/RichText';
import { Tag } from '../../../components/Tag';
import { Touchable } from '../../../components/Touchable';
import type { QuestionBank } from '../../../domain/bank/questionBank';
import { isOutdated, type LinkedItem } from '../../../domain/exam/reviewItems';
import { useLocale } from '../../../hooks/useLocale';
import { describePoints } from '../../../i18n/describeExam';

interface ItemCardProps {
  linkedItem: LinkedItem;
  number: number;
  bank: QuestionBank;
  canMove(offset: number): boolean;
  onMove(offset: number): void;
  onEdit(): void;
  onSwap(): void;
}

export function ItemCard({
  linkedItem,
  number,
  bank,
  canMove,
  onMove,
  onEdit,
  onSwap,
}: ItemCardProps) {
  const { t, language } = useLocale();
  const { item, question } = linkedItem;
  return (
    <Card isPadded={false} role="group" aria-label={t('exams.questionNumber', { number })}>
      <Touchable onPress={onEdit} className="flex-row gap-3 px-4 pt-3">
        <AppText variant="label">{number}</AppText>
        <View className="flex-1 gap-2">
          <RichText markup={item.stem} isExcerpt fontSize={15} />
          <View className="flex-row flex-wrap gap-1.5">
            {item.topic !== '' && <Tag label={item.topic} />}
            {item.type !== 'mc' && <Tag label={t(`questions.types.${item.type}`)} />}
            {question && (
              <DifficultyTag question={question} statistics={bank.statistics.get(question.id)} />
            )}
            {item.type === 'mc' && item.keepOptionOrder && (
              <Tag tone="gold" label={t('exams.review.keepsOrder')} />
            )}
            {isOutdated(linkedItem) && <Tag tone="caution" label={t('exams.review.outdatedTag')} />}
          </View>
        </View>
      </Touchable>
      <View className="flex-row flex-wrap items-center gap-x-2 py-1.5 pl-4 pr-1">
        <Chip
          label={describePoints(item.points, t, language)}
          trailingIcon={Pencil}
          onPress={onEdit}
        />
        <Chip label={t('exams.review.swap')} trailingIcon={Repeat} onPress={onSwap} />
        <View className="ml-auto flex-row">
          <IconButton
            icon={ArrowUp}
            label={t('exams.review.moveUp')}
            isDisabled={!canMove(-1)}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon={ArrowDown}
            label={t('exams.review.moveDown')}
            isDisabled={!canMove(1)}
            onPress={() => onMove(1)}
          />
        </View>
      </View>
    </Card>
  );
}
