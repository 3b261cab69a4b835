import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { List, ListToolbar } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { borderWidths, radius, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import type { Job } from '@/services/api/generated/api.schemas';
import { formatCount } from '@/utils/textFormat';
import { ReassignJobsList } from './ReassignJobsList';
import { RunJobSummary } from './RunJobSummary';

interface MoveJobsSheetProps {
  /** The unfinished jobs of one run, in run order. */
  jobs: Job[];
  onClose: () => void;
}

/** Asks for the jobs, then for the driver who takes them. */
export function MoveJobsSheet({ jobs, onClose }: MoveJobsSheetProps): ReactNode {
  const styles = useStyles();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [error, setError] = useState<string>();
  const [isChoosingDriver, setIsChoosingDriver] = useState(false);
  const selectedJobs = jobs.filter((job) => selectedIds.has(job.id));

  function selectJobs(nextJobs: Job[]): void {
    setSelectedIds(new Set(nextJobs.map((job) => job.id)));
    setIsChoosingDriver(false);
    setError(undefined);
  }

  function toggleJob(job: Job): void {
    selectJobs(
      selectedIds.has(job.id)
        ? selectedJobs.filter(({ id }) => id !== job.id)
        : [...selectedJobs, job],
    );
  }

  function confirmSelection(): void {
    if (selectedJobs.length > 0) setIsChoosingDriver(true);
    else setError('Tick the jobs to move');
  }

  if (isChoosingDriver && selectedJobs.length > 0) {
    return (
      <Sheet tall title={`Move ${formatCount(selectedJobs.length, 'job')} to`} onClose={onClose}>
        <ReassignJobsList jobs={selectedJobs} onDone={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet tall title="Which jobs?" onClose={onClose}>
      <ListToolbar>
        <Checkbox
          label={jobs[0]?.driverId ? 'The rest of the run' : 'All unassigned jobs'}
          value={jobs.length > 0 && selectedJobs.length === jobs.length}
          onChange={(isChecked) => selectJobs(isChecked ? jobs : [])}
        />
      </ListToolbar>
      <List
        data={jobs}
        extraData={selectedIds}
        renderItem={({ item }) => {
          const isSelected = selectedIds.has(item.id);
          return (
            <Touchable
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => toggleJob(item)}
              style={[styles.job, isSelected && styles.selected]}
            >
              <Icon
                name={isSelected ? 'checkbox' : 'square-outline'}
                size="lg"
                color="primaryText"
              />
              <RunJobSummary job={item} />
            </Touchable>
          );
        }}
      />
      <Column gap="sm" style={styles.footer}>
        <FieldError message={error} />
        <Button icon="person-outline" label="Choose a driver" onPress={confirmSelection} />
      </Column>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    job: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
      borderWidth: borderWidths.regular,
      borderRadius: radius.control,
      borderColor: colors.border,
    },
    selected: { borderColor: colors.primaryText },
    footer: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderTopWidth: borderWidths.regular,
      borderColor: colors.border,
    },
  }),
);
