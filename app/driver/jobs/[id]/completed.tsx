import type { ReactNode } from 'react';
import { DriverJobGate } from '@/components/jobs/DriverJobGate';
import { JobCompletedScreen } from '@/components/jobs/JobCompletedScreen';

export default function JobCompletedRoute(): ReactNode {
  return <DriverJobGate>{(props) => <JobCompletedScreen {...props} />}</DriverJobGate>;
}
