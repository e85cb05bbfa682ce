import { useWatch } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SectionHeading } from '../../../components/SectionHeading';
import { toQuestionContent } from '../../../domain/bank/questionForm';
import { useLocale } from '../../../hooks/useLocale';
import { QuestionContentView } from '../QuestionContentView';
import { useEditor } from './editorContext';

export function EditorPreview() {
  const { t } = useLocale();
  const content = useWatch({ control: useEditor().form.control, compute: toQuestionContent });
  const isEmpty = [content.stem, ...content.options].every(text => text === '');
  return (
    <>
      <SectionHeading title={t('bank.editor.preview')} />
      <Card role="group" aria-label={t('bank.editor.preview')}>
        {isEmpty ? (
          <AppText color="muted">{t('bank.editor.previewEmpty')}</AppText>
        ) : (
          <QuestionContentView content={content} />
        )}
      </Card>
    </>
  );
}
