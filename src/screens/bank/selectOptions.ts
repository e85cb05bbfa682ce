import type { TFunction } from 'i18next';
import type { SelectOption } from '../../components/OptionDialog';
import { DIFFICULTIES, QUESTION_TYPES } from '../../domain/bank/records';
import { createRange } from '../../domain/common/collections';

export function listWeekOptions(t: TFunction, weekCount: number): SelectOption<number>[] {
  return createRange(weekCount, 1).map(week => ({
    value: week,
    label: t('common.week', { week }),
  }));
}

export function listTypeOptions(t: TFunction) {
  return QUESTION_TYPES.map(type => ({ value: type, label: t(`questions.types.${type}`) }));
}

export function listDifficultyOptions(t: TFunction) {
  return [...DIFFICULTIES, 'untested' as const].map(level => ({
    value: level,
    label: t(`questions.difficulty.${level}`),
  }));
}
