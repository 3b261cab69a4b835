import type { ReactNode } from 'react';
import { Divider } from '@/components/ui/Divider';
import { Column } from '@/components/ui/Layout';
import { SectionHeading } from '@/components/ui/SectionHeading';

export function ReceiptSection({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <>
      <Divider dashed />
      <Column gap="sm">
        {title !== undefined && <SectionHeading>{title}</SectionHeading>}
        {children}
      </Column>
    </>
  );
}
