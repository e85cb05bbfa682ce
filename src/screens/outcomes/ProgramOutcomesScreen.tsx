import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DetailPage } from '../../components/DetailPage';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PageScroll } from '../../components/PageScroll';
import { QueryView } from '../../components/QueryView';
import type { ProgramOutcome } from '../../domain/outcomes/records';
import { useProgramOutcomes } from '../../hooks/queries/outcomes';
import { useLocale } from '../../hooks/useLocale';
import { OutcomeListDialog } from './OutcomeListDialog';
import { ProgramOutcomeDialog } from './ProgramOutcomeDialog';

function ProgramOutcomeList({ outcomes }: { outcomes: ProgramOutcome[] }) {
  const { t } = useLocale();
  const [editing, setEditing] = useState<{ outcome?: ProgramOutcome } | null>(null);
  const [isPasting, setIsPasting] = useState(false);
  const buttons = (
    <>
      <Button icon={Plus} label={t('outcomes.addProgram')} onPress={() => setEditing({})} />
      <Button
        variant="outline"
        icon={ClipboardPaste}
        label={t('outcomes.paste.open')}
        onPress={() => setIsPasting(true)}
      />
    </>
  );

  return (
    <PageScroll>
      {outcomes.length === 0 ? (
        <EmptyState
          icon={GraduationCap}
          title={t('outcomes.program.emptyTitle')}
          message={t('outcomes.program.purpose')}
        >
          {buttons}
        </EmptyState>
      ) : (
        <>
          <AppText color="muted">{t('outcomes.program.purpose')}</AppText>
          {outcomes.map(outcome => (
            <ListRow
              key={outcome.id}
              title={outcome.code}
              subtitle={outcome.text}
              onPress={() => setEditing({ outcome })}
            />
          ))}
          {buttons}
        </>
      )}
      {editing && (
        <ProgramOutcomeDialog {...editing} outcomes={outcomes} onClose={() => setEditing(null)} />
      )}
      {isPasting && <OutcomeListDialog outcomes={outcomes} onClose={() => setIsPasting(false)} />}
    </PageScroll>
  );
}

export function ProgramOutcomesScreen() {
  const { t } = useLocale();
  return (
    <DetailPage title={t('accreditation.programOutcomes')}>
      <QueryView query={useProgramOutcomes()}>
        {outcomes => <ProgramOutcomeList outcomes={outcomes} />}
      </QueryView>
    </DetailPage>
  );
}
