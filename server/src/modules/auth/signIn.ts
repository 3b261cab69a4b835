import { and, eq, isNull } from 'drizzle-orm';
import { users } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { normaliseEmail } from '../../domain/accounts.ts';
import { ApiError } from '../../http/errors.ts';
import { matchesPassword } from './passwords.ts';
import { openAttemptCounter } from './rateLimits.ts';
import type { AuthSession, Credentials } from './schemas.ts';
import { createSession } from './sessions.ts';

export async function signIn(
  dependencies: Dependencies,
  credentials: Credentials,
  clientAddress: string,
): Promise<AuthSession> {
  const email = normaliseEmail(credentials.email);
  // Counted before the check, so that concurrent guesses cannot exceed the limit. In this order,
  // one address cannot use up the attempts of the account's owner at another.
  const counters = [
    openAttemptCounter(dependencies, 'signInByEmailAndAddress', `${clientAddress} ${email}`),
    openAttemptCounter(dependencies, 'signInByEmail', email),
  ];
  for (const counter of counters) await counter.consume();

  const user = await dependencies.db.query.users.findFirst({
    where: and(eq(users.email, email), isNull(users.archivedAt)),
  });
  const isPasswordCorrect = await matchesPassword(user?.passwordHash, credentials.password);
  if (!user || !isPasswordCorrect) {
    throw new ApiError('invalid_credentials', 'email or password is incorrect');
  }
  await Promise.all(counters.map((counter) => counter.reset()));
  return createSession(dependencies, user);
}
