import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createFakeBilling } from '../../dev/billing/addFakeBilling';
import { createFakeReceipt } from '../../dev/billing/fakeReceipts';
import { accountEndpoints } from '../../src/contract/account';
import { syncEndpoints } from '../../src/contract/sync';
import { redeemPurchase, refreshPlan } from '../../src/services/plan/purchases';
import { createMemoryStore } from '../support/createMemoryStore';
import { describeContract } from '../support/describeContract';
import { signInInstructor } from '../support/signInInstructor';
import { createLinkedDevice } from '../support/sync/createSyncDevice';

describeContract('account', target => {
  async function createAccount() {
    const session = await signInInstructor(target);
    return {
      session,
      account: session.store.getState().account,
      billing: createFakeBilling(createMemoryStore()),
      redeemReceipt: receipt => session.callEndpoint(accountEndpoints.redeemReceipt, { receipt }),
    };
  }

  test('a purchase makes the account Pro on another device too', async () => {
    const { session, account, billing } = await createAccount();
    await redeemPurchase(session, billing, 'purchase');
    const otherSession = await signInInstructor(target, account.address);
    expect(otherSession.store.getState().account.plan.tier).toBe('pro');
  });

  test('a purchase that never reached the server is redeemed on the next refresh', async () => {
    const { session, account, billing } = await createAccount();
    await billing.purchase(account.id);
    expect((await refreshPlan(session, billing)).tier).toBe('pro');
  });

  test.each([
    ['an invalid receipt', 'pro'],
    ["another account's receipt", createFakeReceipt(randomUUID(), 2e12)],
  ])('%s leaves the plan free', async (_name, receipt) => {
    const { session, redeemReceipt } = await createAccount();
    await expect(redeemReceipt(receipt)).rejects.toMatchObject({ code: 'receipt-rejected' });
    expect((await session.reloadAccount()).plan.tier).toBe('free');
  });

  test('an earlier receipt does not shorten the plan', async () => {
    const { session, account, redeemReceipt } = await createAccount();
    await redeemReceipt(createFakeReceipt(account.id, 2e12));
    await redeemReceipt(createFakeReceipt(account.id, 1e12));
    expect((await session.reloadAccount()).plan.expiresAt).toBe(2e12);
  });

  test('deleting an account deletes its synced workspace', async () => {
    const { session } = await createAccount();
    await createLinkedDevice(session);
    await session.callEndpoint(accountEndpoints.deleteAccount, {});
    expect((await session.callEndpoint(syncEndpoints.getWorkspace, {})).workspace).toBeNull();
  });

  test('deleting an account ends its sessions', async () => {
    const { session } = await createAccount();
    await session.callEndpoint(accountEndpoints.deleteAccount, {});
    await expect(session.reloadAccount()).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});
