import ChartColumn from 'lucide-react-native/icons/chart-column';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { ResponsiveGrid } from '../../components/ResponsiveGrid';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { ShortcutTile } from '../../components/ShortcutTile';
import { StatTile } from '../../components/StatTile';
import {
  type CourseAccreditation,
  listMappedAttainments,
} from '../../domain/accreditation/courseAccreditation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { formatDay } from '../../i18n/formatDates';
import { NoLearningOutcomesState } from '../outcomes/NoOutcomesState';
import { AttainmentRow } from './AttainmentRow';
import { AttainmentSummary } from './AttainmentSummary';
import { GapList } from './GapList';
import { TargetChip } from './TargetChip';

interface SectionProps {
  accreditation: CourseAccreditation;
}

function LearningOutcomeSection({ accreditation }: SectionProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { course, target, learningAttainments, evidence } = accreditation;
  const courseId = course.id;
  if (learningAttainments.length === 0) return <NoLearningOutcomesState courseId={courseId} />;
  return (
    <>
      <AttainmentSummary attainments={learningAttainments}>
        <StatTile
          value={String(evidence.length)}
          label={t('accreditation.figures.evidence', { count: evidence.length })}
        />
      </AttainmentSummary>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <SectionHeading title={t('accreditation.learningOutcomes')} />
        <TargetChip target={target} courseId={courseId} />
      </View>
      <RowGroup>
        {learningAttainments.map(attainment => (
          <AttainmentRow
            key={attainment.outcome.id}
            attainment={attainment}
            onPress={() =>
              navigation.navigate('LearningOutcome', { courseId, outcomeId: attainment.outcome.id })
            }
          />
        ))}
      </RowGroup>
      <GapList accreditation={accreditation} />
    </>
  );
}

function ProgramOutcomeSection({ accreditation }: SectionProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const attainments = listMappedAttainments(accreditation);
  if (attainments.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('accreditation.programOutcomesInCourse')} />
      <RowGroup>
        {attainments.map(attainment => (
          <AttainmentRow
            key={attainment.outcome.id}
            attainment={attainment}
            onPress={() =>
              navigation.navigate('ProgramOutcome', {
                programOutcomeId: attainment.outcome.id,
                courseId: accreditation.course.id,
              })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

export function CourseAttainmentView({ accreditation }: SectionProps) {
  const { t, language } = useLocale();
  const navigation = useAppNavigation();
  const courseId = accreditation.course.id;
  return (
    <>
      <LearningOutcomeSection accreditation={accreditation} />
      <View className="flex-row gap-3">
        <ShortcutTile
          icon={GraduationCap}
          label={t('accreditation.programOutcomes')}
          onPress={() => navigation.navigate('ProgramOutcomes')}
        />
        <ShortcutTile
          icon={Grid3x3}
          label={t('accreditation.matrix.shortcut')}
          onPress={() => navigation.navigate('MappingMatrix', { courseId })}
        />
        <ShortcutTile
          icon={Paperclip}
          label={t('courses.segments.evidence')}
          onPress={() => navigation.navigate('Course', { courseId, segment: 'evidence' })}
        />
      </View>
      <ProgramOutcomeSection accreditation={accreditation} />
      <SectionHeading title={t('accreditation.links.title')} />
      <ResponsiveGrid>
        <ListRow
          icon={Users}
          title={t('courses.classReport')}
          subtitle={t('accreditation.links.classReport')}
          onPress={() => navigation.navigate('ClassReport', { courseId })}
        />
        {accreditation.gradedExams.map(({ exam, gradedResults }) => (
          <ListRow
            key={exam.id}
            icon={ChartColumn}
            title={t('accreditation.links.analysis', { name: exam.name })}
            subtitle={`${formatDay(exam.date, language)} · ${t('courses.studentCount', { count: gradedResults.length })}`}
            onPress={() => navigation.navigate('Analysis', { examId: exam.id })}
          />
        ))}
      </ResponsiveGrid>
    </>
  );
}
