import { useState } from 'react';
import { RefusedCallError } from '../../contract/errors';
import { useStudentAdmission } from '../../hooks/queries/admission';
import { useLocale } from '../../hooks/useLocale';
import { JoinCodeStep } from './JoinCodeStep';
import { PendingPage } from './PendingPage';
import { type StudentNavigation, StudentNavigationContext } from './StudentPage';
import { STUDENT_VIEWS } from './studentViews';

function SessionEntry({ code }: { code: string }) {
  const { t } = useLocale();
  const query = useStudentAdmission(code);
  if (query.data) {
    const SessionView = STUDENT_VIEWS[query.data.kind];
    return <SessionView admission={query.data} />;
  }
  if (query.error instanceof RefusedCallError) return <JoinCodeStep error={query.error.message} />;
  return <PendingPage title={t('student.title')} query={query} />;
}

interface StudentFlowProps {
  /** The typed code or QR token in the current URL. */
  code?: string;
  navigation: StudentNavigation;
}

/** Every student page. It runs in the browser's student bundle and inside the app alike. */
export function StudentFlow({ code, navigation }: StudentFlowProps) {
  // Counted so that entering a refused code once more asks the server again.
  const [entryCount, setEntryCount] = useState(0);
  function openCode(enteredCode?: string) {
    if (enteredCode === code) setEntryCount(entryCount + 1);
    else navigation.openCode(enteredCode);
  }
  return (
    <StudentNavigationContext value={{ ...navigation, openCode }}>
      {code ? <SessionEntry key={`${code}:${entryCount}`} code={code} /> : <JoinCodeStep />}
    </StudentNavigationContext>
  );
}
