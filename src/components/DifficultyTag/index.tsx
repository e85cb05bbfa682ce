import { type QuestionStatistics, rateDifficulty } from '../../domain/analysis/questionStatistics';
import type { Question } from '../../domain/bank/records';
import { useLocale } from '../../hooks/useLocale';
import { Tag } from '../Tag';

const LEVEL_TONES = { easy: 'good', medium: 'caution', hard: 'bad', untested: 'neutral' } as const;

interface DifficultyTagProps {
  question: Pick<Question, 'estimatedDifficulty'>;
  statistics: QuestionStatistics | undefined;
}

export function DifficultyTag({ question, statistics }: DifficultyTagProps) {
  const { t } = useLocale();
  const { level } = rateDifficulty(question, statistics);
  return <Tag label={t(`questions.difficulty.${level}`)} tone={LEVEL_TONES[level]} />;
}
