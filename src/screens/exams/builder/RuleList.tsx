import clsx from 'clsx';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Stepper } from '../../../components/Stepper';
import { Touchable } from '../../../components/Touchable';
import { excludeExams, findMatchingQuestions } from '../../../domain/exam/blueprint';
import type { Shortage } from '../../../domain/exam/matchDemands';
import {
  type Blueprint,
  MAX_EXAM_QUESTION_COUNT,
  type SelectionRule,
} from '../../../domain/exam/records';
import { useLocale } from '../../../hooks/useLocale';
import type { CoursePool } from '../../../services/exams/loadQuestionPool';
import { describeRule } from './describeRule';
import { RuleDialog } from './RuleDialog';

interface RuleRowProps {
  pool: CoursePool;
  rule: SelectionRule;
  shortage: Shortage | undefined;
  /** True when `pool` lacks the questions of avoided exams. */
  isPoolReduced: boolean;
  onChange(rule: SelectionRule): void;
  onEdit(): void;
}

function RuleRow({ pool, rule, shortage, isPoolReduced, onChange, onEdit }: RuleRowProps) {
  const { t } = useLocale();
  const availableCount = useMemo(() => findMatchingQuestions(pool, rule).length, [pool, rule]);
  const title = describeRule(rule, pool.outcomes, t);

  function describeAvailability(): string {
    const values = { number: availableCount };
    if (!shortage) return t(isPoolReduced ? 'exams.rules.unused' : 'exams.rules.inBank', values);
    if (availableCount >= rule.count) return t('exams.rules.overlap');
    return t(isPoolReduced ? 'exams.rules.onlyUnused' : 'exams.rules.onlyInBank', values);
  }

  return (
    <Card
      isPadded={false}
      className={clsx(
        'flex-row items-center border-2 pr-2.5',
        shortage ? 'border-bad' : 'border-surface',
      )}
    >
      <Touchable onPress={onEdit} className="flex-1 gap-0.5 py-3 pl-3.5 pr-2">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant={shortage ? 'smallStrong' : 'small'} color={shortage ? 'bad' : 'muted'}>
          {describeAvailability()}
        </AppText>
      </Touchable>
      <Stepper
        label={title}
        value={rule.count}
        min={0}
        max={MAX_EXAM_QUESTION_COUNT}
        onChange={count => onChange({ ...rule, count })}
      />
    </Card>
  );
}

interface RuleListProps {
  pool: CoursePool;
  blueprint: Blueprint;
  shortages: Shortage[];
  onChange(rules: SelectionRule[]): void;
}

export function RuleList({ pool, blueprint, shortages, onChange }: RuleListProps) {
  const { t } = useLocale();
  const { rules, avoidedExamIds } = blueprint;
  const allowedPool = useMemo(() => excludeExams(pool, avoidedExamIds), [pool, avoidedExamIds]);
  // An index past the last rule stands for a new one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function replaceRule(index: number, rule: SelectionRule | null) {
    onChange([...rules.slice(0, index), ...(rule ? [rule] : []), ...rules.slice(index + 1)]);
    setEditedIndex(null);
  }

  return (
    <>
      {rules.map((rule, index) => (
        <RuleRow
          key={index}
          pool={allowedPool}
          rule={rule}
          shortage={shortages.find(({ indexes }) => indexes.includes(index))}
          isPoolReduced={allowedPool !== pool}
          onChange={updated => replaceRule(index, updated)}
          onEdit={() => setEditedIndex(index)}
        />
      ))}
      <Button
        variant="outline"
        icon={Plus}
        label={t('exams.rules.add')}
        onPress={() => setEditedIndex(rules.length)}
      />
      {editedIndex !== null && (
        <RuleDialog
          pool={allowedPool}
          initialRule={rules.at(editedIndex)}
          onSubmit={rule => replaceRule(editedIndex, rule)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
