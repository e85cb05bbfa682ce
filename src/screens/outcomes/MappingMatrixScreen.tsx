import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DetailPage } from '../../components/DetailPage';
import { ListRow } from '../../components/ListRow';
import { PageScroll } from '../../components/PageScroll';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import type { LearningOutcome, ProgramOutcome } from '../../domain/outcomes/records';
import {
  useCycleOutcomeWeight,
  useLearningOutcomes,
  useProgramOutcomes,
} from '../../hooks/queries/outcomes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/params';
import { MappingMatrix } from './MappingMatrix';
import { NoLearningOutcomesState, NoProgramOutcomesState } from './NoOutcomesState';

interface MatrixEditorProps {
  courseId: string;
  outcomes: LearningOutcome[];
  programOutcomes: ProgramOutcome[];
}

function MatrixEditor({ courseId, outcomes, programOutcomes }: MatrixEditorProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const cycleWeight = useCycleOutcomeWeight();
  if (outcomes.length === 0) return <NoLearningOutcomesState courseId={courseId} />;
  if (programOutcomes.length === 0) return <NoProgramOutcomesState />;
  return (
    <>
      <AppText color="muted">
        {t('accreditation.matrix.instruction')} {t('outcomes.mapping.hint')}
      </AppText>
      <MappingMatrix
        outcomes={outcomes}
        programOutcomes={programOutcomes}
        // `mutate` would drop a tap made while the last one is saving. The action shows any error.
        onPressCell={cell => cycleWeight.mutateAsync(cell).catch(() => undefined)}
      />
      <SectionHeading
        title={t('accreditation.programOutcomes')}
        trailing={
          <Button
            variant="outline"
            size="compact"
            label={t('common.edit')}
            onPress={() => navigation.navigate('ProgramOutcomes')}
          />
        }
      />
      <RowGroup>
        {programOutcomes.map(({ id, code, text }) => (
          <ListRow key={id} variant="flat" title={code} subtitle={text} />
        ))}
      </RowGroup>
    </>
  );
}

export function MappingMatrixScreen({ route }: ScreenProps<'MappingMatrix'>) {
  const { t } = useLocale();
  const { courseId } = route.params;
  const programOutcomesQuery = useProgramOutcomes();
  return (
    <DetailPage title={t('accreditation.matrix.title')} width="wide">
      <PageScroll>
        <QueryView query={useLearningOutcomes(courseId)} isInline>
          {outcomes => (
            <QueryView query={programOutcomesQuery} isInline>
              {programOutcomes => (
                <MatrixEditor
                  courseId={courseId}
                  outcomes={outcomes}
                  programOutcomes={programOutcomes}
                />
              )}
            </QueryView>
          )}
        </QueryView>
      </PageScroll>
    </DetailPage>
  );
}
