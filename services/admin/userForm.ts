import { z } from 'zod';
import { isValidEmail, normaliseEmail, USER_ROLES } from '@/server/src/domain/accounts';
import type { User, UserProfile } from '@/services/api/generated/api.schemas';
import { createRequiredTextSchema } from './formFields';

export const BLANK_USER_FORM: UserProfile = { name: '', email: '', role: 'driver', isAdmin: false };

export function convertUserToForm({ name, email, role, isAdmin }: UserProfile): UserProfile {
  return { name, email, role, isAdmin };
}

export function createUserSchema(
  users: User[],
  userId: string,
): z.ZodType<UserProfile, UserProfile> {
  return z
    .object({
      name: createRequiredTextSchema('Enter their name'),
      email: z
        .string()
        .overwrite(normaliseEmail)
        .refine(isValidEmail, 'Enter an email like name@example.com'),
      role: z.enum(USER_ROLES),
      isAdmin: z.boolean(),
    })
    .superRefine(({ email }, context) => {
      const owner = users.find((user) => user.email === email && user.id !== userId);
      if (!owner) return;
      const message = owner.archivedAt
        ? `${owner.name} has that email and is archived. You can restore them.`
        : `${owner.name} already uses that email`;
      context.addIssue({ code: 'custom', path: ['email'], message });
    })
    .overwrite((values) => ({ ...values, isAdmin: values.role === 'allocator' && values.isAdmin }));
}
