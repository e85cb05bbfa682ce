import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfPreviewProps } from '../types/files';
import { deleteIfPresent, writeTemporaryFile } from './fileSystem';

export function PdfPreview({ bytes, accessibilityLabel, onError }: PdfPreviewProps) {
  const [filePath, setFilePath] = useState<string | null>(null);
  useEffect(() => {
    const writing = writeTemporaryFile('preview.pdf', bytes).catch(error => {
      onError(error);
      return null;
    });
    void writing.then(setFilePath);
    return () => void writing.then(path => (path ? deleteIfPresent(path) : undefined));
  }, [bytes, onError]);

  return (
    <View aria-label={accessibilityLabel} style={{ flex: 1 }}>
      {filePath !== null && (
        <Pdf
          source={{ uri: `file://${filePath}` }}
          trustAllCerts={false}
          onError={onError}
          style={{ flex: 1, backgroundColor: 'transparent' }}
        />
      )}
    </View>
  );
}
