import { findMemberByEmail } from '../src/auth/memberRepository.ts';
import { registerMember } from '../src/auth/members.ts';
import { hashSecret } from '../src/auth/passwords.ts';
import { authenticateBearer } from '../src/auth/authenticate.ts';
import { grantPremium } from '../src/billing/grantPremium.ts';
import type { ServerDependencies } from '../src/dependencies.ts';
import testLogins from './testLogins.json' with { type: 'json' };

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Adds the accounts of testLogins.json that are missing. */
export async function seedAccounts({ database }: ServerDependencies): Promise<void> {
  const client = await database.connect();
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('seed accounts'))`);
    for (const [tier, { email, password }] of Object.entries(testLogins)) {
      if (await findMemberByEmail(database, email)) continue;
      const passwordHash = await hashSecret(password);
      const registration = { currentUser: null, language: 'en', email, passwordHash } as const;
      const token = await registerMember(database, registration);
      const user = await authenticateBearer(database, `Bearer ${token}`);
      if (tier !== 'premium') continue;
      await grantPremium(database, user.id, {
        source: 'app_store',
        subscriptionId: 'test-login',
        expiresAt: new Date(Date.now() + YEAR_MS),
      });
    }
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
