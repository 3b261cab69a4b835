import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** react-hook-form revalidates only the edited field, but editing the GML can fix the CML's error. */
export function useFormRevalidation<Values extends FieldValues, Output>({
  subscribe,
  trigger,
  formState: { isSubmitted },
}: UseFormReturn<Values, unknown, Output>): void {
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => {
        if (type === 'change') void trigger();
      },
    });
  }, [isSubmitted, subscribe, trigger]);
}
