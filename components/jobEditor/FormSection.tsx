import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ItemRow, type ItemRowProps } from '@/components/ui/ItemRow';

export function FormSection({
  children,
  ...rowProps
}: ItemRowProps & { children: ReactNode }): ReactNode {
  return (
    <Card>
      <ItemRow {...rowProps} />
      {children}
    </Card>
  );
}
