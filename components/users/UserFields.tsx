import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Divider } from '@/components/ui/Divider';
import { FormTextField } from '@/components/ui/FormTextField';
import { ItemRow } from '@/components/ui/ItemRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MAX_EMAIL_LENGTH, USER_ROLES, type UserRole } from '@/server/src/domain/accounts';
import type { UserProfile } from '@/services/api/generated/api.schemas';
import { buildNextFieldProps } from '@/utils/formFocus';
import { formatRole } from '@/utils/userFormat';

type UserForm = UseFormReturn<UserProfile>;

const ROLE_OPTIONS = USER_ROLES.map((role) => ({
  value: role,
  label: formatRole({ role, isAdmin: false }),
}));

const ROLE_DESCRIPTIONS: Record<UserRole, string> = {
  driver: 'Works a run, and sees only their own jobs',
  allocator: 'Plans jobs, and sees every driver and proof',
};

export function IdentityFields({ form }: { form: UserForm }): ReactNode {
  return (
    <Card>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...buildNextFieldProps(form, 'email')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        icon="mail-outline"
        hint="They sign in with this. No mail is sent to it."
        maxLength={MAX_EMAIL_LENGTH}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </Card>
  );
}

export function RoleFields({ form: { control } }: { form: UserForm }): ReactNode {
  const { value: role, onChange: setRole } = useController({ control, name: 'role' }).field;
  const { value: isAdmin, onChange: setIsAdmin } = useController({
    control,
    name: 'isAdmin',
  }).field;
  return (
    <Card>
      <ItemRow icon="id-card-outline" title="Role" detail={ROLE_DESCRIPTIONS[role]} />
      <ChipGroup label="Role" options={ROLE_OPTIONS} value={role} onChange={setRole} />
      {role === 'allocator' && (
        <>
          <Divider />
          <SwitchRow
            icon="shield-outline"
            title="Admin"
            detail="Also manages users, vehicles, locations and checklists"
            value={isAdmin}
            onChange={setIsAdmin}
          />
        </>
      )}
    </Card>
  );
}
