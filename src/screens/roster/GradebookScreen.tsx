import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import X from 'lucide-react-native/icons/x';
import { Button } from '../../components/Button';
import { DetailPage } from '../../components/DetailPage';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PageScroll } from '../../components/PageScroll';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import type { GradedExam } from '../../domain/grading/gradeExam';
import { useGradedExam } from '../../hooks/queries/gradedExams';
import { usePickGradebookFile } from '../../hooks/queries/roster';
import { useLocale } from '../../hooks/useLocale';
import { describeRosterFailure } from '../../i18n/describeRosterFailure';
import type { ScreenProps } from '../../navigation/params';
import { GradebookForm } from './GradebookForm';

const PLATFORMS = ['Moodle', 'Canvas', 'Blackboard'] as const;

function GradebookSteps({ gradedExam }: { gradedExam: GradedExam }) {
  const { t } = useLocale();
  const pickFile = usePickGradebookFile();
  const file = pickFile.data;

  if (file?.content.ok) {
    const removeButton = (
      <IconButton icon={X} label={t('roster.source.removeFile')} onPress={pickFile.reset} />
    );
    return (
      <GradebookForm
        gradedExam={gradedExam}
        gradebook={file.content.value}
        fileName={file.name}
        fileRow={<ListRow icon={FileSpreadsheet} title={file.name} trailing={removeButton} />}
      />
    );
  }
  return (
    <PageScroll>
      {file?.content.ok === false && (
        <Notice tone="bad" title={file.name} message={describeRosterFailure(file.content, t)} />
      )}
      <EmptyState
        icon={FileSpreadsheet}
        title={t('roster.gradebook.introTitle')}
        message={t('roster.gradebook.intro', { name: gradedExam.exam.name })}
      >
        <Button
          label={t('roster.gradebook.choose')}
          isLoading={pickFile.isPending}
          onPress={pickFile.mutate}
        />
      </EmptyState>
      <RowGroup>
        {PLATFORMS.map(platform => (
          <ListRow
            key={platform}
            variant="flat"
            title={platform}
            subtitle={t(`roster.gradebook.platforms.${platform}`)}
          />
        ))}
      </RowGroup>
    </PageScroll>
  );
}

export function GradebookScreen({ route, navigation }: ScreenProps<'Gradebook'>) {
  const { t } = useLocale();
  const { examId } = route.params;
  return (
    <DetailPage title={t('roster.gradebook.title')}>
      <QueryView query={useGradedExam(examId)}>
        {gradedExam =>
          gradedExam.gradedResults.length > 0 ? (
            <GradebookSteps gradedExam={gradedExam} />
          ) : (
            <PageScroll>
              <EmptyState
                icon={FileSpreadsheet}
                title={t('roster.gradebook.noResultsTitle')}
                message={t('roster.gradebook.noResults')}
              >
                <Button
                  label={t('roster.gradebook.openExam')}
                  onPress={() => navigation.popTo('Exam', { examId })}
                />
              </EmptyState>
            </PageScroll>
          )
        }
      </QueryView>
    </DetailPage>
  );
}
