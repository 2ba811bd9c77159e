import {
  consumeRateLimit,
  createAddressSubject,
  createRateLimitError,
  incrementCounter,
  resetRateLimit,
  type RateLimitDependencies,
  type RateLimitSubject,
} from '../http/rateLimits.ts';

// Attempts are counted before they are verified, so concurrent guesses cannot pass a limit, and
// whether or not the email has an account, so a limit does not reveal accounts. The limit of one
// address is checked before that of the email, so one address cannot exhaust the latter.

export interface EmailAttempt {
  email: string;
  clientAddress: string;
}

function createPairSubject({ email, clientAddress }: EmailAttempt): RateLimitSubject {
  return { key: `${email} ${createAddressSubject(clientAddress).key}`, email };
}

/**
 * Once the email's limit is reached, each address gets one attempt instead of none: guessing from
 * many addresses is slowed down, but it cannot lock out an owner who knows the password.
 */
export async function throttleSignIn(
  dependencies: RateLimitDependencies,
  attempt: EmailAttempt,
): Promise<void> {
  const { email, clientAddress } = attempt;
  await consumeRateLimit(dependencies, 'signInsPerAddress', createAddressSubject(clientAddress));
  const pairSubject = createPairSubject(attempt);
  const pairCounter = await consumeRateLimit(
    dependencies,
    'signInsPerEmailAndAddress',
    pairSubject,
  );
  const emailCounter = await incrementCounter(dependencies, 'signInsPerEmail', {
    key: email,
    email,
  });

  const isEmailLimitExceeded =
    emailCounter.count > dependencies.rateLimits.signInsPerEmail.maxCount;
  if (isEmailLimitExceeded && pairCounter.count > 1) {
    throw createRateLimitError('signInsPerEmail', pairCounter);
  }
}

/** Clears the address's failed sign-ins after it has proved that it owns the account. */
export function resetSignInThrottle(
  { database }: RateLimitDependencies,
  attempt: EmailAttempt,
): Promise<void> {
  return resetRateLimit(database, 'signInsPerEmailAndAddress', createPairSubject(attempt));
}

export async function throttleCodeUse(
  dependencies: RateLimitDependencies,
  action: 'codeRequests' | 'codeAttempts',
  attempt: EmailAttempt,
): Promise<void> {
  const { email, clientAddress } = attempt;
  await consumeRateLimit(dependencies, `${action}PerAddress`, createAddressSubject(clientAddress));
  await consumeRateLimit(dependencies, `${action}PerEmailAndAddress`, createPairSubject(attempt));
  await consumeRateLimit(dependencies, `${action}PerEmail`, { key: email, email });
}
