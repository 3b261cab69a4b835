import { useCallback, useState } from 'react';
import { showToast } from '@/utils/toast';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useServices } from '../useRuntime';

export type MapMode = 'map' | 'list';

export interface MapModeState {
  mode: MapMode;
  /** Why the list is shown whatever the user chose, in the user's words. */
  fallbackReason: string | null;
  selectMode: (mode: MapMode) => void;
  reportLoadTimeout: () => void;
}

/** Falls back to the coordinate list without an API key, offline, or when the tiles time out. */
export function useMapMode(initialMode: MapMode): MapModeState {
  const { maps } = useServices();
  const isServerReachable = useSyncStatus('isServerReachable');
  const [selectedMode, setSelectedMode] = useState(initialMode);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const reportLoadTimeout = useCallback(() => setHasTimedOut(true), []);

  function getUnavailableReason(): string | null {
    if (!maps.hasApiKey) return "The map isn't set up in this app";
    return isServerReachable ? null : 'The map needs a connection';
  }

  function selectMode(mode: MapMode): void {
    const unavailableReason = getUnavailableReason();
    if (mode === 'map' && unavailableReason) showToast('info', unavailableReason);
    setSelectedMode(mode);
    setHasTimedOut(false);
  }

  const fallbackReason =
    getUnavailableReason() ?? (hasTimedOut ? "The map didn't load. Tap Map to try again." : null);
  return {
    mode: fallbackReason ? 'list' : selectedMode,
    fallbackReason,
    selectMode,
    reportLoadTimeout,
  };
}
