import ImageIcon from 'lucide-react-native/icons/image';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChoiceIndicator } from '../../components/ChoiceRow';
import { DifficultyTag } from '../../components/DifficultyTag';
import { Icon } from '../../components/Icon';
import { RichText } from '../../components/RichText';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import type { QuestionBank } from '../../domain/bank/questionBank';
import { listPictureIds } from '../../domain/bank/questionPictures';
import type { Question } from '../../domain/bank/records';
import { listOutcomeCodes } from '../../domain/outcomes/listOutcomeCodes';
import { useLocale } from '../../hooks/useLocale';
import { shadows } from '../../theme';

interface QuestionRowProps {
  question: Question;
  bank: QuestionBank;
  /** Undefined unless the list is selecting, which makes the row a checkbox. */
  isSelected: boolean | undefined;
  onPress(questionId: string): void;
  onLongPress?(questionId: string): void;
}

export const QuestionRow = memo(function QuestionRow({
  question,
  bank,
  isSelected,
  onPress,
  onLongPress,
}: QuestionRowProps) {
  const { t } = useLocale();
  const outcomeCodes = listOutcomeCodes(question.outcomeIds, bank.outcomes);

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress(question.id)}
      onLongPress={onLongPress && (() => onLongPress(question.id))}
      className="flex-row items-center gap-3 rounded-2xl bg-surface px-4 py-3"
      style={shadows.card}
    >
      {isSelected !== undefined && <ChoiceIndicator kind="checkbox" isChecked={isSelected} />}
      <View className="flex-1 gap-2">
        <RichText markup={question.stem} isExcerpt fontSize={15} />
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Tag label={t(`questions.types.${question.type}`)} />
          <DifficultyTag question={question} statistics={bank.statistics.get(question.id)} />
          {listPictureIds([question]).length > 0 && (
            <Icon icon={ImageIcon} size={16} color="muted" />
          )}
          <AppText variant="caption" color="muted" className="ml-auto">
            {[t('common.week', { week: question.week }), ...outcomeCodes].join(' · ')}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
});
