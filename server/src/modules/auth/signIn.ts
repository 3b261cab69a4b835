import { hash, verify } from '@node-rs/argon2';
import { and, eq, isNull } from 'drizzle-orm';
import { users } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { normaliseEmail } from '../../domain/accounts.ts';
import { ApiError } from '../../http/errors.ts';
import type { AuthSession, Credentials } from './schemas.ts';
import { createSession } from './sessions.ts';

async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  // Hash anyway, so that the response time does not reveal whether the account exists.
  await hash(password);
  return false;
}

export async function signIn(
  dependencies: Dependencies,
  { email, password }: Credentials,
): Promise<AuthSession> {
  const user = await dependencies.db.query.users.findFirst({
    where: and(eq(users.email, normaliseEmail(email)), isNull(users.archivedAt)),
  });
  const isPasswordCorrect = await verifyPassword(user?.passwordHash ?? null, password);
  if (!user || !isPasswordCorrect) {
    throw new ApiError('invalid_credentials', 'email or password is incorrect');
  }
  return createSession(dependencies, user);
}
