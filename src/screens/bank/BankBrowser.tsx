import { useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import type { QuestionBank } from '../../domain/bank/questionBank';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { ExportButton } from './ExportButton';
import { QuestionList } from './QuestionList';
import { SelectionBar } from './SelectionBar';
import { useQuestionActions } from './useQuestionActions';
import { useQuestionList } from './useQuestionList';

export function BankBrowser({ bank }: { bank: QuestionBank }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { openImport } = useQuestionActions();
  const list = useQuestionList(bank);
  const { setSelectedIds } = list;
  const [isSelecting, setIsSelecting] = useState(false);

  const openQuestion = useCallback(
    (questionId: string) => navigation.navigate('EditQuestion', { questionId }),
    [navigation],
  );
  const startSelecting = useCallback(
    (questionId?: string) => {
      setSelectedIds(questionId ? [questionId] : []);
      setIsSelecting(true);
    },
    [setSelectedIds],
  );

  const actions = (
    <>
      <Button
        variant="plain"
        size="compact"
        label={t('bank.selection.start')}
        onPress={startSelecting}
      />
      <Button
        variant="plain"
        size="compact"
        label={t('imports.import')}
        accessibilityLabel={t('imports.title')}
        onPress={() => openImport(bank.course.id)}
      />
      <ExportButton bank={bank} questions={list.matches} />
    </>
  );
  return (
    <>
      {isSelecting && (
        <SelectionBar
          bank={bank}
          questions={list.selectedQuestions}
          onFinish={() => setIsSelecting(false)}
        />
      )}
      <QuestionList
        list={list}
        browsing={
          isSelecting ? undefined : { actions, onPress: openQuestion, onLongPress: startSelecting }
        }
      />
    </>
  );
}
