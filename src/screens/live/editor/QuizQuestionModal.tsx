import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Dock } from '../../../components/Dock';
import { FormTextField } from '../../../components/FormTextField';
import { ModalLayer } from '../../../components/ModalLayer';
import { Page } from '../../../components/Page';
import { PageScroll } from '../../../components/PageScroll';
import { TitleBar } from '../../../components/TitleBar';
import type { QuestionBank } from '../../../domain/bank/questionBank';
import { createQuestionFormSchema, toQuestionFormValues } from '../../../domain/bank/questionForm';
import { QUESTION_TYPES, type QuestionContent } from '../../../domain/bank/records';
import type { ActivityItem } from '../../../domain/live/records';
import { useBaseServices } from '../../../hooks/useBaseServices';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useLocale } from '../../../hooks/useLocale';
import { ContentFields } from '../../bank/editor/ContentFields';
import { type Editor, EditorContext, type SnippetTarget } from '../../bank/editor/editorContext';
import { EditorPreview } from '../../bank/editor/EditorPreview';
import { IssueStrip } from '../../bank/editor/IssueStrip';
import { readShortcut } from '../../bank/editor/readShortcut';

interface QuizQuestionModalProps {
  bank: QuestionBank;
  title: string;
  /** Omitted for a new question. */
  item?: ActivityItem;
  onSave(question: QuestionContent): void;
  onClose(): void;
}

/** The bank's question fields without its tags, for a question that belongs to one quiz. */
export function QuizQuestionModal({ bank, title, item, onSave, onClose }: QuizQuestionModalProps) {
  const { t } = useLocale();
  const { KeyboardInsetView } = useBaseServices().platform;
  const confirmDiscard = useDiscardConfirmation();
  const snippetTargets = useRef<SnippetTarget[]>([]);
  const type = QUESTION_TYPES.find(candidate => candidate === item?.type);
  const form = useForm({
    resolver: zodResolver(createQuestionFormSchema(bank.course.weekCount)),
    defaultValues: toQuestionFormValues({ ...item, type }),
  });
  const { isDirty } = form.formState;

  const submitForm = form.handleSubmit(question => {
    onSave(question);
    onClose();
  });

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const editor: Editor = {
    bank,
    form,
    snippetTargets,
    handleSaveShortcut(event) {
      if (readShortcut(event)?.key === 'Enter') void submitForm();
    },
  };
  return (
    <ModalLayer label={title} onClose={requestClose}>
      <Page>
        <KeyboardInsetView>
          <TitleBar title={title} onBack={requestClose} />
          <EditorContext value={editor}>
            <PageScroll>
              <ContentFields focusesStem={false} hidesKeepOrder />
              <FormTextField
                control={form.control}
                name="points"
                label={t('questions.fields.points')}
                inputMode="decimal"
              />
              <EditorPreview />
            </PageScroll>
            <IssueStrip />
          </EditorContext>
          <Dock>
            <Button variant="gold" className="grow" label={t('common.done')} onPress={submitForm} />
          </Dock>
        </KeyboardInsetView>
      </Page>
    </ModalLayer>
  );
}
