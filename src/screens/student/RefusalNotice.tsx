import { Notice } from '../../components/Notice';
import { classroomRefusals } from '../../contract/classroom';
import { ConnectionError, isRefusedWith } from '../../contract/errors';
import { useLocale } from '../../hooks/useLocale';
import { describeError } from '../../i18n/describeError';

/** These two messages are headlines. Every other refusal says itself what to do next. */
function getHintKey(error: unknown) {
  if (error instanceof ConnectionError) return 'student.connectionHint';
  return isRefusedWith(error, classroomRefusals.notOnRoster) ? 'student.notOnRosterHint' : null;
}

export function RefusalNotice({ error }: { error: unknown }) {
  const { t } = useLocale();
  if (!error) return null;
  const hintKey = getHintKey(error);
  return (
    <Notice tone="bad" title={describeError(error, t)} message={hintKey ? t(hintKey) : undefined} />
  );
}
