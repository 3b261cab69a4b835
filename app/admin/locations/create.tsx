import type { ReactNode } from 'react';
import { LocationEditor } from '@/components/admin/locations/LocationEditor';

export default function CreateLocationRoute(): ReactNode {
  return <LocationEditor />;
}
