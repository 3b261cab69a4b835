import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import {
  reorderItems,
  type ReorderableListProps,
  type ReorderableListReorderEvent as Move,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import type { Job } from '@/services/api/generated/api.schemas';
import { generateId } from '@/utils/ids';
import { showSaveFailure } from '@/utils/toast';
import { useSession } from '../session/useSession';

/** Well above the list's 200 ms drop animation. */
const DROP_TIMEOUT_MS = 1000;

interface RunReordering {
  listProps: Pick<
    ReorderableListProps<Job>,
    'data' | 'keyExtractor' | 'onDragStart' | 'onDragEnd' | 'onReorder'
  >;
  /** Takes indexes into `listProps.data`, and saves the whole order as one write. */
  moveJob: (move: Move) => void;
}

/** The list tracks a drag by index, so changes to `jobs` are held back until the drop is saved. */
export function useRunReordering(
  jobs: Job[],
  driverId: string | null,
  serviceDate: string,
): RunReordering {
  const { outbox } = useSession();
  const [shownJobs, setShownJobs] = useState(jobs);
  const [isFrozen, setIsFrozen] = useState(false);
  const [pendingDrop, setPendingDrop] = useState<Move | null>(null);
  const [remountCount, setRemountCount] = useState(0);
  if (!isFrozen && shownJobs !== jobs) setShownJobs(jobs);

  function moveJob({ from, to }: Move): void {
    const reorderedJobs = reorderItems(shownJobs, from, to);
    const jobIds = reorderedJobs.map((job) => job.id);
    setPendingDrop(null);
    setIsFrozen(true);
    setShownJobs(reorderedJobs);
    void outbox
      .enqueue('runOrder', { id: generateId(), driverId, serviceDate, jobIds })
      .catch(showSaveFailure)
      .finally(() => setIsFrozen(false));
  }

  // When a row is released exactly on its new offset, the list skips its animation, never calls
  // onReorder and leaves the rows translated. Remounting the rows clears the translation.
  const completeDrop = useEffectEvent((move: Move) => {
    setRemountCount(remountCount + 1);
    moveJob(move);
  });
  useEffect(() => {
    if (!pendingDrop) return undefined;
    const timer = setTimeout(() => completeDrop(pendingDrop), DROP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pendingDrop]);

  const onDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsFrozen, true);
  }, []);
  const onDragEnd = useCallback((move: Move) => {
    'worklet';
    if (move.from === move.to) scheduleOnRN(setIsFrozen, false);
    else scheduleOnRN(setPendingDrop, move);
  }, []);

  const keyExtractor = (job: Job): string => `${job.id}.${remountCount}`;
  return {
    listProps: { data: shownJobs, keyExtractor, onDragStart, onDragEnd, onReorder: moveJob },
    moveJob,
  };
}
