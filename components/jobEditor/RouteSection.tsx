import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { IconButton } from '@/components/ui/IconButton';
import type { JobForm } from '@/services/jobs/jobForm';
import { FormSection } from './FormSection';

/** Holds the pickup and drop fields, and swaps them. */
export function RouteSection({ children }: { children: ReactNode }): ReactNode {
  const { getValues, setValue, clearErrors } = useFormContext<JobForm>();

  function swapStops(): void {
    const { originId, destinationId } = getValues();
    setValue('originId', destinationId);
    setValue('destinationId', originId);
    clearErrors(['originId', 'destinationId']);
  }

  return (
    <FormSection
      icon="map-outline"
      title="Route"
      trailing={
        <IconButton tinted icon="swap-vertical" label="Swap pickup and drop" onPress={swapStops} />
      }
    >
      {children}
    </FormSection>
  );
}
