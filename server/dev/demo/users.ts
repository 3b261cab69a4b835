import { randomUUID } from 'node:crypto';
import { saveUser, setUserArchived } from '../../src/modules/users/service.ts';
import { buildDemoEmail } from '../logins.ts';
import { DemoActor } from './actor.ts';
import type { DemoCompany } from './company.ts';

/** Adds an allocator who has not accepted their invite, and an archived driver. */
export async function seedUsers(company: DemoCompany): Promise<void> {
  const admin = new DemoActor(company, 'Admin One', company.now.minus({ days: 2 }));
  const archivedDriver = { id: randomUUID(), name: 'Driver Seven', role: 'driver' } as const;
  const invitedAllocator = { id: randomUUID(), name: 'Allocator Two', role: 'allocator' } as const;
  await admin.mutate(async (mutation) => {
    for (const { id, name, role } of [archivedDriver, invitedAllocator]) {
      await saveUser(mutation, id, { name, email: buildDemoEmail(name), role, isAdmin: false });
    }
    await setUserArchived(mutation, archivedDriver.id, true);
  });
}
