import type { ReactNode } from 'react';
import { CaptureRoute } from '@/components/capture/CaptureRoute';

export default function UnloadRoute(): ReactNode {
  return <CaptureRoute stop="drop" />;
}
