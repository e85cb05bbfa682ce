import { useRef, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { TextField, type TextFieldHandle } from '../../components/TextField';
import { type RosterEntry, rosterEntrySchema } from '../../domain/course/roster';
import { useRememberedIdentity } from '../../hooks/queries/admission';
import { useLocale } from '../../hooks/useLocale';
import { translateKey } from '../../i18n/translateKey';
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

// react-hook-form would take the student bundle over its size limit, for two fields.
function IdentityForm({
  defaultValues,
  submitLabel,
  isSubmitting,
  error,
  onSubmit,
}: IdentityFormProps & { defaultValues: RosterEntry }) {
  const { t } = useLocale();
  const nameFieldRef = useRef<TextFieldHandle>(null);
  const [values, setValues] = useState(defaultValues);
  const [showsIssues, setShowsIssues] = useState(false);
  const parsed = rosterEntrySchema.safeParse(values);

  function getFieldProps(name: keyof RosterEntry) {
    const issue = parsed.error?.issues.find(({ path }) => path[0] === name);
    return {
      value: values[name],
      error: showsIssues && issue ? translateKey(t, issue.message) : undefined,
      onChangeText: (text: string) => setValues(current => ({ ...current, [name]: text })),
    };
  }

  function submitForm() {
    setShowsIssues(true);
    if (parsed.success) onSubmit(parsed.data);
  }

  return (
    <View className="w-full max-w-[400px] gap-3 self-center">
      <StepHeading title={t('student.identity.title')} message={t('student.identity.message')} />
      <TextField
        {...getFieldProps('number')}
        label={t('classroom.studentNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => nameFieldRef.current?.focus()}
      />
      <TextField
        {...getFieldProps('name')}
        ref={nameFieldRef}
        label={t('student.identity.name')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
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
