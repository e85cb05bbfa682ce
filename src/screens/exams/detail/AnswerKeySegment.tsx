import clsx from 'clsx';
import Ban from 'lucide-react-native/icons/ban';
import CheckCheck from 'lucide-react-native/icons/check-check';
import PenLine from 'lucide-react-native/icons/pen-line';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { isWrittenItem } from '../../../domain/exam/items';
import type { BookletLetter, ExamGeneration } from '../../../domain/exam/records';
import { type AnswerKeyEntry, buildAnswerKey } from '../../../domain/grading/answerKey';
import type { GradedExam } from '../../../domain/grading/gradeExam';
import { useExamExports } from '../../../hooks/queries/exams';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useLocale } from '../../../hooks/useLocale';
import { describeKeyEntry } from '../../../i18n/describeExam';

/** The icon that stands for a key which is not a set of letters. */
function getKeyIcon({ item, isVoided, isCreditedToAll }: AnswerKeyEntry) {
  if (isVoided) return Ban;
  if (isCreditedToAll) return CheckCheck;
  return isWrittenItem(item) ? PenLine : undefined;
}

function isCorrected({ item, isVoided, isCreditedToAll, acceptedOptionIndexes }: AnswerKeyEntry) {
  return (
    isVoided ||
    isCreditedToAll ||
    acceptedOptionIndexes.some(index => index !== item.correctOptionIndex)
  );
}

function KeyCell({ entry, number }: { entry: AnswerKeyEntry; number: number }) {
  const { t } = useLocale();
  const isWide = useIsWideLayout();
  const icon = getKeyIcon(entry);
  const answer = describeKeyEntry(entry, t);
  const color = isCorrected(entry) ? 'on-gold' : 'on-action';
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${t('exams.questionNumber', { number })}: ${answer}`}
      className={clsx('items-center gap-1 py-1.5', isWide ? 'w-[10%]' : 'w-1/5')}
    >
      <AppText variant="captionStrong" color="muted">
        {number}
      </AppText>
      <View
        className={clsx(
          'min-h-9 min-w-9 max-w-full items-center justify-center rounded-[18px] px-2',
          isCorrected(entry) ? 'bg-gold' : 'bg-action',
        )}
      >
        {icon ? (
          <Icon icon={icon} size={16} color={color} />
        ) : (
          <AppText variant="label" color={color} className="text-center">
            {answer}
          </AppText>
        )}
      </View>
    </View>
  );
}

interface AnswerKeySegmentProps {
  gradedExam: GradedExam;
  generation: ExamGeneration;
}

export function AnswerKeySegment({
  gradedExam: { exam, corrections },
  generation,
}: AnswerKeySegmentProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { exportKey } = useExamExports(exam, generation);
  const [letter, setLetter] = useState<BookletLetter>('A');
  const entries = buildAnswerKey(generation, corrections).entriesByBooklet.get(letter) ?? [];
  const bookletName = t('exams.booklet', { letter });

  return (
    <>
      {generation.booklets.length > 1 && (
        <SegmentedControl<BookletLetter>
          label={t('paper.booklet')}
          options={generation.booklets.map(booklet => ({
            value: booklet.letter,
            label: booklet.letter,
          }))}
          value={letter}
          onChange={setLetter}
        />
      )}
      <Card className="gap-2">
        <AppText variant="heading" headingLevel={2}>
          {bookletName}
        </AppText>
        <View role="list" aria-label={bookletName} className="flex-row flex-wrap">
          {entries.map((entry, index) => (
            <KeyCell key={index} entry={entry} number={index + 1} />
          ))}
        </View>
        {entries.some(isCorrected) && (
          <AppText variant="small" color="muted">
            {t('exams.key.correctedLegend')}
          </AppText>
        )}
      </Card>
      {entries.some(getKeyIcon) && (
        <RowGroup>
          {entries.map(
            (entry, index) =>
              getKeyIcon(entry) && (
                <ListRow
                  key={index}
                  variant="flat"
                  icon={getKeyIcon(entry)}
                  title={t('exams.questionNumber', { number: index + 1 })}
                >
                  <AppText variant="question" color="muted">
                    {describeKeyEntry(entry, t)}
                  </AppText>
                </ListRow>
              ),
          )}
        </RowGroup>
      )}
      <Button icon={Printer} label={t('exams.key.print')} onPress={exportKey} />
      <Button
        variant="outline"
        label={t('exams.key.change')}
        onPress={() => navigation.navigate('Regrade', { examId: exam.id })}
      />
    </>
  );
}
