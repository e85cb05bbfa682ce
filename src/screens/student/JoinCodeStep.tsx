import History from 'lucide-react-native/icons/history';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CodeInput } from '../../components/CodeInput';
import { ListRow } from '../../components/ListRow';
import { useRecentActivityVisit } from '../../hooks/queries/admission';
import { useLocale } from '../../hooks/useLocale';
import { StepHeading } from '../auth/StepHeading';
import { ScanStep } from './ScanStep';
import { StudentPage, useStudentNavigation } from './StudentPage';

/** `error` says why the previous code was refused. */
export function JoinCodeStep({ error }: { error?: string }) {
  const { t } = useLocale();
  const { openCode } = useStudentNavigation();
  const recentVisit = useRecentActivityVisit();
  const [isScanning, setIsScanning] = useState(false);

  if (isScanning) return <ScanStep onClose={() => setIsScanning(false)} />;
  return (
    <StudentPage title={t('student.title')}>
      <View className="w-full max-w-[400px] gap-3 self-center">
        <StepHeading title={t('student.code.title')} message={t('student.code.message')} />
        <CodeInput
          label={t('classroom.joinCode')}
          characters="alphanumeric"
          error={error}
          onComplete={openCode}
        />
        <Button
          variant="gold"
          icon={ScanLine}
          className="my-3"
          label={t('student.scan.title')}
          onPress={() => setIsScanning(true)}
        />
        {recentVisit && (
          <ListRow
            icon={History}
            title={recentVisit.admission.title}
            subtitle={t('student.code.resume')}
            onPress={() => openCode(recentVisit.code)}
          />
        )}
      </View>
    </StudentPage>
  );
}
