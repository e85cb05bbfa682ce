import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { DetailPage } from '../../components/DetailPage';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import type { Evidence } from '../../domain/accreditation/records';
import { useDeleteEvidence, useEvidence, useUpdateEvidence } from '../../hooks/queries/evidence';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/params';
import { EvidenceDialog } from './EvidenceDialog';
import { EvidencePreview } from './EvidencePreview';

export function EvidenceScreen({ route, navigation }: ScreenProps<'Evidence'>) {
  const { t } = useLocale();
  const { requestConfirmation } = useFeedback();
  const query = useEvidence(route.params.evidenceId);
  const updateEvidence = useUpdateEvidence();
  const deleteEvidence = useDeleteEvidence();
  const [isEditing, setIsEditing] = useState(false);
  const { evidence, outcomes = [] } = query.data ?? {};
  const closeDialog = () => setIsEditing(false);

  async function confirmDelete(file: Evidence) {
    const isConfirmed = await requestConfirmation({
      title: t('accreditation.evidence.deleteTitle'),
      message: t('accreditation.evidence.deleteMessage', { title: file.title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteEvidence.mutate(file, { onSuccess: () => navigation.goBack() });
  }

  const actions = evidence && (
    <>
      <IconButton icon={Pencil} label={t('common.edit')} onPress={() => setIsEditing(true)} />
      <IconButton icon={Trash} label={t('common.delete')} onPress={() => confirmDelete(evidence)} />
    </>
  );

  return (
    <DetailPage title={evidence?.title ?? t('courses.segments.evidence')} actions={actions}>
      <QueryView query={query}>{data => <EvidencePreview {...data} />}</QueryView>
      {isEditing && evidence && (
        <EvidenceDialog
          defaultValues={{ title: evidence.title, outcomeIds: evidence.outcomeIds }}
          outcomes={outcomes}
          isSaving={updateEvidence.isPending}
          onSave={values =>
            updateEvidence.mutate({ ...evidence, ...values }, { onSuccess: closeDialog })
          }
          onClose={closeDialog}
        />
      )}
    </DetailPage>
  );
}
