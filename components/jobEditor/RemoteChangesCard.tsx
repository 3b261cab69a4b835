import { useEffect, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/ItemRow';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { PLAN_FIELD_LABELS } from '@/constants/planFieldLabels';
import { useRecords } from '@/hooks/sync/useRecords';
import { useToday } from '@/hooks/useClock';
import type { JobPlan } from '@/services/api/generated/api.schemas';
import type { JobForm } from '@/services/jobs/jobForm';
import { formatPlanFields } from '@/services/jobs/planFieldFormat';
import { isDeepEqual } from '@/utils/fieldChanges';
import { joinWithAnd } from '@/utils/textFormat';
import { showToast } from '@/utils/toast';

interface RemoteChangesCardProps {
  fields: (keyof JobPlan)[];
  /** The job as it is now. */
  latest: JobForm;
}

/** Lists what another allocator changed, and offers their value where the user's differs. */
export function RemoteChangesCard({ fields, latest }: RemoteChangesCardProps): ReactNode {
  const { control, setValue } = useFormContext<JobForm>();
  const values = useWatch({ control });
  const today = useToday();
  const latestTexts = useRecords((records) => formatPlanFields(latest, records, today));
  const fieldNames = joinWithAnd(fields.map((field) => PLAN_FIELD_LABELS[field]));

  // The card may be scrolled out of view when the change arrives.
  useEffect(() => showToast('warning', 'This job has changed', fieldNames), [fieldNames]);

  return (
    <Card variant="flagged">
      <ItemRow
        icon="people-outline"
        tone="warning"
        title="Someone else changed this job"
        detail="What you typed is kept."
      />
      {fields.map((field) => (
        <Row key={field}>
          <Column grow gap="none">
            <Text variant="overline" color="muted">
              {PLAN_FIELD_LABELS[field]}
            </Text>
            <Text variant="bodyLarge">{latestTexts[field]}</Text>
          </Column>
          {!isDeepEqual(values[field], latest[field]) && (
            <Button
              size="compact"
              variant="outline"
              label="Use theirs"
              onPress={() => setValue(field, latest[field], { shouldValidate: true })}
            />
          )}
        </Row>
      ))}
    </Card>
  );
}
