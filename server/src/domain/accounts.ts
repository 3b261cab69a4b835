export const USER_ROLES = ['driver', 'allocator'] as const;
export type UserRole = (typeof USER_ROLES)[number];

export const NAVIGATION_APPS = ['google', 'waze'] as const;

export const LICENCE_STATUSES = ['active', 'suspended'] as const;
export type LicenceStatus = (typeof LICENCE_STATUSES)[number];

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_EMAIL_LENGTH = 200;

const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;

export function normaliseEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function isValidEmail(email: string): boolean {
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(normaliseEmail(email));
}

interface AdminState {
  id: string;
  isAdmin: boolean;
  joinedAt: string | null;
  archivedAt: string | null;
}

/** An admin who has not accepted their invite cannot sign in, so they do not count. */
export function isLastAdmin(userId: string, users: AdminState[]): boolean {
  const admins = users.filter((user) => user.isAdmin && user.joinedAt && !user.archivedAt);
  return admins.length === 1 && admins[0]?.id === userId;
}
