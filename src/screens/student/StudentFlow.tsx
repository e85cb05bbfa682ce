import { useState } from 'react';
import type { Admission } from '../../contract/classroom';
import { RefusedCallError } from '../../contract/errors';
import { useStudentAdmission } from '../../hooks/queries/admission';
import { useLocale } from '../../hooks/useLocale';
import { JoinCodeStep } from './JoinCodeStep';
import { PendingPage } from './PendingPage';
import { type StudentNavigation, StudentNavigationContext } from './StudentPage';
import { STUDENT_VIEWS } from './studentViews';

function SessionView({ admission }: { admission: Admission }) {
  const KindView = STUDENT_VIEWS[admission.kind];
  return <KindView admission={admission} />;
}

function SessionEntry({ code }: { code: string }) {
  const { t } = useLocale();
  const query = useStudentAdmission(code);
  if (query.data) return <SessionView admission={query.data} />;
  if (query.error instanceof RefusedCallError) return <JoinCodeStep error={query.error.message} />;
  return <PendingPage title={t('student.title')} query={query} />;
}

interface StudentFlowProps {
  /** The typed code or QR token in the current URL. */
  code?: string;
  /** Set when the first `code` has been exchanged already. */
  initialAdmission?: Admission | null;
  navigation: StudentNavigation;
}

/** Every student page. It runs in the browser's student bundle and inside the app alike. */
export function StudentFlow({ code, initialAdmission, navigation }: StudentFlowProps) {
  // Counted so that entering a refused code once more asks the server again.
  const [entryCount, setEntryCount] = useState(0);
  const [admission, setAdmission] = useState(initialAdmission);
  function openCode(enteredCode?: string) {
    setAdmission(null);
    if (enteredCode === code) setEntryCount(entryCount + 1);
    else navigation.openCode(enteredCode);
  }
  const codeStep = code ? (
    <SessionEntry key={`${code}:${entryCount}`} code={code} />
  ) : (
    <JoinCodeStep />
  );
  return (
    <StudentNavigationContext value={{ ...navigation, openCode }}>
      {admission ? <SessionView admission={admission} /> : codeStep}
    </StudentNavigationContext>
  );
}
