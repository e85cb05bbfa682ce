import type { QuestionDraft } from '../../domain/bank/questionRules';
import type { Question } from '../../domain/bank/records';
import { listBrokenFormulas } from '../../domain/richText/typesetText';
import { copyQuestions } from '../../services/bank/copyQuestions';
import { loadQuestionBank } from '../../services/bank/loadQuestionBank';
import { pickPicture } from '../../services/bank/pickPicture';
import {
  addQuestions,
  deleteQuestions,
  tagQuestions,
  type UnsavedPictures,
  updateQuestion,
} from '../../services/bank/questions';
import { GRADED_EXAM_KINDS } from '../../services/grading/loadGradedExam';
import { typesetMarkup } from '../../services/richText/typesetMarkup';
import { useAppServices } from '../useAppServices';
import { useFeedback } from '../useFeedback';
import { useLocale } from '../useLocale';
import { useOverwriteConfirmation } from '../useOverwriteConfirmation';
import { useWorkspaceAction } from './useWorkspaceAction';
import { useWorkspaceQuery } from './useWorkspaceQuery';

const BANK_KINDS = ['course', 'question', 'learningOutcome', ...GRADED_EXAM_KINDS] as const;

export function useQuestionBank(courseId: string) {
  return useWorkspaceQuery({
    key: ['bank', 'course', courseId],
    kinds: BANK_KINDS,
    load: workspace => loadQuestionBank(workspace, courseId),
  });
}

export function useQuestionWithBank(questionId: string) {
  return useWorkspaceQuery({
    key: ['bank', 'question', questionId],
    kinds: BANK_KINDS,
    async load(workspace) {
      const question = await workspace.getRecord('question', questionId);
      const bank = question && (await loadQuestionBank(workspace, question.courseId));
      return question && bank && { question, bank };
    },
  });
}

export function useAssertQuestionCapacity() {
  return useWorkspaceAction(workspace => workspace.assertCapacity('questions', 1));
}

interface QuestionSave {
  courseId: string;
  draft: QuestionDraft;
  pictures: UnsavedPictures;
}

/** Replaces `existing`, or adds a question. Resolves false if the author backs out at a warning. */
export function useSaveQuestion(existing: Question | undefined) {
  const { t } = useLocale();
  const { loadFont } = useAppServices().platform;
  const { requestConfirmation } = useFeedback();
  const confirmOverwrite = useOverwriteConfirmation(existing ? [existing] : []);

  async function confirmFormulas({ stem, options }: QuestionDraft): Promise<boolean> {
    const texts = await Promise.all(
      [stem, ...options].map(markup => typesetMarkup(markup, loadFont)),
    );
    if (listBrokenFormulas(texts.flat()).length === 0) return true;
    return requestConfirmation({
      title: t('bank.editor.brokenFormulaTitle'),
      message: t('bank.editor.brokenFormulaMessage'),
      confirmLabel: t('bank.editor.saveAnyway'),
      cancelLabel: t('common.unsaved.keepEditing'),
    });
  }

  return useWorkspaceAction(async (workspace, { courseId, draft, pictures }: QuestionSave) => {
    if (!(await confirmOverwrite())) return false;
    // A browser that is offline may be unable to load MathJax, which must not block saving.
    if (!(await confirmFormulas(draft).catch(() => true))) return false;
    if (existing) await updateQuestion(workspace, { ...existing, ...draft }, pictures);
    else await addQuestions(workspace, { courseId, drafts: [draft], pictures });
    return true;
  });
}

export function usePickPicture() {
  const { platform } = useAppServices();
  return useWorkspaceAction(workspace => pickPicture(platform, workspace.createId()));
}

export function useAddQuestions() {
  return useWorkspaceAction(addQuestions);
}

export function useTagQuestions() {
  return useWorkspaceAction(tagQuestions);
}

export function useCopyQuestions() {
  return useWorkspaceAction(copyQuestions);
}

export function useDeleteQuestions() {
  return useWorkspaceAction(deleteQuestions);
}
