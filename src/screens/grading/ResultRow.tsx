import { ListRow } from '../../components/ListRow';
import type { GradedResult } from '../../domain/grading/gradeExam';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { describeResult } from './sheet/describeResult';
import { ResultTags, ScoreText } from './sheet/ResultHeader';

export function ResultRow({
  gradedResult,
  variant,
}: {
  gradedResult: GradedResult;
  variant?: 'card' | 'flat';
}) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { examId, id: resultId } = gradedResult.result;
  return (
    <ListRow
      {...describeResult(gradedResult, t)}
      variant={variant}
      trailing={<ScoreText gradedResult={gradedResult} variant="heading" />}
      onPress={() => navigation.navigate('SheetResult', { examId, resultId })}
    >
      <ResultTags gradedResult={gradedResult} />
    </ListRow>
  );
}
