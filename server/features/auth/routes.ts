import { authEndpoints } from '../../../src/contract/auth';
import type { SignInChannel } from '../../../src/domain/account/signIn';
import type { ServerContext } from '../../context';
import { createRoute, type Route } from '../../http/route';
import { createAuthActions } from './actions';
import type { AuthStore } from './store';

export function createAuthRoutes(context: ServerContext, store: AuthStore): Route[] {
  const actions = createAuthActions(context, store);
  const channels: SignInChannel[] = context.sms ? ['email', 'sms'] : ['email'];
  return [
    createRoute(authEndpoints.getSignInChannels, async () => ({ channels })),
    createRoute(authEndpoints.requestSignInCode, async ({ recipient }, caller) => {
      await actions.sendCode(recipient, caller);
      return {};
    }),
    createRoute(authEndpoints.redeemSignInCode, ({ recipient, code }) =>
      actions.redeemCode(recipient.address, code),
    ),
    createRoute(authEndpoints.refreshSession, ({ refreshToken }) =>
      actions.refreshSession(refreshToken),
    ),
    createRoute(authEndpoints.revokeSession, async ({ refreshToken }) => {
      await actions.revokeSession(refreshToken);
      return {};
    }),
    createRoute(authEndpoints.getAccount, (_input, { claims }) =>
      actions.getAccount(claims.subject),
    ),
  ];
}
