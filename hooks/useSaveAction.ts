import { useRef } from 'react';
import { showSaveFailure } from '@/utils/toast';
import { useServices } from './useRuntime';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Wraps a handler that saves on the phone. A rejection shows the failure instead of whatever the
 * handler would have done next. The second tap of a double tap is ignored, because by then the
 * button may already stand for the next step.
 */
export function useSaveAction<Args extends unknown[]>(
  save: (...args: Args) => Promise<void>,
): (...args: Args) => void {
  const { clock } = useServices();
  const state = useRef({ isSaving: false, lastCallMs: 0 });

  return (...args) => {
    const nowMs = clock.now().getTime();
    if (
      state.current.isSaving ||
      Math.abs(nowMs - state.current.lastCallMs) < DOUBLE_TAP_INTERVAL_MS
    )
      return;
    state.current = { isSaving: true, lastCallMs: nowMs };
    void save(...args)
      .catch(showSaveFailure)
      .finally(() => {
        state.current.isSaving = false;
      });
  };
}
