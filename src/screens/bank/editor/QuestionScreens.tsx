import type { ReactNode } from 'react';
import { DetailPage } from '../../../components/DetailPage';
import { QueryView } from '../../../components/QueryView';
import { useQuestionBank, useQuestionWithBank } from '../../../hooks/queries/bank';
import { useLocale } from '../../../hooks/useLocale';
import type { ScreenProps } from '../../../navigation/params';
import { QuestionEditor } from './QuestionEditor';

interface EditorLoaderProps<Data> {
  title: string;
  query: { data: Data | null | undefined; error: unknown; refetch(): unknown };
  children(data: Data, title: string): ReactNode;
}

/** The editor draws its own page, because its title bar's actions depend on the form. */
function EditorLoader<Data>({ title, query, children }: EditorLoaderProps<Data>) {
  if (query.data) return children(query.data, title);
  return (
    <DetailPage title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </DetailPage>
  );
}

export function NewQuestionScreen({ route }: ScreenProps<'NewQuestion'>) {
  const { t } = useLocale();
  return (
    <EditorLoader title={t('bank.newQuestion')} query={useQuestionBank(route.params.courseId)}>
      {(bank, title) => (
        <QuestionEditor
          title={title}
          bank={bank}
          initialDraft={{ points: bank.questions.at(0)?.points }}
        />
      )}
    </EditorLoader>
  );
}

export function EditQuestionScreen({ route }: ScreenProps<'EditQuestion'>) {
  const { t } = useLocale();
  return (
    <EditorLoader
      title={t('bank.editQuestion')}
      query={useQuestionWithBank(route.params.questionId)}
    >
      {({ bank, question }, title) => (
        <QuestionEditor
          key={question.id}
          title={title}
          bank={bank}
          initialDraft={question}
          existing={question}
        />
      )}
    </EditorLoader>
  );
}

export function DuplicateQuestionScreen({ route }: ScreenProps<'DuplicateQuestion'>) {
  const { t } = useLocale();
  return (
    <EditorLoader
      title={t('bank.duplicateQuestion')}
      query={useQuestionWithBank(route.params.questionId)}
    >
      {({ bank, question }, title) => (
        <QuestionEditor title={title} bank={bank} initialDraft={question} />
      )}
    </EditorLoader>
  );
}
