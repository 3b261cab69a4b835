import { LINK_LIFETIME_DAYS } from '@/server/src/domain/accountLinks';
import type { User } from '@/services/api/generated/api.schemas';

export function formatRole({ role, isAdmin }: Pick<User, 'role' | 'isAdmin'>): string {
  if (isAdmin) return 'Admin';
  return role === 'driver' ? 'Driver' : 'Allocator';
}

/** Says how to paste the link, because many messaging apps do not open an app's own scheme. */
export function formatLinkMessage(user: User, companyName: string, url: string): string {
  const introduction = user.joinedAt
    ? `Hi ${user.name}, use this link to choose a new Tareline password:`
    : `Hi ${user.name}, ${companyName} has invited you to Tareline. Install the app, then open this link:`;
  return [
    introduction,
    url,
    `If it doesn't open, copy this whole message, open Tareline and tap "I have an invite". The link works once, for ${LINK_LIFETIME_DAYS} days.`,
  ].join('\n\n');
}
