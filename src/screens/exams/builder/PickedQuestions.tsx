import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { RichText } from '../../../components/RichText';
import { RowGroup } from '../../../components/RowGroup';
import { MAX_EXAM_QUESTION_COUNT } from '../../../domain/exam/records';
import { findQuestionsByIds } from '../../../domain/exam/selectQuestions';
import { useLocale } from '../../../hooks/useLocale';
import type { CoursePool } from '../../../services/exams/loadQuestionPool';
import { QuestionPicker } from '../../bank/QuestionPicker';

const MAX_LISTED_COUNT = 10;

interface PickedQuestionsProps {
  pool: CoursePool;
  questionIds: string[];
  onChange(questionIds: string[]): void;
}

export function PickedQuestions({ pool, questionIds, onChange }: PickedQuestionsProps) {
  const { t } = useLocale();
  const [isPicking, setIsPicking] = useState(false);
  const questions = useMemo(() => findQuestionsByIds(pool, questionIds), [pool, questionIds]);
  return (
    <>
      {questions.length > 0 && (
        <RowGroup>
          {questions.slice(0, MAX_LISTED_COUNT).map(({ id, stem }, index) => (
            <View key={id} className="flex-row items-center gap-3 py-2 pl-4 pr-1">
              <AppText variant="label">{index + 1}</AppText>
              <RichText markup={stem} isExcerpt fontSize={14} className="flex-1" />
              <IconButton
                icon={X}
                label={t('exams.review.removeNumber', { number: index + 1 })}
                onPress={() => onChange(questionIds.filter(otherId => otherId !== id))}
              />
            </View>
          ))}
          {questions.length > MAX_LISTED_COUNT && (
            <ListRow
              variant="flat"
              title={t('exams.builder.more', { number: questions.length - MAX_LISTED_COUNT })}
              onPress={() => setIsPicking(true)}
            />
          )}
        </RowGroup>
      )}
      <Button
        variant={questions.length > 0 ? 'outline' : 'primary'}
        icon={ListChecks}
        label={t('exams.builder.pick')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <QuestionPicker
          courseId={pool.course.id}
          initialSelectedIds={questionIds}
          maxCount={MAX_EXAM_QUESTION_COUNT}
          onPick={picked => onChange(picked.map(({ id }) => id))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
