import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RatioBar } from '../../components/BarChart/RatioBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailPage } from '../../components/DetailPage';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { PageList } from '../../components/PageList';
import { QueryView } from '../../components/QueryView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Touchable } from '../../components/Touchable';
import type { LearningAttainment } from '../../domain/accreditation/attainment';
import {
  type CourseAccreditation,
  listOutcomeEvidence,
} from '../../domain/accreditation/courseAccreditation';
import type { ItemTally } from '../../domain/accreditation/tallyOutcomePoints';
import { useLearningAttainment } from '../../hooks/queries/accreditation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { formatPoints, formatRatio } from '../../i18n/formatNumbers';
import type { ScreenProps } from '../../navigation/params';
import { LearningOutcomeDialog } from '../outcomes/LearningOutcomeDialog';
import { AddEvidenceButtons } from './AddEvidenceButtons';
import { AttainmentCard } from './AttainmentCard';
import { EvidenceList } from './EvidenceList';
import { getTallyKey, GradedQuestionText } from './GradedQuestionText';
import { ImprovementCard } from './ImprovementCard';

const SEGMENTS = ['questions', 'evidence', 'actions'] as const;

function QuestionCard({ tally }: { tally: ItemTally }) {
  const { t, language } = useLocale();
  const navigation = useAppNavigation();
  const ratio = tally.earnedPoints / tally.possiblePoints;
  return (
    <Card isPadded={false}>
      <Touchable
        className="gap-2 px-4 py-3"
        onPress={() => navigation.navigate('Analysis', { examId: tally.exam.id })}
      >
        <View className="flex-row items-center gap-3">
          <GradedQuestionText tally={tally} />
          <Icon icon={ChevronRight} size={18} color="muted" />
        </View>
        <RatioBar ratio={ratio} thickness={6} />
        <View className="flex-row items-center justify-between gap-3">
          <AppText variant="small" color="muted" className="shrink">
            {t('accreditation.questions.figures', {
              count: tally.studentCount,
              earned: formatPoints(tally.earnedPoints, language),
              possible: formatPoints(tally.possiblePoints, language),
            })}
          </AppText>
          <AppText variant="label">{formatRatio(ratio, language)}</AppText>
        </View>
      </Touchable>
    </Card>
  );
}

interface OutcomeDetailsProps {
  accreditation: CourseAccreditation;
  attainment: LearningAttainment;
}

function OutcomeDetails({ accreditation, attainment }: OutcomeDetailsProps) {
  const { t, language } = useLocale();
  const navigation = useAppNavigation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('questions');
  const { id: outcomeId, courseId } = attainment.outcome;
  const { outcomes, target, notesByOutcomeId } = accreditation;
  const evidence = listOutcomeEvidence(outcomeId, accreditation);

  const footers = {
    questions: (
      <>
        {attainment.items.length === 0 && (
          <Notice tone="surface" message={t('accreditation.questions.empty')} />
        )}
        {accreditation.items.length > 0 && (
          <Button
            variant="outline"
            icon={Link}
            label={t('accreditation.link.title')}
            onPress={() => navigation.navigate('LinkQuestions', { courseId, outcomeId })}
          />
        )}
      </>
    ),
    evidence: (
      <>
        {evidence.length === 0 && (
          <Notice tone="surface" message={t('accreditation.evidence.empty')} />
        )}
        <EvidenceList evidence={evidence} outcomes={outcomes} />
        <AddEvidenceButtons courseId={courseId} outcomes={outcomes} outcomeId={outcomeId} />
      </>
    ),
    actions: (
      <ImprovementCard
        outcomeId={outcomeId}
        courseId={courseId}
        text={notesByOutcomeId.get(outcomeId)}
      />
    ),
  };

  const header = (
    <>
      <AttainmentCard
        attainment={attainment}
        target={target}
        explanation={t('accreditation.pointsEarned', {
          earned: formatPoints(attainment.earnedPoints, language),
          possible: formatPoints(attainment.possiblePoints, language),
        })}
      />
      <SegmentedControl
        purpose="tabs"
        label={t('outcomes.learning.title')}
        options={SEGMENTS.map(value => ({ value, label: t(`accreditation.segments.${value}`) }))}
        value={segment}
        onChange={selected => setSegment(selected)}
      />
    </>
  );

  return (
    <PageList
      items={segment === 'questions' ? attainment.items : []}
      getKey={getTallyKey}
      renderItem={tally => <QuestionCard tally={tally} />}
      header={header}
      footer={footers[segment]}
    />
  );
}

export function LearningOutcomeScreen({ route, navigation }: ScreenProps<'LearningOutcome'>) {
  const { t } = useLocale();
  const { courseId, outcomeId } = route.params;
  const query = useLearningAttainment(courseId, outcomeId);
  const [isEditing, setIsEditing] = useState(false);
  const outcome = query.data?.attainment.outcome;
  return (
    <DetailPage
      title={outcome?.code ?? t('outcomes.learning.title')}
      actions={
        outcome && (
          <IconButton icon={Pencil} label={t('common.edit')} onPress={() => setIsEditing(true)} />
        )
      }
    >
      <QueryView query={query}>{data => <OutcomeDetails {...data} />}</QueryView>
      {isEditing && (
        <LearningOutcomeDialog
          courseId={courseId}
          outcome={outcome}
          outcomes={query.data?.accreditation.outcomes ?? []}
          onClose={() => setIsEditing(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </DetailPage>
  );
}
