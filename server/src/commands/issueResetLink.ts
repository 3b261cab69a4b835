import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { StartupError } from '../config.ts';
import { users } from '../db/schema/index.ts';
import { LINK_LIFETIME_DAYS } from '../domain/accountLinks.ts';
import { assertDatabaseMigrated } from '../entryPoint.ts';
import { issueAccountLink } from '../modules/auth/accountLinks.ts';
import { emailSchema } from '../modules/users/schemas.ts';
import { parseOptions } from './support/parseOptions.ts';
import { runCommand } from './support/runCommand.ts';

const USAGE = 'npm run user:reset-link -- --email EMAIL';

await runCommand(async (db) => {
  const { email } = parseOptions(z.object({ email: emailSchema }), USAGE);
  await assertDatabaseMigrated(db);
  const user = await db.query.users.findFirst({ where: eq(users.email, email) });
  if (!user) throw new StartupError(`--email: no user has email ${email}`);
  if (user.archivedAt) throw new StartupError(`--email: the user with email ${email} is archived`);

  const owner = { companyId: user.companyId, userId: user.id };
  const link = await issueAccountLink(db, owner, new Date());
  return [
    `Password link for ${user.name} (single use, valid for ${LINK_LIFETIME_DAYS} days):`,
    link.url,
  ];
});
