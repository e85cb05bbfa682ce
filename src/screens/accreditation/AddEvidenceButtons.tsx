import ImagePlus from 'lucide-react-native/icons/image-plus';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { LearningOutcome } from '../../domain/outcomes/records';
import { useAddEvidence, usePickEvidenceFile } from '../../hooks/queries/evidence';
import { useLocale } from '../../hooks/useLocale';
import { describeError } from '../../i18n/describeError';
import { EvidenceDialog } from './EvidenceDialog';

const SOURCES = [
  { source: 'files', icon: Paperclip, variant: 'primary' },
  { source: 'photos', icon: ImagePlus, variant: 'outline' },
] as const;

interface AddEvidenceButtonsProps {
  courseId: string;
  outcomes: readonly LearningOutcome[];
  /** The outcome that is ticked at first. */
  outcomeId?: string;
}

export function AddEvidenceButtons({ courseId, outcomes, outcomeId }: AddEvidenceButtonsProps) {
  const { t } = useLocale();
  const pickFile = usePickEvidenceFile();
  const addEvidence = useAddEvidence();
  const file = pickFile.data;
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {SOURCES.map(({ source, ...buttonProps }) => (
          <Button
            key={source}
            {...buttonProps}
            size="compact"
            className="grow"
            label={t(`accreditation.evidence.sources.${source}`)}
            isLoading={pickFile.isPending && pickFile.variables === source}
            onPress={() => pickFile.mutate(source)}
          />
        ))}
      </View>
      {pickFile.error && <Notice tone="bad" message={describeError(pickFile.error, t)} />}
      {file && (
        <EvidenceDialog
          defaultValues={{
            title: file.name.replace(/\.\w+$/, ''),
            outcomeIds: outcomeId ? [outcomeId] : [],
          }}
          outcomes={outcomes}
          isSaving={addEvidence.isPending}
          onSave={values =>
            addEvidence.mutate({ ...values, courseId, file }, { onSuccess: pickFile.reset })
          }
          onClose={pickFile.reset}
        />
      )}
    </>
  );
}
