import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type PropsWithChildren, useMemo, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Icon } from '../../../components/Icon';
import { Tag } from '../../../components/Tag';
import type { GradedExam } from '../../../domain/grading/gradeExam';
import {
  getGainedPoints,
  previewRegrade,
  type RegradePreview,
  type RegradeRequest,
  type ScoreMove,
} from '../../../domain/grading/previewRegrade';
import { useRegradeExam } from '../../../hooks/queries/grading';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';
import { formatPoints } from '../../../i18n/formatNumbers';
import { describeResult } from '../sheet/describeResult';

const INITIAL_MOVE_COUNT = 3;
const MOVES_PER_PAGE = 100;
const EMPTY_PREVIEW: RegradePreview = { moves: [], maxPointsMove: undefined };

function PreviewTags({ preview: { moves, maxPointsMove } }: { preview: RegradePreview }) {
  const { t, language } = useLocale();
  const riseCount = moves.filter(move => getGainedPoints(move) > 0).length;
  const fallCount = moves.length - riseCount;
  return (
    <View role="status" className="w-full flex-row flex-wrap gap-1.5">
      {moves.length === 0 && <Tag label={t('grading.regrade.noMoves')} />}
      {riseCount > 0 && (
        <Tag tone="good" label={t('grading.regrade.rises', { count: riseCount })} />
      )}
      {fallCount > 0 && <Tag tone="bad" label={t('grading.regrade.falls', { count: fallCount })} />}
      {maxPointsMove && (
        <Tag
          tone="caution"
          label={t('grading.regrade.newTotal', {
            points: formatPoints(maxPointsMove.newScore.maxPoints, language),
          })}
        />
      )}
    </View>
  );
}

/** Starts at a fixed height, so that the controls above it do not move as the preview changes. */
function MoveList({ moves }: { moves: ScoreMove[] }) {
  const { t, language } = useLocale();
  const [visibleCount, setVisibleCount] = useState(INITIAL_MOVE_COUNT);
  return (
    <View className="min-h-[180px] gap-2 rounded-xl bg-raised p-3">
      <AppText variant="smallStrong" headingLevel={3}>
        {t('grading.regrade.whoMoves')}
      </AppText>
      {moves.length === 0 && (
        <AppText variant="small" color="muted">
          {t('grading.regrade.previewHint')}
        </AppText>
      )}
      {moves.slice(0, visibleCount).map(move => (
        <View key={move.gradedResult.result.id} accessible className="flex-row items-center gap-2">
          <AppText variant="small" numberOfLines={1} className="flex-1">
            {describeResult(move.gradedResult, t).title}
          </AppText>
          <AppText variant="small" color="muted">
            {formatPoints(move.gradedResult.score.points, language)}
          </AppText>
          <Icon icon={ArrowRight} size={14} color="muted" />
          <AppText
            variant="smallStrong"
            color={getGainedPoints(move) > 0 ? 'good' : 'bad'}
            className="min-w-11 text-right"
          >
            {formatPoints(move.newScore.points, language)}
          </AppText>
        </View>
      ))}
      {moves.length > visibleCount && (
        <Button
          variant="outline"
          size="compact"
          label={t('grading.regrade.showMore')}
          onPress={() => setVisibleCount(visibleCount + MOVES_PER_PAGE)}
        />
      )}
    </View>
  );
}

interface RegradeDialogProps {
  title: string;
  gradedExam: GradedExam;
  /** Null while the form in `children` describes no change. */
  request: RegradeRequest | null;
  onClose(): void;
}

/** Previews who moves under `request`, and applies it. */
export function RegradeDialog({
  title,
  gradedExam,
  request,
  onClose,
  children,
}: PropsWithChildren<RegradeDialogProps>) {
  const { t } = useLocale();
  const { showSuccess } = useFeedback();
  const regradeExam = useRegradeExam();
  const preview = useMemo(
    () => (request ? previewRegrade(gradedExam, request) : EMPTY_PREVIEW),
    [gradedExam, request],
  );

  function handleApplied() {
    onClose();
    showSuccess(t('grading.regrade.applied'));
  }

  const actions = (
    <>
      <PreviewTags preview={preview} />
      <Button
        className="grow"
        label={t('grading.regrade.apply')}
        isDisabled={!request}
        isLoading={regradeExam.isPending}
        onPress={() =>
          request &&
          regradeExam.mutate({ examId: gradedExam.exam.id, request }, { onSuccess: handleApplied })
        }
      />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} actions={actions}>
      {children}
      <MoveList moves={preview.moves} />
    </Dialog>
  );
}
