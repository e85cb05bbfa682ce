import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Image, View } from 'react-native';
import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { Notice } from '../../components/Notice';
import { PageColumn } from '../../components/PageColumn';
import { QueryView } from '../../components/QueryView';
import type { Evidence } from '../../domain/accreditation/records';
import { listOutcomeCodes } from '../../domain/outcomes/listOutcomeCodes';
import type { LearningOutcome } from '../../domain/outcomes/records';
import { useEvidenceContent, useShareEvidence } from '../../hooks/queries/evidence';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocale } from '../../hooks/useLocale';
import { formatDay } from '../../i18n/formatDates';

interface EvidencePreviewProps {
  evidence: Evidence;
  outcomes: readonly LearningOutcome[];
}

export function EvidencePreview({ evidence, outcomes }: EvidencePreviewProps) {
  const { t, language } = useLocale();
  const { PdfPreview } = useAppServices().platform;
  const shareEvidence = useShareEvidence();
  const [renderError, setRenderError] = useState<unknown>(null);
  const { title } = evidence;
  const codes = listOutcomeCodes(evidence.outcomeIds, outcomes).join(', ');

  return (
    <QueryView query={useEvidenceContent(evidence.fileId)}>
      {({ file, pictureUri }) => (
        <>
          <View className="flex-1 bg-divider">
            {(!file || renderError !== null) && (
              <PageColumn className="pt-3">
                <Notice
                  tone="caution"
                  message={
                    file
                      ? t('accreditation.evidence.noPreview')
                      : t('accreditation.evidence.notSynced', { title })
                  }
                />
              </PageColumn>
            )}
            {pictureUri !== null && (
              <View className="flex-1 p-4">
                <Image
                  accessible
                  aria-label={title}
                  source={{ uri: pictureUri }}
                  resizeMode="contain"
                  style={{ flex: 1 }}
                />
              </View>
            )}
            {file && pictureUri === null && (
              <PdfPreview bytes={file.bytes} accessibilityLabel={title} onError={setRenderError} />
            )}
          </View>
          <Dock
            title={codes || t('accreditation.noOutcome')}
            subtitle={formatDay(evidence.addedAt, language)}
          >
            <Button
              variant="gold"
              icon={Share}
              label={t('workspace.export.share')}
              isDisabled={!file}
              onPress={() => file && shareEvidence.mutate({ title, file })}
            />
          </Dock>
        </>
      )}
    </QueryView>
  );
}
