import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { createSeededRandom } from '../../../domain/common/random';
import { EMPTY_BLUEPRINT, isSameSelection, suggestRules } from '../../../domain/exam/blueprint';
import { examDetailsSchema } from '../../../domain/exam/examForm';
import type { Blueprint } from '../../../domain/exam/records';
import { type SelectionFailure, selectQuestions } from '../../../domain/exam/selectQuestions';
import { useGenerateExam, useSaveExam } from '../../../hooks/queries/exams';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';
import { type ExamFormProps, getInitialDetails } from '../ExamDetailsFields';
import { useExamEditing } from '../useExamEditing';

const DEFAULT_BOOKLET_COUNT = 2;

export function useExamBuilder({ pool, existing }: ExamFormProps) {
  const { t } = useLocale();
  const { requestConfirmation } = useFeedback();
  const generateExam = useGenerateExam();
  const saveExam = useSaveExam();
  const form = useForm({
    resolver: zodResolver(examDetailsSchema),
    defaultValues: getInitialDetails({ pool, existing }, t, DEFAULT_BOOKLET_COUNT),
  });
  const [initialBlueprint] = useState(
    () => existing?.blueprint ?? { ...EMPTY_BLUEPRINT, rules: suggestRules(pool.questions) },
  );
  const [blueprint, setBlueprint] = useState(initialBlueprint);
  const [failure, setFailure] = useState<SelectionFailure | null>(null);
  const { confirmOverwrite, confirmNewVersion, showSavedExam } = useExamEditing(
    existing,
    form.formState.isDirty || blueprint !== initialBlueprint,
  );

  // The draw is made as the rules change, so the dock shows the points that Generate will give.
  const [seed] = useState(() => Math.random() * 2 ** 32);
  const selection = useMemo(
    () => selectQuestions(pool, blueprint, createSeededRandom(seed)),
    [pool, blueprint, seed],
  );
  const input = { examId: existing?.exam.id, courseId: pool.course.id, blueprint };

  function confirmRegeneration(): Promise<boolean> {
    if (!existing?.generation || existing.isFrozen) return confirmNewVersion();
    return requestConfirmation({
      title: t('exams.builder.regenerateTitle'),
      message: t('exams.builder.regenerateMessage'),
      confirmLabel: t('exams.builder.regenerate'),
    });
  }

  return {
    form,
    blueprint,
    selection,
    failure,
    /** The generation that Save would keep. Null once the selection differs from its own. */
    keptGeneration: isSameSelection(blueprint, initialBlueprint) ? existing?.generation : null,
    isSaving: generateExam.isPending || saveExam.isPending,
    updateBlueprint: (changes: Partial<Blueprint>) => setBlueprint({ ...blueprint, ...changes }),
    dismissFailure: () => setFailure(null),

    submitGeneration: form.handleSubmit(async details => {
      if (!selection.ok) return setFailure(selection);
      if (!(await confirmOverwrite()) || !(await confirmRegeneration())) return;
      const questions = selection.value;
      generateExam.mutate({ ...input, details, questions }, { onSuccess: showSavedExam });
    }),

    submitDetails: form.handleSubmit(async details => {
      if (!(await confirmOverwrite())) return;
      const changesBooklets =
        details.bookletCount !== existing?.exam.bookletCount ||
        blueprint.shufflesOptions !== initialBlueprint.shufflesOptions;
      if (changesBooklets && !(await confirmNewVersion())) return;
      saveExam.mutate({ ...input, details }, { onSuccess: showSavedExam });
    }),
  };
}
