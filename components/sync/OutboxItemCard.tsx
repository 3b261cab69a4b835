import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PhotoGrid } from '@/components/media/PhotoGrid';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/ItemRow';
import { Row } from '@/components/ui/Layout';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';
import { useRecords } from '@/hooks/sync/useRecords';
import { useToday } from '@/hooks/useClock';
import { useSaveAction } from '@/hooks/useSaveAction';
import { getOperation, type OutboxItem } from '@/services/sync/outboxItem';
import { formatDayAndTime } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/textFormat';
import { findFixHref } from './fixHref';

interface OutboxItemCardProps {
  item: OutboxItem;
  isSendable: boolean;
  onDiscard: () => void;
}

function getBadge({ item, isSendable }: OutboxItemCardProps): BadgeProps {
  if (item.failure) return { label: 'Failed', tone: 'danger' };
  return isSendable ? { label: 'Waiting', tone: 'warning' } : { label: 'On hold', tone: 'neutral' };
}

export function OutboxItemCard(props: OutboxItemCardProps): ReactNode {
  const { item, onDiscard } = props;
  const { outbox } = useSession();
  const operation = getOperation(item);
  const { icon, title, detail } = useRecords((records) =>
    operation.describe(item.payload, records),
  );
  const time = formatDayAndTime(item.createdAt, useTimeZone(), useToday());
  const images = (operation.getMedia?.(item.payload) ?? []).filter(({ mime }) =>
    mime.startsWith('image/'),
  );
  const fixHref = findFixHref(item);
  const retryItem = useSaveAction(() => outbox.retry(item.id));

  return (
    <Card padding="md">
      <ItemRow
        icon={icon}
        title={title}
        detail={joinDetails(time, detail)}
        trailing={<Badge {...getBadge(props)} />}
      />
      {item.failure && (
        <>
          <Banner tone="danger" icon="alert-circle" title={ERROR_MESSAGES[item.failure.code]} />
          {images.length > 0 && <PhotoGrid label="Photo" urls={images.map(({ url }) => url)} />}
          <Row gap="sm">
            <Button
              flex={1}
              size="compact"
              variant="dangerText"
              label="Discard"
              onPress={onDiscard}
            />
            <Button flex={1} size="compact" variant="outline" label="Retry" onPress={retryItem} />
            {fixHref !== null && (
              <Button flex={1} size="compact" label="Fix" onPress={() => router.push(fixHref)} />
            )}
          </Row>
        </>
      )}
    </Card>
  );
}
