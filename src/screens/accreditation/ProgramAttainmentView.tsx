import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { AppText } from '../../components/AppText';
import { ResponsiveGrid } from '../../components/ResponsiveGrid';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { StatTile } from '../../components/StatTile';
import {
  type CourseAccreditation,
  findAccreditationGaps,
  type ProgramAccreditation,
} from '../../domain/accreditation/courseAccreditation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { describeGap, listSummaryFigures } from '../../i18n/describeAttainment';
import { NoProgramOutcomesState } from '../outcomes/NoOutcomesState';
import { AttainmentRow } from './AttainmentRow';
import { AttainmentSummary } from './AttainmentSummary';
import { TargetChip } from './TargetChip';

interface CourseRowProps {
  accreditation: CourseAccreditation;
  onPress(): void;
}

function CourseRow({ accreditation, onPress }: CourseRowProps) {
  const locale = useLocale();
  const { course, learningAttainments } = accreditation;
  const figures = listSummaryFigures(learningAttainments, locale);
  const summary =
    learningAttainments.length === 0
      ? locale.t('outcomes.empty.title')
      : figures.map(({ value, label }) => `${value} ${label}`).join(' · ');
  return (
    <ListRow title={`${course.code} · ${course.term}`} subtitle={summary} onPress={onPress}>
      {findAccreditationGaps(accreditation).map((gap, index) => (
        <AppText key={index} variant="small" color="caution">
          {describeGap(gap, locale)}
        </AppText>
      ))}
    </ListRow>
  );
}

interface ProgramAttainmentViewProps {
  accreditation: ProgramAccreditation;
  onSelectCourse(courseId: string): void;
}

export function ProgramAttainmentView({
  accreditation,
  onSelectCourse,
}: ProgramAttainmentViewProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { term, target, courses, programAttainments } = accreditation;
  if (programAttainments.length === 0) return <NoProgramOutcomesState />;
  return (
    <>
      <AttainmentSummary attainments={programAttainments}>
        <StatTile
          value={String(courses.length)}
          label={t('accreditation.figures.courses', { count: courses.length })}
        />
      </AttainmentSummary>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <SectionHeading title={t('accreditation.programOutcomes')} />
        <TargetChip target={target} />
      </View>
      <RowGroup>
        {programAttainments.map(attainment => (
          <AttainmentRow
            key={attainment.outcome.id}
            attainment={attainment}
            caption={
              attainment.contributions.length === 0 ? t('accreditation.noContributions') : undefined
            }
            onPress={() =>
              navigation.navigate('ProgramOutcome', {
                programOutcomeId: attainment.outcome.id,
                term,
              })
            }
          />
        ))}
      </RowGroup>
      <Button
        variant="outline"
        size="compact"
        className="self-start"
        icon={GraduationCap}
        label={t('outcomes.program.edit')}
        onPress={() => navigation.navigate('ProgramOutcomes')}
      />
      <SectionHeading title={t('common.tabs.Courses')} />
      <ResponsiveGrid>
        {courses.map(courseAccreditation => (
          <CourseRow
            key={courseAccreditation.course.id}
            accreditation={courseAccreditation}
            onPress={() => onSelectCourse(courseAccreditation.course.id)}
          />
        ))}
      </ResponsiveGrid>
    </>
  );
}
