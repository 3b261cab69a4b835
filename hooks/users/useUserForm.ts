import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { isValidEmail, normaliseEmail, USER_ROLES } from '@/server/src/domain/accounts';
import type { User, UserProfile } from '@/services/api/generated/api.schemas';
import { useSession } from '../session/useSession';
import { useRecordList } from '../sync/useRecords';
import { useDraftAutosave } from '../useDraft';

export type UserForm = UseFormReturn<UserProfile>;

function createUserSchema(otherUsers: User[]): z.ZodType<UserProfile, UserProfile> {
  return z
    .object({
      name: z.string().trim().min(1, 'Enter their name'),
      email: z
        .string()
        .overwrite(normaliseEmail)
        .refine(isValidEmail, 'Enter an email like name@example.com'),
      role: z.enum(USER_ROLES),
      isAdmin: z.boolean(),
    })
    .superRefine(({ email }, context) => {
      const owner = otherUsers.find((user) => user.email === email);
      if (!owner) return;
      const message = owner.archivedAt
        ? `${owner.name} has that email and is archived. You can restore them.`
        : `${owner.name} already uses that email`;
      context.addIssue({ code: 'custom', path: ['email'], message });
    })
    .overwrite((values) => ({ ...values, isAdmin: values.role === 'allocator' && values.isAdmin }));
}

/** A user's profile form, restored from and saved to the draft under `draftKey`. */
export function useUserForm(
  userId: string,
  draftKey: string,
  initialValues: UserProfile,
): UserForm {
  const { drafts } = useSession();
  const otherUsers = useRecordList('users').filter((user) => user.id !== userId);
  const form = useForm({
    defaultValues: drafts.read<UserProfile>(draftKey) ?? initialValues,
    resolver: zodResolver(createUserSchema(otherUsers)),
  });
  useDraftAutosave(draftKey, form);
  return form;
}
