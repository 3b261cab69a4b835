import { memo, type ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useDriverPosition } from '@/hooks/board/useDriverPosition';
import { useNow } from '@/hooks/useClock';
import type { BoardDriver } from '@/services/board/board';
import { formatCoordinates, formatPositionAge } from '@/utils/positionFormat';
import { joinDetails } from '@/utils/textFormat';

/** One driver in the coordinate list. */
export const PositionRow = memo(function PositionRow({
  driver,
}: {
  driver: BoardDriver;
}): ReactNode {
  const position = useDriverPosition(driver.id);
  const now = useNow();
  return (
    <Row gap="sm">
      <Icon
        name={position ? 'location' : 'location-outline'}
        color={position ? 'primaryText' : 'muted'}
      />
      <Column grow gap="none">
        <Text variant="label" numberOfLines={1}>
          {joinDetails(driver.name, driver.rego)}
        </Text>
        <Text variant="caption" color="muted">
          {position ? formatCoordinates(position) : 'No position yet'}
        </Text>
      </Column>
      {position && (
        <Text variant="caption" color="muted">
          {formatPositionAge(position.at, now)}
        </Text>
      )}
    </Row>
  );
});
