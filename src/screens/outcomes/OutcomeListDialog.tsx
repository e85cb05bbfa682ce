import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ControlLabel } from '../../components/ControlLabel';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { Tag } from '../../components/Tag';
import { TextField } from '../../components/TextField';
import { findOutcomeByCode, type OutcomeFormValues } from '../../domain/outcomes/outcomeForm';
import { MAX_PASTED_OUTCOME_COUNT, parseOutcomeList } from '../../domain/outcomes/parseOutcomeList';
import { useSaveOutcomeList } from '../../hooks/queries/outcomes';
import { useLocale } from '../../hooks/useLocale';

interface OutcomeListDialogProps {
  /** Omitted for program outcomes. */
  courseId?: string;
  outcomes: readonly OutcomeFormValues[];
  onClose(): void;
}

/** Takes several outcomes as pasted text, with a preview. */
export function OutcomeListDialog({ courseId, outcomes, onClose }: OutcomeListDialogProps) {
  const { t } = useLocale();
  const saveList = useSaveOutcomeList();
  const [source, setSource] = useState('');
  const prefix = t(courseId ? 'outcomes.learning.codePrefix' : 'outcomes.program.codePrefix');
  const usedCodes = outcomes.map(({ code }) => code);
  const list = parseOutcomeList(source, prefix, usedCodes);
  const { outcomes: pasted, titleLines } = list.ok ? list.value : { outcomes: [], titleLines: [] };
  const error = list.ok
    ? undefined
    : t(`outcomes.paste.failures.${list.cause}`, {
        code: list.code,
        limit: MAX_PASTED_OUTCOME_COUNT,
      });

  return (
    <Dialog
      title={t('outcomes.paste.open')}
      onClose={onClose}
      hasUnsavedChanges={source.trim() !== ''}
      actions={
        <Button
          className="grow"
          label={
            pasted.length > 0
              ? t('outcomes.paste.save', { count: pasted.length })
              : t('common.save')
          }
          isDisabled={pasted.length === 0}
          onPress={() => saveList.mutate({ courseId, outcomes: pasted }, { onSuccess: onClose })}
        />
      }
    >
      <TextField
        label={t(courseId ? 'accreditation.learningOutcomes' : 'accreditation.programOutcomes')}
        hint={t('outcomes.paste.hint', { prefix })}
        error={error}
        multiline
        numberOfLines={6}
        value={source}
        onChangeText={setSource}
      />
      {titleLines.length > 0 && (
        <Notice
          tone="caution"
          title={t('outcomes.paste.skipped')}
          message={titleLines.join('\n')}
        />
      )}
      {pasted.map(({ code, text }) => (
        <View key={code} className="flex-row items-start gap-2 rounded-xl bg-raised p-3">
          <ControlLabel label={code} description={text} />
          {findOutcomeByCode(outcomes, code) && (
            <Tag tone="caution" label={t('outcomes.paste.replaces')} />
          )}
        </View>
      ))}
    </Dialog>
  );
}
