import { createContext, type RefObject, useContext } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { TextInputKeyPressEvent } from 'react-native';
import type { QuestionBank } from '../../../domain/bank/questionBank';
import type { QuestionFormValues } from '../../../domain/bank/questionForm';
import type { QuestionDraft } from '../../../domain/bank/questionRules';
import type { Snippet } from '../../../domain/richText/insertSnippet';
import { useLocale } from '../../../hooks/useLocale';
import { translateKey } from '../../../i18n/translateKey';

export type SnippetTarget = RefObject<((snippet: Snippet) => void) | null>;

export interface Editor {
  bank: QuestionBank;
  form: UseFormReturn<QuestionFormValues, unknown, QuestionDraft>;
  /** The mounted markup fields, starting with the one that last had the focus. */
  snippetTargets: RefObject<SnippetTarget[]>;
  /** Saves on Ctrl+Enter, and also starts another question when Shift is held. */
  handleSaveShortcut(event: TextInputKeyPressEvent): void;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor() {
  const { t } = useLocale();
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('useEditor requires an EditorContext provider');
  const { weekCount } = editor.bank.course;
  const describeIssue = (issue: { message?: string } | undefined) =>
    issue?.message && translateKey(t, issue.message, { weekCount });
  return { ...editor, describeIssue };
}
