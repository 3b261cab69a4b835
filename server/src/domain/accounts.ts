export const USER_ROLES = ['driver', 'allocator'] as const;
export type UserRole = (typeof USER_ROLES)[number];

export const NAVIGATION_APPS = ['google', 'waze'] as const;

export const LICENCE_STATUSES = ['active', 'suspended'] as const;
export type LicenceStatus = (typeof LICENCE_STATUSES)[number];

export function normaliseEmail(email: string): string {
  return email.trim().toLowerCase();
}
