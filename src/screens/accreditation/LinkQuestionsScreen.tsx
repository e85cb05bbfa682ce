import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceIndicator } from '../../components/ChoiceRow';
import { DetailPage } from '../../components/DetailPage';
import { Dock } from '../../components/Dock';
import { Notice } from '../../components/Notice';
import { PageList } from '../../components/PageList';
import { QueryView } from '../../components/QueryView';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import type { ItemTally } from '../../domain/accreditation/tallyOutcomePoints';
import { toggleItem } from '../../domain/common/collections';
import type { LearningOutcome } from '../../domain/outcomes/records';
import { useLearningAttainment } from '../../hooks/queries/accreditation';
import { useSaveLearningOutcome } from '../../hooks/queries/outcomes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/params';
import { getTallyKey, GradedQuestionText } from './GradedQuestionText';

function LinkForm({ outcome, items }: { outcome: LearningOutcome; items: ItemTally[] }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const saveOutcome = useSaveLearningOutcome();
  const [editedItemIds, setEditedItemIds] = useState<string[]>();
  const { allowLeaving } = useUnsavedChangesGuard(editedItemIds !== undefined);
  const linkedItemIds = editedItemIds ?? outcome.linkedItemIds ?? [];
  const candidates = items.filter(({ item }) => !item.outcomeIds.includes(outcome.id));
  const isLinked = ({ item }: ItemTally) => linkedItemIds.includes(item.id);

  function handleSaved() {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <>
      <PageList
        items={candidates}
        getKey={getTallyKey}
        header={
          <AppText color="muted">{t('accreditation.link.hint', { code: outcome.code })}</AppText>
        }
        emptyState={<Notice tone="surface" message={t('accreditation.link.empty')} />}
        renderItem={tally => (
          <Card isPadded={false}>
            <Touchable
              role="checkbox"
              aria-checked={isLinked(tally)}
              className="min-h-12 flex-row items-center gap-3 px-4 py-3"
              onPress={() => setEditedItemIds(toggleItem(linkedItemIds, tally.item.id))}
            >
              <ChoiceIndicator kind="checkbox" isChecked={isLinked(tally)} />
              <GradedQuestionText tally={tally} />
              {tally.outcomeIds.length === 0 && (
                <Tag tone="caution" label={t('accreditation.noOutcome')} />
              )}
            </Touchable>
          </Card>
        )}
      />
      <Dock
        title={t('courses.questionCount', { count: candidates.filter(isLinked).length })}
        subtitle={`${outcome.code} · ${outcome.text}`}
      >
        <Button
          variant="gold"
          label={t('common.save')}
          isDisabled={editedItemIds === undefined}
          onPress={() =>
            saveOutcome.mutate({ ...outcome, linkedItemIds }, { onSuccess: handleSaved })
          }
        />
      </Dock>
    </>
  );
}

export function LinkQuestionsScreen({ route }: ScreenProps<'LinkQuestions'>) {
  const { t } = useLocale();
  return (
    <DetailPage title={t('accreditation.link.title')}>
      <QueryView query={useLearningAttainment(route.params.courseId, route.params.outcomeId)}>
        {({ accreditation, attainment }) => (
          <LinkForm outcome={attainment.outcome} items={accreditation.items} />
        )}
      </QueryView>
    </DetailPage>
  );
}
