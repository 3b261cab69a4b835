import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useStore } from 'zustand';
import { useSession } from './session/useSession';

/** Returns the draft under `key`, and re-renders when it changes. */
export function useDraft<Value>(key: string): Value | undefined {
  const { drafts } = useSession();
  return useStore(drafts.store, () => drafts.read<Value>(key));
}

/** Saves the form's values under `key` after each edit. The caller restores and removes the draft. */
export function useDraftAutosave<Values extends FieldValues, Output>(
  key: string,
  { subscribe }: UseFormReturn<Values, unknown, Output>,
): void {
  const { drafts } = useSession();
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => {
          if (name) void drafts.save(key, values);
        },
      }),
    [drafts, key, subscribe],
  );
}
