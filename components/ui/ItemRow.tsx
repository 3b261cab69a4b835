import type { ReactNode } from 'react';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Tile } from './Tile';

export interface ItemRowProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  detail?: string | null;
  trailing?: ReactNode;
}

/** An icon tile, a title over its detail, and whatever belongs on the right. */
export function ItemRow({ icon, tone, title, detail, trailing }: ItemRowProps): ReactNode {
  return (
    <Row>
      {icon && <Tile icon={icon} tone={tone} />}
      <Column grow gap="xxs">
        <Text variant="item">{title}</Text>
        {Boolean(detail) && <Text color="muted">{detail}</Text>}
      </Column>
      {trailing}
    </Row>
  );
}
