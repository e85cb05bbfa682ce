import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import type { Box, BubbleGroup } from '../../../domain/sheet/layout';
import { useLocale } from '../../../hooks/useLocale';
import { getBubbleLabels } from '../../../i18n/formatAnswers';
import { BUBBLE_PITCH, BubbleRow } from './BubbleRow';
import { listSheetItems, type SheetProps } from './editableSheet';
import { SheetCrop } from './SheetCrop';

export interface AnswerProps extends SheetProps {
  answerIndex: number;
}

/** One pitch for each bubble, so that the crop lines up with the row of choices under it. */
function getBubbleStrip({ bubbles, area }: BubbleGroup): Box {
  const [{ x, y }, second] = bubbles;
  const pitch = second.x - x;
  const height = Math.max(area.height, pitch);
  return { x: x - pitch / 2, y: y - height / 2, width: pitch * bubbles.length, height };
}

function LabeledRow({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View className="flex-row items-center gap-1">
      <AppText variant="caption" color="muted" className="max-w-[64px] flex-1">
        {label}
      </AppText>
      {children}
    </View>
  );
}

export function NoAnswerChip({ sheet, answerIndex }: AnswerProps) {
  const { t } = useLocale();
  const answer = sheet.result.answers[answerIndex];
  const marks = answer.kind === 'bubbles' ? answer.markedIndexes : [];
  // A confirmed double stays a double, so that it is still told apart from a blank.
  const markedIndexes = marks.length > 1 ? marks : [];
  return (
    <Chip
      role="checkbox"
      label={t('grading.answer.noAnswer')}
      isSelected={answer.kind === 'bubbles' && !answer.needsReview && marks.length !== 1}
      onPress={() => sheet.applyEdit({ kind: 'bubbles', answerIndex, markedIndexes })}
    />
  );
}

/** Shows a question's bubbles as they are on paper, above the choice of what they count as. */
export function BubbleEditor({ sheet, answerIndex }: AnswerProps) {
  const { t } = useLocale();
  const answer = sheet.result.answers[answerIndex];
  const isDecided =
    answer.kind === 'bubbles' && !answer.needsReview && answer.markedIndexes.length === 1;
  const number = answerIndex + 1;
  return (
    <View className="gap-1.5">
      {sheet.pictures.map(picture => {
        const group = picture.layout.pages[picture.pageIndex].groups.find(
          ({ kind, index }) => kind === 'answer' && index === answerIndex,
        );
        return (
          group && (
            <LabeledRow key={picture.pageIndex} label={t('grading.answer.onPaper')}>
              <View style={{ width: group.bubbles.length * BUBBLE_PITCH }}>
                <SheetCrop
                  picture={picture}
                  area={getBubbleStrip(group)}
                  label={t('grading.crops.answer', { number })}
                  maxScale={BUBBLE_PITCH}
                />
              </View>
            </LabeledRow>
          )
        );
      })}
      <LabeledRow label={t('grading.answer.countAs')}>
        <BubbleRow
          label={t('grading.question', { number })}
          bubbleLabels={getBubbleLabels(listSheetItems(sheet)[answerIndex], t)}
          selectedIndex={isDecided ? answer.markedIndexes[0] : null}
          onSelect={index =>
            sheet.applyEdit({ kind: 'bubbles', answerIndex, markedIndexes: [index] })
          }
        />
      </LabeledRow>
    </View>
  );
}
