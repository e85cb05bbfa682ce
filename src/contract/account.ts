import * as z from 'zod';
import { defineEndpoint } from './endpoint';
import { defineRefusal } from './refusal';

export const accountRefusals = {
  receiptRejected: defineRefusal('receipt-rejected', 403, {
    en: 'The store did not confirm this purchase for your account.',
    tr: 'Mağaza bu satın almayı hesabınız için doğrulamadı.',
  }),
  purchasesUnavailable: defineRefusal('purchases-unavailable', 409, {
    en: 'This server cannot confirm purchases. Ask whoever runs it for Pro.',
    tr: 'Bu sunucu satın almaları doğrulayamıyor. Pro için sunucu yöneticisine başvurun.',
  }),
};

export const accountEndpoints = {
  redeemReceipt: defineEndpoint({
    method: 'POST',
    path: '/account/receipts',
    access: 'instructor',
    input: z.object({ receipt: z.string().min(1) }),
    output: z.object({}),
    refusals: [accountRefusals.receiptRejected, accountRefusals.purchasesUnavailable],
  }),
  deleteAccount: defineEndpoint({
    method: 'DELETE',
    path: '/account',
    access: 'instructor',
    input: z.object({}),
    output: z.object({}),
    refusals: [],
  }),
};
