import type { ReactNode } from 'react';
import { CaptureRoute } from '@/components/capture/CaptureRoute';

export default function LoadRoute(): ReactNode {
  return <CaptureRoute stop="pickup" />;
}
