import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChoiceIndicator } from '../../../components/ChoiceRow';
import { RichText } from '../../../components/RichText';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Tag } from '../../../components/Tag';
import { Touchable } from '../../../components/Touchable';
import { toggleItem } from '../../../domain/common/collections';
import { TRUE_OPTION_INDEX } from '../../../domain/common/optionLetters';
import type { AnswerKeyEntry } from '../../../domain/grading/answerKey';
import type { GradedExam } from '../../../domain/grading/gradeExam';
import { countOptionChoices, type KeyQuestion } from '../../../domain/grading/listKeyQuestions';
import type { KeyChange } from '../../../domain/grading/records';
import { useLocale } from '../../../hooks/useLocale';
import { getBubbleLabels } from '../../../i18n/formatAnswers';
import { describeQuestion } from './describeQuestion';
import { RegradeDialog } from './RegradeDialog';

const CHANGE_KINDS = ['accept', 'void', 'creditAll'] as const;

function getCurrentKind({ isVoided, isCreditedToAll }: AnswerKeyEntry): KeyChange['kind'] {
  if (isVoided) return 'void';
  return isCreditedToAll ? 'creditAll' : 'accept';
}

interface OptionChoicesProps {
  gradedExam: GradedExam;
  entry: AnswerKeyEntry;
  optionIndexes: number[];
  onChange(optionIndexes: number[]): void;
}

function OptionChoices({ gradedExam, entry, optionIndexes, onChange }: OptionChoicesProps) {
  const { t } = useLocale();
  const { item, optionOrder } = entry;
  const labels = getBubbleLabels(item, t);
  const choiceCounts = countOptionChoices(gradedExam, entry);
  return (
    <View>
      {optionOrder.map((optionIndex, printedIndex) => {
        const isChecked = optionIndexes.includes(optionIndex);
        const trueFalseText = t(optionIndex === TRUE_OPTION_INDEX ? 'common.true' : 'common.false');
        return (
          <Touchable
            key={optionIndex}
            role="checkbox"
            aria-checked={isChecked}
            onPress={() => onChange(toggleItem(optionIndexes, optionIndex).sort())}
            className="min-h-12 flex-row items-center gap-3 py-1"
          >
            <ChoiceIndicator kind="checkbox" isChecked={isChecked} />
            <AppText variant="label">{labels[printedIndex]}</AppText>
            <View className="flex-1">
              <RichText
                markup={item.type === 'tf' ? trueFalseText : (item.options[optionIndex] ?? '')}
              />
            </View>
            <Tag label={t('grading.regrade.choiceCount', { count: choiceCounts[optionIndex] })} />
          </Touchable>
        );
      })}
    </View>
  );
}

interface KeyChangeDialogProps {
  gradedExam: GradedExam;
  question: KeyQuestion;
  onClose(): void;
}

export function KeyChangeDialog({ gradedExam, question, onClose }: KeyChangeDialogProps) {
  const { t } = useLocale();
  const { entry } = question;
  const { item, acceptedOptionIndexes } = entry;
  const [kind, setKind] = useState(getCurrentKind(entry));
  const [optionIndexes, setOptionIndexes] = useState(acceptedOptionIndexes);
  const isWritten = item.optionCount === 0;
  const change: KeyChange = kind === 'accept' ? { kind, optionIndexes } : { kind };
  const isValid = kind !== 'accept' || isWritten || optionIndexes.length > 0;
  const hasNewKey = kind === 'accept' && optionIndexes.join() !== acceptedOptionIndexes.join();
  const isChanged = kind !== getCurrentKind(entry) || hasNewKey;
  const getTextKey = (value: KeyChange['kind']) =>
    value === 'accept' && isWritten ? 'asMarked' : value;

  return (
    <RegradeDialog
      title={describeQuestion(question, t)}
      gradedExam={gradedExam}
      request={isValid && isChanged ? { kind: 'correct', itemId: item.id, change } : null}
      onClose={onClose}
    >
      {item.stem !== '' && <RichText markup={item.stem} />}
      <SegmentedControl
        label={t('grading.regrade.scoring')}
        options={CHANGE_KINDS.map(value => ({
          value,
          label: t(`grading.regrade.kinds.${getTextKey(value)}`),
        }))}
        value={kind}
        onChange={value => setKind(value)}
      />
      <AppText variant="small" color="muted">
        {t(`grading.regrade.hints.${getTextKey(kind)}`)}
      </AppText>
      {kind === 'accept' && (
        <OptionChoices
          gradedExam={gradedExam}
          entry={entry}
          optionIndexes={optionIndexes}
          onChange={setOptionIndexes}
        />
      )}
    </RegradeDialog>
  );
}
