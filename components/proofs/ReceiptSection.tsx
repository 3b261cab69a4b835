import type { ReactNode } from 'react';
import { Divider } from '@/components/ui/Divider';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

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
        {title !== undefined && (
          <Text role="heading" variant="overline" color="muted">
            {title}
          </Text>
        )}
        {children}
      </Column>
    </>
  );
}
