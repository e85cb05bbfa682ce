import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Tag } from '../../components/Tag';
import type { Course } from '../../domain/course/records';
import type { LearningOutcome } from '../../domain/outcomes/records';
import { useLearningOutcomes, useProgramOutcomes } from '../../hooks/queries/outcomes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { LearningOutcomeDialog } from './LearningOutcomeDialog';
import { OutcomeListDialog } from './OutcomeListDialog';

function MappingTags({ outcome }: { outcome: LearningOutcome }) {
  const { t } = useLocale();
  const programOutcomes = useProgramOutcomes().data;
  const weights = outcome.programOutcomeWeights;
  const mappedOutcomes = programOutcomes?.filter(({ id }) => weights[id] !== undefined);
  return (
    <View className="mt-1.5 flex-row flex-wrap gap-1.5">
      {mappedOutcomes?.length === 0 && <Tag tone="caution" label={t('outcomes.notMapped')} />}
      {mappedOutcomes?.map(({ id, code }) => (
        <Tag key={id} label={t('outcomes.mappingTag', { code, weight: weights[id] })} />
      ))}
    </View>
  );
}

export function OutcomesSegment({ course }: { course: Course }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const [editing, setEditing] = useState<{ outcome?: LearningOutcome } | null>(null);
  const [isPasting, setIsPasting] = useState(false);
  const pasteButtonProps = {
    icon: ClipboardPaste,
    label: t('outcomes.paste.open'),
    onPress: () => setIsPasting(true),
  };
  const addButtonProps = {
    icon: Plus,
    label: t('outcomes.addLearning'),
    onPress: () => setEditing({}),
  };

  return (
    <QueryView query={useLearningOutcomes(course.id)} isInline>
      {outcomes => (
        <>
          {outcomes.map(outcome => (
            <ListRow
              key={outcome.id}
              title={outcome.code}
              subtitle={outcome.text}
              onPress={() => setEditing({ outcome })}
            >
              <MappingTags outcome={outcome} />
            </ListRow>
          ))}
          {outcomes.length > 0 ? (
            <>
              <Button
                icon={Grid3x3}
                label={t('outcomes.mapping.open')}
                onPress={() => navigation.navigate('MappingMatrix', { courseId: course.id })}
              />
              <Button variant="outline" {...addButtonProps} />
              <Button variant="plain" size="compact" {...pasteButtonProps} />
            </>
          ) : (
            <EmptyState
              icon={Target}
              title={t('outcomes.empty.title')}
              message={t('outcomes.empty.message')}
            >
              <Button {...addButtonProps} />
              <Button variant="outline" {...pasteButtonProps} />
            </EmptyState>
          )}
          {isPasting && (
            <OutcomeListDialog
              courseId={course.id}
              outcomes={outcomes}
              onClose={() => setIsPasting(false)}
            />
          )}
          {editing && (
            <LearningOutcomeDialog
              courseId={course.id}
              outcome={editing.outcome}
              outcomes={outcomes}
              onClose={() => setEditing(null)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
