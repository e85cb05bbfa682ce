import { useState } from 'react';
import { DetailPage } from '../../../components/DetailPage';
import { QueryView } from '../../../components/QueryView';
import type { QuestionBank } from '../../../domain/bank/questionBank';
import { useQuestionBank } from '../../../hooks/queries/bank';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';
import { UnsavedPicturesContext } from '../../../hooks/usePictureUris';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../../navigation/params';
import type { ImportPreview } from '../../../services/bank/previewImport';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';

function ImportSteps({ bank, onFinish }: { bank: QuestionBank; onFinish(): void }) {
  const { t } = useLocale();
  const { showSuccess } = useFeedback();
  const [pastedText, setPastedText] = useState('');
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const { allowLeaving } = useUnsavedChangesGuard(pastedText.trim() !== '' || preview !== null);

  function handleImported(count: number) {
    showSuccess(t('imports.done', { count }));
    allowLeaving();
    onFinish();
  }

  if (!preview) {
    return (
      <SourceStep
        bank={bank}
        pastedText={pastedText}
        onChangeText={setPastedText}
        onPreview={setPreview}
      />
    );
  }
  return (
    <UnsavedPicturesContext value={preview.pictures}>
      <PreviewStep
        bank={bank}
        preview={preview}
        onChangeSource={() => setPreview(null)}
        onImported={handleImported}
      />
    </UnsavedPicturesContext>
  );
}

export function ImportBankScreen({ route, navigation }: ScreenProps<'ImportBank'>) {
  const { t } = useLocale();
  const bankQuery = useQuestionBank(route.params.courseId);
  return (
    <DetailPage title={t('imports.title')}>
      <QueryView query={bankQuery}>
        {bank => <ImportSteps bank={bank} onFinish={navigation.goBack} />}
      </QueryView>
    </DetailPage>
  );
}
