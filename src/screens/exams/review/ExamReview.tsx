import { useMemo, useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Dock } from '../../../components/Dock';
import { ListRow } from '../../../components/ListRow';
import { PageList } from '../../../components/PageList';
import { isKeyOnly, listItemSets, sumPoints } from '../../../domain/exam/items';
import type { ExamGeneration, ExamItem } from '../../../domain/exam/records';
import {
  getMovableRange,
  type LinkedItem,
  linkItems,
  replaceItem,
} from '../../../domain/exam/reviewItems';
import { useReviseExam } from '../../../hooks/queries/exams';
import { useLocale } from '../../../hooks/useLocale';
import { describePoints } from '../../../i18n/describeExam';
import type { EditableExam } from '../../../services/exams/loadEditableExam';
import { useExamEditing } from '../useExamEditing';
import { AddQuestionsButton } from './AddQuestionsButton';
import { ItemCard } from './ItemCard';
import { ItemDialog } from './ItemDialog';
import { ReviewHeader } from './ReviewHeader';
import { SwapDialog } from './SwapDialog';

interface ExamReviewProps {
  editable: EditableExam;
  generation: ExamGeneration;
}

export function ExamReview({ editable, generation }: ExamReviewProps) {
  const { t, language } = useLocale();
  const reviseExam = useReviseExam();
  const { exam, pool } = editable;
  const [items, setItems] = useState(generation.items);
  const [dialog, setDialog] = useState<{ kind: 'edit' | 'swap'; index: number } | null>(null);
  const linkedItems = useMemo(() => linkItems(items, pool.questions), [items, pool]);
  const hasChanges = useMemo(
    () => JSON.stringify(items) !== JSON.stringify(generation.items),
    [items, generation],
  );
  const { confirmOverwrite, confirmNewVersion, showSavedExam } = useExamEditing(
    editable,
    hasChanges,
  );

  const content = { items, booklets: generation.booklets };
  const itemSets = listItemSets(content);
  const [firstSet] = itemSets;
  const hasEqualTotals = itemSets.every(set => sumPoints(set) === sumPoints(firstSet));

  async function saveItems() {
    if (!hasChanges) return showSavedExam(exam.id);
    if (!(await confirmOverwrite()) || !(await confirmNewVersion())) return;
    reviseExam.mutate({ examId: exam.id, items }, { onSuccess: () => showSavedExam(exam.id) });
  }

  function getItemTitle(index: number): string {
    const title = t('exams.questionNumber', { number: (index % firstSet.length) + 1 });
    if (itemSets.length === 1) return title;
    const booklet = content.booklets.find(({ entries }) =>
      entries.some(({ itemId }) => itemId === items[index].id),
    );
    return `${booklet?.letter} · ${title}`;
  }

  function renderKeyOnlyItem({ item }: LinkedItem, index: number) {
    const codes = pool.outcomes.flatMap(({ id, code }) =>
      item.outcomeIds.includes(id) ? code : [],
    );
    return (
      <ListRow
        title={getItemTitle(index)}
        subtitle={[item.topic, ...codes].filter(Boolean).join(' · ')}
        trailing={
          <AppText variant="smallStrong">{describePoints(item.points, t, language)}</AppText>
        }
        onPress={() => setDialog({ kind: 'edit', index })}
      />
    );
  }

  function renderBankItem(linkedItem: LinkedItem, index: number) {
    const { firstIndex, lastIndex } = getMovableRange(items, index);
    return (
      <ItemCard
        linkedItem={linkedItem}
        number={index + 1}
        bank={pool}
        canMove={offset => index + offset >= firstIndex && index + offset <= lastIndex}
        onMove={offset => setItems(replaceItem(items, linkedItem.item, index, index + offset))}
        onEdit={() => setDialog({ kind: 'edit', index })}
        onSwap={() => setDialog({ kind: 'swap', index })}
      />
    );
  }

  const dialogProps = {
    items,
    onClose: () => setDialog(null),
    onChange(changedItems: ExamItem[]) {
      setDialog(null);
      setItems(changedItems);
    },
  };

  return (
    <>
      <PageList
        items={linkedItems}
        getKey={({ item }) => item.id}
        renderItem={isKeyOnly(content) ? renderKeyOnlyItem : renderBankItem}
        header={
          <ReviewHeader
            editable={editable}
            content={content}
            linkedItems={linkedItems}
            onChange={setItems}
          />
        }
        footer={
          !isKeyOnly(content) && (
            <AddQuestionsButton
              courseId={exam.courseId}
              linkedItems={linkedItems}
              onChange={setItems}
            />
          )
        }
      />
      <Dock
        title={t('questions.count', { count: firstSet.length })}
        subtitle={
          hasEqualTotals
            ? describePoints(sumPoints(firstSet), t, language)
            : t('exams.review.unequalTotals')
        }
      >
        <Button
          variant="gold"
          label={t(hasChanges ? 'common.save' : 'common.done')}
          isLoading={reviseExam.isPending}
          isDisabled={!hasEqualTotals}
          onPress={saveItems}
        />
      </Dock>
      {dialog?.kind === 'edit' && (
        <ItemDialog
          {...dialogProps}
          title={getItemTitle(dialog.index)}
          index={dialog.index}
          outcomes={pool.outcomes}
        />
      )}
      {dialog?.kind === 'swap' && (
        <SwapDialog {...dialogProps} editable={editable} index={dialog.index} />
      )}
    </>
  );
}
