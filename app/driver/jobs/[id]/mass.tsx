import type { ReactNode } from 'react';
import { DriverJobGate } from '@/components/jobs/DriverJobGate';
import { MassScreen } from '@/components/mass/MassScreen';

export default function MassRoute(): ReactNode {
  return <DriverJobGate>{(props) => <MassScreen {...props} />}</DriverJobGate>;
}
