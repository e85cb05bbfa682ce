import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { SectionHeading } from '../../../components/SectionHeading';
import { StatRow, StatTile } from '../../../components/StatTile';
import {
  isKeyOnly,
  listItemSets,
  moveWrittenItemsLast,
  sumPoints,
} from '../../../domain/exam/items';
import type { ExamItem, GenerationContent } from '../../../domain/exam/records';
import {
  estimateMeanScore,
  isOutdated,
  type LinkedItem,
  substituteQuestion,
} from '../../../domain/exam/reviewItems';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { useLocale } from '../../../hooks/useLocale';
import { formatPercent, formatPoints } from '../../../i18n/formatNumbers';
import type { EditableExam } from '../../../services/exams/loadEditableExam';
import { CoverageCard } from './CoverageCard';
import { PointsActions } from './PointsActions';

interface ReviewHeaderProps {
  editable: EditableExam;
  content: GenerationContent;
  linkedItems: LinkedItem[];
  onChange(items: ExamItem[]): void;
}

function OutdatedNotice({ linkedItems, onChange }: ReviewHeaderProps) {
  const { t } = useLocale();
  const { createId } = useAccountServices().workspace;
  const count = linkedItems.filter(isOutdated).length;
  if (count === 0) return null;
  const refreshItem = ({ item, question }: LinkedItem) =>
    question ? substituteQuestion(item, question, createId()) : item;
  return (
    <Notice tone="caution" message={t('exams.review.outdated', { count })}>
      <Button
        size="compact"
        label={t('exams.review.refresh')}
        onPress={() => onChange(moveWrittenItemsLast(linkedItems.map(refreshItem)))}
      />
    </Notice>
  );
}

function OrderHeading({ editable, content }: ReviewHeaderProps) {
  const { t } = useLocale();
  const keptNumbers = content.items.flatMap((item, index) =>
    item.type === 'mc' && item.keepOptionOrder ? index + 1 : [],
  );

  function describeOptionOrder(): string {
    if (!editable.blueprint.shufflesOptions) return t('exams.review.optionsUnshuffled');
    if (keptNumbers.length === 0) return t('exams.review.optionsShuffled');
    return t('exams.review.optionsShuffledExcept', {
      count: keptNumbers.length,
      numbers: keptNumbers.join(', '),
    });
  }

  return (
    <>
      <SectionHeading title={t('exams.booklet', { letter: content.booklets[0].letter })} />
      <AppText variant="small" color="muted" className="-mt-2">
        {describeOptionOrder()}
      </AppText>
    </>
  );
}

export function ReviewHeader(props: ReviewHeaderProps) {
  const { t, language } = useLocale();
  const { editable, content, linkedItems, onChange } = props;
  const [items] = listItemSets(content);
  const estimate = estimateMeanScore(linkedItems, editable.pool.statistics);
  return (
    <>
      {editable.isFrozen && <Notice tone="surface" message={t('exams.review.printedNotice')} />}
      <OutdatedNotice {...props} />
      <StatRow>
        <StatTile
          value={String(items.length)}
          label={t('exams.review.questionsLabel', { count: items.length })}
        />
        <StatTile
          value={formatPoints(sumPoints(items), language)}
          label={t('exams.review.pointsLabel')}
        />
        {estimate && (
          <StatTile
            value={formatPercent(estimate.ratio, language)}
            label={t('exams.review.expectedLabel')}
          />
        )}
      </StatRow>
      {estimate && estimate.ratedCount < items.length && (
        <AppText variant="small" color="muted">
          {t('exams.review.estimateBasis', { count: estimate.ratedCount })}
        </AppText>
      )}
      <PointsActions content={content} onChange={onChange} />
      <CoverageCard bank={editable.pool} linkedItems={linkedItems.slice(0, items.length)} />
      {!isKeyOnly(content) && <OrderHeading {...props} />}
    </>
  );
}
