import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import type { Job } from '@/services/api/generated/api.schemas';
import { JobActionsSheet } from './JobActionsSheet';

/** A header button that offers what an allocator can do with `job`. */
export function JobActionsButton({ job }: { job: Job }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Job actions" onPress={() => setIsOpen(true)} />
      {isOpen && <JobActionsSheet job={job} onClose={() => setIsOpen(false)} />}
    </>
  );
}
