import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { ListRow } from '../../../components/ListRow';
import { useConflictCount } from '../../../hooks/queries/sync';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLocale } from '../../../hooks/useLocale';

export function ConflictLogRow() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const count = useConflictCount();
  return (
    <ListRow
      variant="flat"
      icon={GitCompareArrows}
      title={t('sync.conflicts.title')}
      subtitle={count > 0 ? t('sync.conflicts.count', { count }) : t('sync.conflicts.empty.title')}
      onPress={() => navigation.navigate('ConflictLog')}
    />
  );
}
