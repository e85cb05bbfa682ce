import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Dialog } from '../../../components/Dialog';
import { SearchField } from '../../../components/SearchField';
import { EMPTY_FILTER, filterQuestions } from '../../../domain/bank/questionBank';
import type { ExamItem } from '../../../domain/exam/records';
import {
  rankReplacements,
  replaceItem,
  substituteQuestion,
} from '../../../domain/exam/reviewItems';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { useLocale } from '../../../hooks/useLocale';
import type { EditableExam } from '../../../services/exams/loadEditableExam';
import { QuestionRow } from '../../bank/QuestionRow';

const MAX_LISTED_COUNT = 12;

interface SwapDialogProps {
  editable: EditableExam;
  items: ExamItem[];
  index: number;
  onChange(items: ExamItem[]): void;
  onClose(): void;
}

export function SwapDialog({
  editable: { pool, blueprint },
  items,
  index,
  onChange,
  onClose,
}: SwapDialogProps) {
  const { t } = useLocale();
  const { createId } = useAccountServices().workspace;
  const [searchText, setSearchText] = useState('');
  const item = items[index];
  const questions = useMemo(
    () => rankReplacements(pool, item, { ...blueprint, items }),
    [pool, item, blueprint, items],
  );
  const matches = filterQuestions({ ...pool, questions }, { ...EMPTY_FILTER, searchText });
  const emptyKey = questions.length === 0 ? 'exams.review.noReplacement' : 'common.noMatches';

  return (
    <Dialog title={t('exams.review.swapTitle', { number: index + 1 })} onClose={onClose}>
      <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      <AppText variant="small" color="muted">
        {t(matches.length > 0 ? 'exams.review.swapHint' : emptyKey)}
      </AppText>
      {matches.slice(0, MAX_LISTED_COUNT).map(question => (
        <View key={question.id} className="rounded-2xl border border-divider">
          <QuestionRow
            question={question}
            bank={pool}
            isSelected={undefined}
            onPress={() =>
              onChange(replaceItem(items, substituteQuestion(item, question, createId()), index))
            }
          />
        </View>
      ))}
      {matches.length > MAX_LISTED_COUNT && (
        <AppText variant="small" color="muted">
          {t('common.moreMatches', { count: matches.length - MAX_LISTED_COUNT })}
        </AppText>
      )}
    </Dialog>
  );
}
