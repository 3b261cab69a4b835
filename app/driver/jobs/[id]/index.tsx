import type { ReactNode } from 'react';
import { DriverJobGate } from '@/components/jobs/DriverJobGate';
import { JobDetailScreen } from '@/components/jobs/JobDetailScreen';

export default function JobDetailRoute(): ReactNode {
  return <DriverJobGate>{(props) => <JobDetailScreen {...props} />}</DriverJobGate>;
}
