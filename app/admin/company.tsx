import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { AdminFormScreen } from '@/components/admin/AdminFormScreen';
import { FatigueLimitsField } from '@/components/admin/company/FatigueLimitsField';
import { TimeZoneField } from '@/components/admin/company/TimeZoneField';
import { RequirementsFields } from '@/components/jobEditor/RequirementsFields';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useAdminForm } from '@/hooks/admin/useAdminForm';
import { useCompany } from '@/hooks/session/useAccount';
import { companyFormSchema, convertCompanyToForm } from '@/services/admin/companyForm';
import { findFirstInvalidIndex } from '@/utils/formErrors';

export default function CompanySettingsRoute(): ReactNode {
  const company = useCompany();
  const [expandedLimitIndex, setExpandedLimitIndex] = useState<number | null>(null);
  const { form, ...actions } = useAdminForm({
    entity: 'companySettingsSave',
    recordId: company.id,
    record: company,
    storedValues: convertCompanyToForm(company),
    convertToForm: convertCompanyToForm,
    schema: companyFormSchema,
    savedMessage: 'Company settings saved',
    onInvalid: (errors) => setExpandedLimitIndex(findFirstInvalidIndex(errors.fatigueLimits)),
  });
  const { control } = form;

  return (
    <AdminFormScreen title="Company" saveLabel="Save settings" {...actions}>
      <FormTextField
        control={control}
        name="name"
        label="Company name"
        icon="business-outline"
        autoCapitalize="words"
      />
      <TimeZoneField control={control} />
      <SectionHeading>Fatigue limits</SectionHeading>
      <FatigueLimitsField
        control={control}
        expandedIndex={expandedLimitIndex}
        onExpand={setExpandedLimitIndex}
      />
      <SectionHeading>New jobs require</SectionHeading>
      <Card>
        <Controller
          control={control}
          name="defaultRequirements"
          render={({ field: { value, onChange } }) => (
            <RequirementsFields value={value} onChange={onChange} />
          )}
        />
      </Card>
    </AdminFormScreen>
  );
}
