import type { ReactNode } from 'react';
import { Card } from './Card';
import { Icon } from './Icon';
import { ItemRow, type ItemRowProps } from './ItemRow';

/** A card that opens something. It shows a chevron unless it has its own `trailing`. */
export function LinkCard({
  onPress,
  trailing,
  ...rowProps
}: ItemRowProps & { onPress: () => void }): ReactNode {
  return (
    <Card padding="md" onPress={onPress}>
      <ItemRow {...rowProps} trailing={trailing || <Icon name="chevron-forward" color="muted" />} />
    </Card>
  );
}
