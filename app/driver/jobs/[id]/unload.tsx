import type { ReactNode } from 'react';
import { CaptureScreen } from '@/components/capture/CaptureScreen';
import { DriverJobGate } from '@/components/jobs/DriverJobGate';

export default function UnloadRoute(): ReactNode {
  return <DriverJobGate>{(props) => <CaptureScreen {...props} stop="drop" />}</DriverJobGate>;
}
