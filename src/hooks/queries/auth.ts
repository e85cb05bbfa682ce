import { useQuery } from '@tanstack/react-query';
import { authEndpoints } from '../../contract/auth';
import type { SignInAddress } from '../../domain/account/signIn';
import { useAppServices } from '../useAppServices';
import { useAction } from './useAction';

export function useSignInChannels() {
  const { backend } = useAppServices();
  return useQuery({
    queryKey: ['auth', 'channels'],
    queryFn: () => backend.callEndpoint(authEndpoints.getSignInChannels, {}),
    select: ({ channels }) => channels,
  });
}

export function useRequestSignInCode() {
  const { backend } = useAppServices();
  return useAction(
    (recipient: SignInAddress) =>
      backend.callEndpoint(authEndpoints.requestSignInCode, { recipient }),
    { showsErrorInline: true },
  );
}

export function useRedeemSignInCode(recipient: SignInAddress) {
  const { session } = useAppServices();
  return useAction((code: string) => session.signIn(recipient, code), { showsErrorInline: true });
}
