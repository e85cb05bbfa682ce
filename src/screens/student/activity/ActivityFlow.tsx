import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import type { Admission } from '../../../contract/classroom';
import type { Prompt } from '../../../contract/liveSchemas';
import type { RosterEntry } from '../../../domain/course/roster';
import {
  useJoinActivity,
  usePromptsAndDraft,
  useStudentStatus,
} from '../../../hooks/queries/studentActivity';
import { useLocale } from '../../../hooks/useLocale';
import { IdentityStep } from '../IdentityStep';
import { AnotherCodeButton, PendingPage } from '../PendingPage';
import { StudentPage } from '../StudentPage';
import { AnswerPages } from './AnswerPages';
import { OutcomePage } from './OutcomePage';

interface AnswerStepProps {
  admission: Admission;
  identity: RosterEntry;
  /** Absent after a reload. */
  promptsFromJoin?: Prompt[];
  onEditIdentity(): void;
}

function AnswerStep({ promptsFromJoin, ...props }: AnswerStepProps) {
  const query = usePromptsAndDraft(props.admission, promptsFromJoin);
  if (!query.data) return <PendingPage title={props.admission.title} query={query} />;
  return <AnswerPages {...props} {...query.data} />;
}

function MissedPage({ title }: { title: string }) {
  const { t } = useLocale();
  return (
    <StudentPage title={title}>
      <EmptyState
        icon={TimerOff}
        title={t('student.missed.title')}
        message={t('student.missed.message')}
      >
        <AnotherCodeButton />
      </EmptyState>
    </StudentPage>
  );
}

export function ActivityFlow({ admission }: { admission: Admission }) {
  const { t } = useLocale();
  const statusQuery = useStudentStatus(admission);
  const joinActivity = useJoinActivity(admission);
  const [isEditingIdentity, setIsEditingIdentity] = useState(false);
  const { title } = admission;
  const status = statusQuery.data;
  if (!status) return <PendingPage title={title} query={statusQuery} />;

  const { identity, hasSubmitted, hasEnded } = status;
  if (identity && hasSubmitted) {
    return <OutcomePage title={title} identity={identity} status={status} />;
  }
  if (hasEnded) return <MissedPage title={title} />;
  if (!identity || isEditingIdentity) {
    return (
      <IdentityStep
        title={title}
        submitLabel={t('student.identity.join')}
        isSubmitting={joinActivity.isPending}
        error={joinActivity.error}
        onSubmit={entry =>
          joinActivity.mutate(entry, { onSuccess: () => setIsEditingIdentity(false) })
        }
      />
    );
  }
  return (
    <AnswerStep
      admission={admission}
      identity={identity}
      promptsFromJoin={joinActivity.data?.prompts}
      onEditIdentity={() => setIsEditingIdentity(true)}
    />
  );
}
