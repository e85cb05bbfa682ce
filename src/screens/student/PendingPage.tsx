import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { useLocale } from '../../hooks/useLocale';
import { StudentPage, useStudentNavigation } from './StudentPage';

export function AnotherCodeButton() {
  const { t } = useLocale();
  const { openCode } = useStudentNavigation();
  return <Button variant="plain" label={t('student.anotherCode')} onPress={() => openCode()} />;
}

interface PendingPageProps {
  title: string;
  query: { error: unknown; refetch(): unknown };
}

/** The loading or failed state of a query that a student page needs. */
export function PendingPage({ title, query }: PendingPageProps) {
  return (
    <StudentPage title={title}>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch}>
          <AnotherCodeButton />
        </ErrorState>
      ) : (
        <Skeleton cardCount={2} />
      )}
    </StudentPage>
  );
}
