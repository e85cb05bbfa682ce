import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Tag } from '../../components/Tag';
import type { Evidence } from '../../domain/accreditation/records';
import { listOutcomeCodes } from '../../domain/outcomes/listOutcomeCodes';
import type { LearningOutcome } from '../../domain/outcomes/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { formatDay } from '../../i18n/formatDates';

interface EvidenceListProps {
  evidence: readonly Evidence[];
  outcomes: readonly LearningOutcome[];
}

export function EvidenceList({ evidence, outcomes }: EvidenceListProps) {
  const { t, language } = useLocale();
  const navigation = useAppNavigation();
  if (evidence.length === 0) return null;
  return (
    <RowGroup>
      {evidence.map(({ id, title, mimeType, outcomeIds, addedAt }) => {
        const codes = listOutcomeCodes(outcomeIds, outcomes).join(', ');
        return (
          <ListRow
            key={id}
            variant="flat"
            icon={mimeType.startsWith('image/') ? ImageIcon : FileText}
            title={title}
            subtitle={[formatDay(addedAt, language), codes].filter(Boolean).join(' · ')}
            trailing={codes === '' && <Tag tone="caution" label={t('accreditation.noOutcome')} />}
            onPress={() => navigation.navigate('Evidence', { evidenceId: id })}
          />
        );
      })}
    </RowGroup>
  );
}
