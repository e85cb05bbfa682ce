import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { PageScroll } from '../PageScroll';
import { Skeleton } from '../Skeleton';

interface QueryViewProps<Data> {
  query: { data: Data | null | undefined; error: unknown; refetch(): unknown };
  skeleton?: ReactNode;
  /** Set when the view is already inside a PageScroll, a card or a dialog. */
  isInline?: boolean;
  children(data: Data): ReactNode;
}

function QueryPlaceholder({ query, skeleton }: Omit<QueryViewProps<unknown>, 'children'>) {
  const { t } = useLocale();
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.data === undefined) return skeleton ?? <Skeleton />;
  return (
    <EmptyState
      icon={SearchX}
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
    />
  );
}

/** Renders `children` once the query has data; otherwise its loading, error or not-found state. */
export function QueryView<Data>({ query, skeleton, isInline, children }: QueryViewProps<Data>) {
  if (query.data !== undefined && query.data !== null) return children(query.data);
  const placeholder = <QueryPlaceholder query={query} skeleton={skeleton} />;
  return isInline ? placeholder : <PageScroll>{placeholder}</PageScroll>;
}
