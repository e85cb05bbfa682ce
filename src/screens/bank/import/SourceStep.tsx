import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ControlLabel } from '../../../components/ControlLabel';
import { Dock } from '../../../components/Dock';
import { IconBadge } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { PageScroll } from '../../../components/PageScroll';
import { TextField } from '../../../components/TextField';
import type { QuestionBank } from '../../../domain/bank/questionBank';
import { useExportCsvTemplate, usePreviewImport } from '../../../hooks/queries/bankFiles';
import { useLocale } from '../../../hooks/useLocale';
import { describeError } from '../../../i18n/describeError';
import type { ImportPreview } from '../../../services/bank/previewImport';

const PASTE_FIELD_HEIGHT = 230;

interface SourceStepProps {
  bank: QuestionBank;
  pastedText: string;
  onChangeText(text: string): void;
  onPreview(preview: ImportPreview | null): void;
}

export function SourceStep({ bank, pastedText, onChangeText, onPreview }: SourceStepProps) {
  const { t } = useLocale();
  const previewImport = usePreviewImport(bank);
  const exportTemplate = useExportCsvTemplate();
  const { isPending, readCount } = previewImport;
  const isFromFile = previewImport.variables === null;
  const errorMessage = previewImport.error ? describeError(previewImport.error, t) : undefined;
  const readSource = (text: string | null) =>
    previewImport.mutate(text, { onSuccess: preview => onPreview(preview) });

  return (
    <>
      <PageScroll>
        <Card className="gap-3">
          <View className="flex-row items-center gap-3">
            <IconBadge icon={FileUp} />
            <ControlLabel label={t('imports.file.title')} description={t('imports.file.formats')} />
          </View>
          {isFromFile && errorMessage ? <Notice tone="bad" message={errorMessage} /> : null}
          <Button
            label={t('imports.file.choose')}
            isLoading={isPending && isFromFile}
            onPress={() => readSource(null)}
          />
          <Button
            variant="plain"
            size="compact"
            className="-my-1.5"
            icon={Download}
            label={t('imports.file.template')}
            onPress={exportTemplate}
          />
        </Card>
        <TextField
          label={t('imports.paste.label')}
          placeholder={t('imports.paste.example')}
          error={isFromFile ? undefined : errorMessage}
          className="mt-1"
          multiline
          font="question"
          autoCorrect={false}
          style={{ height: PASTE_FIELD_HEIGHT }}
          value={pastedText}
          onChangeText={onChangeText}
        />
        <AppText variant="small" color="muted">
          {t('imports.paste.hint')}
        </AppText>
      </PageScroll>
      <Dock
        title={bank.course.code}
        subtitle={
          isPending && readCount > 0
            ? t('imports.reading', { number: readCount })
            : bank.course.name
        }
      >
        <Button
          variant="gold"
          label={t('imports.paste.preview')}
          isDisabled={pastedText.trim() === ''}
          isLoading={isPending && !isFromFile}
          onPress={() => readSource(pastedText)}
        />
      </Dock>
    </>
  );
}
