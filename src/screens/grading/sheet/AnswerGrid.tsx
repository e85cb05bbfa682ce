import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { TONES } from '../../../components/Tag';
import { Touchable } from '../../../components/Touchable';
import type { ExamItem } from '../../../domain/exam/records';
import { listDoubtfulAnswerIndexes } from '../../../domain/grading/doubts';
import type { SheetAnswer } from '../../../domain/grading/records';
import type { AnswerStatus } from '../../../domain/grading/scoreResult';
import { useLocale } from '../../../hooks/useLocale';
import { formatAnswer, formatBubbles } from '../../../i18n/formatAnswers';
import { formatPoints } from '../../../i18n/formatNumbers';
import { AnswerDialog } from './AnswerDialog';
import { listSheetItems, type SheetProps } from './editableSheet';
import { STATUS_TONES } from './StatusCounts';

const STATUS_ICONS: Partial<Record<AnswerStatus, LucideIcon>> = {
  right: Check,
  wrong: X,
  blank: Flag,
  double: Flag,
};

interface AnswerTileProps {
  number: number;
  item: ExamItem;
  answer: SheetAnswer;
  status: AnswerStatus;
  isDoubtful: boolean;
  onPress(): void;
}

function AnswerTile({ number, item, answer, status, isDoubtful, onPress }: AnswerTileProps) {
  const locale = useLocale();
  const { t, language } = locale;
  const { className, textColor } = TONES[isDoubtful ? 'caution' : STATUS_TONES[status]];
  const icon = isDoubtful ? Flag : STATUS_ICONS[status];
  const spokenParts = new Set([
    t('grading.question', { number }),
    formatAnswer(item, answer, locale),
    status !== 'pending' && t(`grading.status.${status}`),
    isDoubtful && t('grading.reasons.unreviewedDoubt'),
  ]);
  let text = '…';
  if (answer.kind === 'bubbles') text = formatBubbles(item, answer.markedIndexes, t) || '–';
  if (answer.kind === 'written' && answer.awardedPoints !== null)
    text = formatPoints(answer.awardedPoints, language);

  return (
    <Touchable
      aria-label={[...spokenParts].filter(Boolean).join(', ')}
      onPress={onPress}
      className={clsx('min-h-12 items-center justify-center rounded-lg py-1', className)}
    >
      <View className="flex-row items-center gap-0.5">
        <AppText variant="caption" color={textColor}>
          {number}
        </AppText>
        {icon && <Icon icon={icon} size={12} color={textColor} />}
      </View>
      <AppText
        variant="label"
        color={textColor}
        numberOfLines={1}
        className={status === 'voided' ? 'line-through' : 'no-underline'}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

/** Every answer as a tile, which opens it for correction. */
export function AnswerGrid({ sheet }: SheetProps) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const doubtfulIndexes = listDoubtfulAnswerIndexes(sheet);
  return (
    <View className="-m-[3px] flex-row flex-wrap">
      {listSheetItems(sheet).map((item, index) => (
        <View key={index} className="w-1/5 p-[3px]">
          <AnswerTile
            number={index + 1}
            item={item}
            answer={sheet.result.answers[index]}
            status={sheet.score.answers.at(index)?.status ?? 'pending'}
            isDoubtful={doubtfulIndexes.includes(index)}
            onPress={() => setOpenIndex(index)}
          />
        </View>
      ))}
      {openIndex !== null && (
        <AnswerDialog sheet={sheet} answerIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}
