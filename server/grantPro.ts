import { parseArgs } from 'node:util';
import { pino } from 'pino';
import * as z from 'zod';
import { signInAddressSchema } from '../src/domain/account/signIn';
import { FREE_PLAN, type Plan } from '../src/domain/plan/plan';
import { connectDatabase } from './database/database';
import { setPlanByAddress } from './features/account/sqlStore';

const USAGE =
  'Usage: DATABASE_URL=postgres://... npm run grant-pro -- <email or phone> [--until YYYY-MM-DD | --revoke]';

function parseRequest(): { address: string; plan: Plan } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { until: { type: 'string' }, revoke: { type: 'boolean' } },
  });
  if (positionals.length !== 1 || (values.revoke && values.until)) throw new Error(USAGE);

  const [typedAddress] = positionals;
  const channel = typedAddress.includes('@') ? 'email' : 'sms';
  const address = signInAddressSchema.safeParse({ channel, address: typedAddress }).data?.address;
  if (!address) throw new Error(`"${typedAddress}" is not an email address or a phone number`);
  if (values.revoke) return { address, plan: FREE_PLAN };
  if (values.until === undefined) return { address, plan: { tier: 'pro', expiresAt: null } };

  if (!z.iso.date().safeParse(values.until).success) {
    throw new Error(`--until must be a date in the form YYYY-MM-DD, got "${values.until}"`);
  }
  return { address, plan: { tier: 'pro', expiresAt: Date.parse(`${values.until}T23:59:59Z`) } };
}

async function grantPro(): Promise<void> {
  const { address, plan } = parseRequest();
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error(`DATABASE_URL is not set\n${USAGE}`);

  const db = connectDatabase(databaseUrl, pino());
  const isUpdated = await setPlanByAddress(db, address, plan).finally(db.close);
  if (!isUpdated) throw new Error(`No account has the address ${address}; it must sign in first`);
  const expiry = plan.expiresAt === null ? '' : ` until ${new Date(plan.expiresAt).toISOString()}`;
  process.stdout.write(`${address} is on the ${plan.tier} plan${expiry}\n`);
}

grantPro().catch((error: NodeJS.ErrnoException) => {
  process.stderr.write(`${error.message || error.code}\n`);
  process.exitCode = 1;
});
