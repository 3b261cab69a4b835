import type { ReactNode } from 'react';
import { ImportScreen } from '@/components/admin/imports/ImportScreen';

export default function ImportVehiclesRoute(): ReactNode {
  return <ImportScreen importType="vehicles" />;
}
