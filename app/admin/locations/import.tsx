import type { ReactNode } from 'react';
import { ImportScreen } from '@/components/admin/imports/ImportScreen';

export default function ImportLocationsRoute(): ReactNode {
  return <ImportScreen importType="locations" />;
}
