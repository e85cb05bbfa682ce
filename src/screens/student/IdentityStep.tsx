import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { QueryView } from '../../components/QueryView';
import { type RosterEntry, rosterEntrySchema } from '../../domain/course/roster';
import { useRememberedIdentity } from '../../hooks/queries/admission';
import { useLocale } from '../../hooks/useLocale';
import { StepHeading } from '../auth/StepHeading';
import { AnotherCodeButton } from './PendingPage';
import { RefusalNotice } from './RefusalNotice';
import { StudentPage } from './StudentPage';

interface IdentityFormProps {
  submitLabel: string;
  isSubmitting: boolean;
  /** Why the last submission failed. */
  error: unknown;
  onSubmit(identity: RosterEntry): void;
}

function IdentityForm({
  defaultValues,
  submitLabel,
  isSubmitting,
  error,
  onSubmit,
}: IdentityFormProps & { defaultValues: RosterEntry }) {
  const { t } = useLocale();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(rosterEntrySchema),
    defaultValues,
  });
  const submitForm = handleSubmit(onSubmit);
  return (
    <View className="w-full max-w-[400px] gap-3 self-center">
      <StepHeading title={t('student.identity.title')} message={t('student.identity.message')} />
      <FormTextField
        control={control}
        name="number"
        label={t('classroom.studentNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('name')}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('student.identity.name')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <RefusalNotice error={error} />
      <Button className="mt-2" label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
      <AnotherCodeButton />
      <AppText variant="caption" color="muted" className="text-center">
        {t('student.identity.privacy')}
      </AppText>
    </View>
  );
}

/** Asks for the student's number and name, and remembers them on this device. */
export function IdentityStep({
  title,
  onSubmit,
  ...formProps
}: IdentityFormProps & { title: string }) {
  const { identityQuery, rememberIdentity } = useRememberedIdentity();
  function submitIdentity(identity: RosterEntry) {
    void rememberIdentity(identity);
    onSubmit(identity);
  }
  return (
    <StudentPage title={title}>
      <QueryView query={identityQuery} isInline>
        {identity => (
          <IdentityForm {...formProps} defaultValues={identity} onSubmit={submitIdentity} />
        )}
      </QueryView>
    </StudentPage>
  );
}
