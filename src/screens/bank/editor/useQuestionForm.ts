import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { getPictureAlias } from '../../../domain/bank/pictureAliases';
import type { QuestionBank } from '../../../domain/bank/questionBank';
import {
  createNextFormValues,
  createQuestionFormSchema,
  toQuestionFormValues,
} from '../../../domain/bank/questionForm';
import type { QuestionDraft } from '../../../domain/bank/questionRules';
import type { Question } from '../../../domain/bank/records';
import type { Snippet } from '../../../domain/richText/insertSnippet';
import { usePickPicture, useSaveQuestion } from '../../../hooks/queries/bank';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { UnsavedPictures } from '../../../services/bank/questions';
import type { Editor, SnippetTarget } from './editorContext';
import { readShortcut } from './readShortcut';

export interface QuestionFormOptions {
  bank: QuestionBank;
  initialDraft: Partial<QuestionDraft>;
  /** The question that saving replaces. */
  existing?: Question;
}

export function useQuestionForm({ bank, initialDraft, existing }: QuestionFormOptions) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { showSuccess } = useFeedback();
  const saveQuestion = useSaveQuestion(existing);
  const pickPicture = usePickPicture();
  const snippetTargets = useRef<SnippetTarget[]>([]);
  const [unsavedPictures, setUnsavedPictures] = useState<UnsavedPictures>(new Map());
  const [savedCount, setSavedCount] = useState(0);
  const form = useForm({
    resolver: zodResolver(createQuestionFormSchema(bank.course.weekCount)),
    defaultValues: toQuestionFormValues(initialDraft),
  });
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  function startNextQuestion(saved: QuestionDraft) {
    form.reset(createNextFormValues(saved));
    setUnsavedPictures(new Map());
    setSavedCount(count => count + 1);
  }

  function submitForm(onSaved: (draft: QuestionDraft) => void) {
    return form.handleSubmit(draft =>
      saveQuestion.mutate(
        { courseId: bank.course.id, draft, pictures: unsavedPictures },
        {
          onSuccess(isSaved) {
            if (!isSaved) return;
            showSuccess(t('bank.editor.saved'));
            onSaved(draft);
          },
        },
      ),
    )();
  }

  const insertSnippet = (snippet: Snippet) => snippetTargets.current.at(0)?.current?.(snippet);

  function addPicture() {
    pickPicture.mutate(undefined, {
      onSuccess(picked) {
        if (!picked) return;
        const pictures = form.getValues('pictures');
        setUnsavedPictures(files => new Map(files).set(picked.picture.fileId, picked.file));
        form.setValue('pictures', [...pictures, picked.picture]);
        insertSnippet({ before: getPictureAlias(pictures.length) });
      },
    });
  }

  const editor: Editor = {
    bank,
    form,
    snippetTargets,
    handleSaveShortcut(event) {
      const shortcut = readShortcut(event);
      if (shortcut?.key !== 'Enter') return;
      event.preventDefault();
      void submitForm(shortcut.hasShift && !existing ? startNextQuestion : closeEditor);
    },
  };

  return {
    editor,
    unsavedPictures,
    savedCount,
    isSaving: saveQuestion.isPending,
    saveAndClose: () => submitForm(closeEditor),
    saveAndAddAnother: () => submitForm(startNextQuestion),
    closeEditor,
    insertSnippet,
    addPicture,
  };
}
