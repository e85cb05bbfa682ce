import Library from 'lucide-react-native/icons/library';
import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { EmptyState } from '../../components/EmptyState';
import { ModalLayer } from '../../components/ModalLayer';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { TitleBar } from '../../components/TitleBar';
import type { QuestionBank } from '../../domain/bank/questionBank';
import type { Question } from '../../domain/bank/records';
import { sumPoints } from '../../domain/exam/items';
import { useQuestionBank } from '../../hooks/queries/bank';
import { useLocale } from '../../hooks/useLocale';
import { formatPoints } from '../../i18n/formatNumbers';
import { QuestionList } from './QuestionList';
import { useQuestionList } from './useQuestionList';

interface QuestionPickerProps {
  courseId: string;
  initialSelectedIds?: readonly string[];
  maxCount?: number;
  /** Receives the questions in the order in which they were selected, after `onClose`. */
  onPick(questions: Question[]): void;
  onClose(): void;
}

function PickerContent({
  bank,
  initialSelectedIds,
  maxCount = Infinity,
  onPick,
  onClose,
}: QuestionPickerProps & { bank: QuestionBank }) {
  const { t, language } = useLocale();
  const list = useQuestionList(bank, initialSelectedIds);
  const { selectedQuestions } = list;
  const isOverLimit = selectedQuestions.length > maxCount;
  const totalPoints = sumPoints(selectedQuestions);

  if (bank.questions.length === 0) {
    return (
      <EmptyState icon={Library} title={t('bank.empty.title')} message={t('bank.picker.empty')} />
    );
  }
  return (
    <>
      <QuestionList list={list} />
      <Dock
        title={t('bank.selection.count', { count: selectedQuestions.length })}
        subtitle={
          isOverLimit
            ? t('bank.picker.overLimit', { maxCount })
            : t('bank.picker.totalPoints', { points: formatPoints(totalPoints, language) })
        }
      >
        <Button
          variant="gold"
          label={t('common.done')}
          isDisabled={isOverLimit}
          onPress={() => {
            onClose();
            onPick(selectedQuestions);
          }}
        />
      </Dock>
    </>
  );
}

/** A full-screen list for choosing questions from a course's bank. Mount it to open it. */
export function QuestionPicker(props: QuestionPickerProps) {
  const { t } = useLocale();
  const bankQuery = useQuestionBank(props.courseId);
  return (
    <ModalLayer label={t('bank.picker.title')} onClose={props.onClose}>
      <Page>
        <TitleBar title={t('bank.picker.title')} onBack={props.onClose} />
        <QueryView query={bankQuery}>{bank => <PickerContent {...props} bank={bank} />}</QueryView>
      </Page>
    </ModalLayer>
  );
}
