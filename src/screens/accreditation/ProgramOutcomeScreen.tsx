import { AppText } from '../../components/AppText';
import { DetailPage } from '../../components/DetailPage';
import { Notice } from '../../components/Notice';
import { PageScroll } from '../../components/PageScroll';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import {
  type CourseAccreditation,
  listMappedAttainments,
} from '../../domain/accreditation/courseAccreditation';
import { useProgramAttainment } from '../../hooks/queries/accreditation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { formatRatio } from '../../i18n/formatNumbers';
import type { ScreenProps } from '../../navigation/params';
import { AttainmentCard } from './AttainmentCard';
import { AttainmentRow } from './AttainmentRow';
import { ImprovementCard } from './ImprovementCard';

interface CourseContributionProps {
  accreditation: CourseAccreditation;
  programOutcomeId: string;
}

function CourseContribution({ accreditation, programOutcomeId }: CourseContributionProps) {
  const locale = useLocale();
  const navigation = useAppNavigation();
  const { id: courseId, code, term } = accreditation.course;
  const courseAttainment = listMappedAttainments(accreditation).find(
    ({ outcome }) => outcome.id === programOutcomeId,
  );
  if (!courseAttainment) return null;
  return (
    <>
      <SectionHeading
        title={`${code} · ${term}`}
        trailing={
          <AppText variant="label">{formatRatio(courseAttainment.ratio, locale.language)}</AppText>
        }
      />
      <RowGroup>
        {courseAttainment.contributions.map(({ attainment, weight }) => (
          <AttainmentRow
            key={attainment.outcome.id}
            attainment={attainment}
            caption={locale.t('accreditation.contribution', {
              weight,
              count: attainment.items.length,
            })}
            onPress={() =>
              navigation.navigate('LearningOutcome', { courseId, outcomeId: attainment.outcome.id })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

export function ProgramOutcomeScreen({ route }: ScreenProps<'ProgramOutcome'>) {
  const { t } = useLocale();
  const { programOutcomeId, ...scope } = route.params;
  const query = useProgramAttainment(programOutcomeId, scope);
  return (
    <DetailPage title={query.data?.attainment.outcome.code ?? t('outcomes.program.title')}>
      <QueryView query={query}>
        {({ accreditation: { courses, target, notesByOutcomeId }, attainment }) => (
          <PageScroll>
            <AttainmentCard
              attainment={attainment}
              target={target}
              explanation={t('accreditation.weightedMean')}
            />
            {attainment.contributions.length === 0 && (
              <Notice
                tone="caution"
                title={t('accreditation.noContributions')}
                message={t('accreditation.gapAdvice.unmapped')}
              />
            )}
            {courses.map(accreditation => (
              <CourseContribution
                key={accreditation.course.id}
                accreditation={accreditation}
                programOutcomeId={programOutcomeId}
              />
            ))}
            <SectionHeading title={t('accreditation.actions.title')} />
            <ImprovementCard
              outcomeId={programOutcomeId}
              text={notesByOutcomeId.get(programOutcomeId)}
            />
          </PageScroll>
        )}
      </QueryView>
    </DetailPage>
  );
}
