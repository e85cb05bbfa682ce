import { useMemo } from 'react';
import { RankedResults } from '../../../components/RankedResults';
import type { QuizOutcome } from '../../../domain/live/activityOutcome';
import type { LiveResult } from '../../../domain/live/records';
import { useLocale } from '../../../hooks/useLocale';
import { formatElapsedTime } from '../../../i18n/describeActivity';

export function QuizRanking({ quiz, result }: { quiz: QuizOutcome; result: LiveResult }) {
  const { t } = useLocale();
  const { rankedEntries, averagePoints, maxPoints } = quiz;
  const { startedAt, rosterCount } = result;
  // This page is often shown to the class, so it has no student numbers.
  const entries = useMemo(
    () =>
      rankedEntries.map(({ number, name, rank, points, submittedAt }) => ({
        id: number,
        name,
        rank,
        points,
        maxPoints,
        detail: formatElapsedTime(submittedAt - startedAt, t),
      })),
    [rankedEntries, maxPoints, startedAt, t],
  );
  return (
    <RankedResults
      entries={entries}
      rosterCount={rosterCount}
      averagePoints={averagePoints}
      maxPoints={maxPoints}
    />
  );
}
