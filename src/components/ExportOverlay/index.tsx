import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { PdfPreviewModal } from './PdfPreviewModal';

/** Shows the progress of the running export, and then the preview of a finished PDF. */
export function ExportOverlay() {
  const { t } = useLocale();
  const { exportStore } = useAppServices();
  const { job, previewedPdf } = useStore(exportStore);
  useAndroidBack(job?.cancel);

  if (previewedPdf) {
    return (
      <PdfPreviewModal
        file={previewedPdf}
        onClose={() => exportStore.setState({ previewedPdf: null })}
      />
    );
  }
  if (!job) return null;
  const title = t('workspace.export.preparing');
  // Not a modal: iOS would drop the share sheet that opens as this closes.
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      className="absolute inset-0 items-center justify-center p-6"
    >
      <View className="absolute inset-0 bg-on-paper opacity-50" />
      <Card className="w-full max-w-[360px] gap-3">
        <AppText variant="heading">{title}</AppText>
        <AppText variant="small" color="muted">
          {job.fileName}
        </AppText>
        <ProgressBar label={title} ratio={job.progress} />
        <Button variant="outline" size="compact" label={t('common.cancel')} onPress={job.cancel} />
      </Card>
    </View>
  );
}
