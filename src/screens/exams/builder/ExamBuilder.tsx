import Shuffle from 'lucide-react-native/icons/shuffle';
import { FormProvider } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Dock } from '../../../components/Dock';
import { PageScroll } from '../../../components/PageScroll';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import { countRequestedQuestions } from '../../../domain/exam/blueprint';
import { sumPoints } from '../../../domain/exam/items';
import { useLocale } from '../../../hooks/useLocale';
import { describePoints } from '../../../i18n/describeExam';
import { ExamDetailsFields, type ExamFormProps } from '../ExamDetailsFields';
import { AvoidedExamsField } from './AvoidedExamsField';
import { PickedQuestions } from './PickedQuestions';
import { RuleList } from './RuleList';
import { SelectionFailureDialog } from './SelectionFailureDialog';
import { useExamBuilder } from './useExamBuilder';

const MODES = ['rules', 'manual'] as const;

function BuilderDock({ builder }: { builder: ReturnType<typeof useExamBuilder> }) {
  const { t, language } = useLocale();
  const { form, blueprint, selection, keptGeneration } = builder;
  const questions = keptGeneration?.items ?? (selection.ok ? selection.value : null);
  const booklets = t('exams.bookletCount', { count: form.watch('bookletCount') });
  return (
    <Dock
      title={t('questions.count', {
        count: questions?.length ?? countRequestedQuestions(blueprint),
      })}
      subtitle={
        questions ? `${describePoints(sumPoints(questions), t, language)} · ${booklets}` : booklets
      }
    >
      <Button
        variant="gold"
        label={t(keptGeneration ? 'common.save' : 'exams.builder.generate')}
        isLoading={builder.isSaving}
        onPress={keptGeneration ? builder.submitDetails : builder.submitGeneration}
      />
    </Dock>
  );
}

export function ExamBuilder({ pool, existing }: ExamFormProps) {
  const { t } = useLocale();
  const builder = useExamBuilder({ pool, existing });
  const { blueprint, selection, updateBlueprint } = builder;

  return (
    <FormProvider {...builder.form}>
      <PageScroll>
        <ExamDetailsFields />
        <SegmentedControl
          label={t('exams.rules.questions')}
          options={MODES.map(value => ({ value, label: t(`exams.builder.modes.${value}`) }))}
          value={blueprint.mode}
          onChange={mode => updateBlueprint({ mode })}
        />
        {blueprint.mode === 'rules' ? (
          <>
            <RuleList
              pool={pool}
              blueprint={blueprint}
              shortages={!selection.ok && selection.cause === 'shortage' ? selection.shortages : []}
              onChange={rules => updateBlueprint({ rules })}
            />
            <AvoidedExamsField
              pool={pool}
              existing={existing}
              avoidedExamIds={blueprint.avoidedExamIds}
              onChange={avoidedExamIds => updateBlueprint({ avoidedExamIds })}
            />
          </>
        ) : (
          <PickedQuestions
            pool={pool}
            questionIds={blueprint.pickedQuestionIds}
            onChange={pickedQuestionIds => updateBlueprint({ pickedQuestionIds })}
          />
        )}
        <SwitchRow
          label={t('exams.builder.shuffleOptions')}
          value={blueprint.shufflesOptions}
          onChange={shufflesOptions => updateBlueprint({ shufflesOptions })}
        />
        {builder.keptGeneration && (
          <Button
            variant="outline"
            icon={Shuffle}
            label={t('exams.builder.regenerate')}
            isDisabled={builder.isSaving}
            onPress={builder.submitGeneration}
          />
        )}
        {!existing?.generation && (
          <Button
            variant="plain"
            label={t('exams.builder.saveDraft')}
            isDisabled={builder.isSaving}
            onPress={builder.submitDetails}
          />
        )}
      </PageScroll>
      <BuilderDock builder={builder} />
      {builder.failure && (
        <SelectionFailureDialog
          failure={builder.failure}
          rules={blueprint.rules}
          outcomes={pool.outcomes}
          onClose={builder.dismissFailure}
        />
      )}
    </FormProvider>
  );
}
