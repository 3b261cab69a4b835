import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Headers';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { REFERENCE_LABELS } from '@/constants/adminLabels';
import { getRecordName } from '@/server/src/domain/referenceData';
import { buildEditHref } from '@/utils/adminNavigation';
import { capitaliseFirstLetter } from '@/utils/textFormat';
import { ArchiveButton, type ArchiveButtonProps } from './ArchiveButton';

interface ReferenceDetailScreenProps extends ArchiveButtonProps {
  summary?: string;
  hasArchiveButton?: boolean;
  children: ReactNode;
}

export function ReferenceDetailScreen({
  summary,
  hasArchiveButton = true,
  children,
  ...archiveProps
}: ReferenceDetailScreenProps): ReactNode {
  const { entityType, record } = archiveProps;
  const { noun, icon, archiveMessage } = REFERENCE_LABELS[entityType];
  const footer = (
    <Row gap="sm">
      {hasArchiveButton && <ArchiveButton {...archiveProps} />}
      <Button
        flex={1}
        icon="create-outline"
        label="Edit"
        onPress={() => router.push(buildEditHref(entityType, record.id))}
      />
    </Row>
  );

  return (
    <Screen header={<StackHeader title={capitaliseFirstLetter(noun)} />} footer={footer}>
      <SyncBanner />
      <Card variant="hero">
        <Row gap="lg">
          <Column grow gap="xxs">
            <Text variant="title">{getRecordName(record)}</Text>
            {Boolean(summary) && <Text color="muted">{summary}</Text>}
          </Column>
          <Icon name={icon} size="xl" color="muted" />
        </Row>
      </Card>
      {record.archivedAt !== null && (
        <Banner tone="neutral" icon="archive-outline" title="Archived" message={archiveMessage} />
      )}
      {children}
    </Screen>
  );
}
