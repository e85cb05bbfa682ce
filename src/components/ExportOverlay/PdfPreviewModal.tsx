import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocale } from '../../hooks/useLocale';
import { describeError } from '../../i18n/describeError';
import type { FileContent } from '../../platform/types/files';
import { Button } from '../Button';
import { Dock } from '../Dock';
import { ModalLayer } from '../ModalLayer';
import { Notice } from '../Notice';
import { PageColumn } from '../PageColumn';
import { TitleBar } from '../TitleBar';

export function PdfPreviewModal({ file, onClose }: { file: FileContent; onClose(): void }) {
  const { t } = useLocale();
  const { PdfPreview, files } = useAppServices().platform;
  const [error, setError] = useState<unknown>(null);
  const title = t('workspace.export.preview');
  return (
    <ModalLayer label={title} onClose={onClose}>
      <View className="flex-1 bg-divider">
        <TitleBar title={title} onBack={onClose} />
        {error !== null && (
          <PageColumn className="pt-3">
            <Notice tone="bad" message={describeError(error, t)} />
          </PageColumn>
        )}
        <PdfPreview bytes={file.bytes} accessibilityLabel={file.name} onError={setError} />
        <Dock title={t('common.pdf')} subtitle={file.name}>
          <Button
            variant="gold"
            icon={Share}
            label={t('workspace.export.share')}
            onPress={() => files.shareFile(file).catch(setError)}
          />
        </Dock>
      </View>
    </ModalLayer>
  );
}
