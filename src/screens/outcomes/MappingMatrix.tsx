import clsx from 'clsx';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import type { LearningOutcome, ProgramOutcome } from '../../domain/outcomes/records';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLocale } from '../../hooks/useLocale';

/** By weight; 0 is an unmapped cell. */
const CELL_STYLES = [
  { className: 'bg-raised', color: 'muted' },
  { className: 'border border-gold bg-highlight', color: 'ink' },
  { className: 'bg-gold', color: 'on-gold' },
  { className: 'bg-action', color: 'on-action' },
] as const;
const HEADER_HEIGHT = 44;
const ROW_HEIGHT = 68;

interface MappingMatrixProps {
  outcomes: readonly LearningOutcome[];
  programOutcomes: readonly ProgramOutcome[];
  onPressCell(cell: { outcomeId: string; programOutcomeId: string }): void;
}

interface WeightCellProps extends Pick<MappingMatrixProps, 'onPressCell'> {
  outcome: LearningOutcome;
  programOutcome: ProgramOutcome;
}

function WeightCell({ outcome, programOutcome, onPressCell }: WeightCellProps) {
  const { t } = useLocale();
  const weight = outcome.programOutcomeWeights[programOutcome.id];
  const { className, color } = CELL_STYLES[weight ?? 0];
  const labelValues = { row: outcome.code, column: programOutcome.code };
  return (
    <Touchable
      aria-label={t('accreditation.matrix.cell', {
        ...labelValues,
        weight: weight ?? t('outcomes.notMapped'),
      })}
      className={clsx('h-11 w-11 items-center justify-center rounded-xl', className)}
      onPress={() => onPressCell({ outcomeId: outcome.id, programOutcomeId: programOutcome.id })}
    >
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.4}>
        {weight ?? '–'}
      </AppText>
    </Touchable>
  );
}

/** The learning outcomes stay fixed while the program outcomes scroll sideways. */
export function MappingMatrix({ outcomes, programOutcomes, onPressCell }: MappingMatrixProps) {
  const isWide = useIsWideLayout();
  // Both halves of a row need one height, which must grow with the user's text size.
  const textScale = Math.min(2, Math.max(1, useWindowDimensions().fontScale));
  const headerStyle = { height: HEADER_HEIGHT * textScale };
  const rowStyle = { height: ROW_HEIGHT * textScale };
  return (
    <Card isPadded={false} className="flex-row px-3 pb-1">
      <View className={isWide ? 'w-[320px]' : 'w-[132px]'}>
        <View style={headerStyle} />
        {outcomes.map(({ id, code, text }) => (
          <View key={id} style={rowStyle} className="justify-center border-t border-divider px-1">
            <AppText variant="smallStrong" numberOfLines={1}>
              {code}
            </AppText>
            <AppText variant={isWide ? 'small' : 'caption'} color="muted" numberOfLines={2}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
      <ScrollView horizontal persistentScrollbar contentContainerStyle={{ flexGrow: 1 }}>
        {programOutcomes.map(programOutcome => (
          <View key={programOutcome.id} className="min-w-12 grow">
            <View style={headerStyle} className="items-center justify-center px-1">
              <AppText variant="smallStrong">{programOutcome.code}</AppText>
            </View>
            {outcomes.map(outcome => (
              <View
                key={outcome.id}
                style={rowStyle}
                className="items-center justify-center border-t border-divider"
              >
                <WeightCell
                  outcome={outcome}
                  programOutcome={programOutcome}
                  onPressCell={onPressCell}
                />
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}
