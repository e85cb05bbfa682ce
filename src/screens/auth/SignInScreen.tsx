import { useState } from 'react';
import { DetailPage } from '../../components/DetailPage';
import { PageScroll } from '../../components/PageScroll';
import type { SignInAddress } from '../../domain/account/signIn';
import { useSessionState } from '../../hooks/useAppServices';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/params';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';

function SignInSteps({ address = '', onSignedIn }: { address?: string; onSignedIn?(): void }) {
  const { t } = useLocale();
  const [recipient, setRecipient] = useState<SignInAddress>({
    channel: address.startsWith('+') ? 'sms' : 'email',
    address,
  });
  const [isCodeSent, setIsCodeSent] = useState(false);
  return (
    <DetailPage title={t('auth.signIn')}>
      <PageScroll>
        {isCodeSent ? (
          <CodeStep
            recipient={recipient}
            onChangeAddress={() => setIsCodeSent(false)}
            onSignedIn={onSignedIn}
          />
        ) : (
          <AddressStep
            initialRecipient={recipient}
            onCodeSent={sentTo => {
              setRecipient(sentTo);
              setIsCodeSent(true);
            }}
          />
        )}
      </PageScroll>
    </DetailPage>
  );
}

export function SignInScreen() {
  return <SignInSteps />;
}

/** Renews an expired session without closing the workspace. */
export function SignInAgainScreen({ navigation }: ScreenProps<'SignInAgain'>) {
  const { account } = useSessionState();
  return <SignInSteps address={account?.address} onSignedIn={() => navigation.goBack()} />;
}
