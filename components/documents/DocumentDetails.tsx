import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { DOCUMENT_OWNER_LABELS } from '@/constants/documentLabels';
import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useIsFileSaved } from '@/hooks/documents/useIsFileSaved';
import { useCurrentUser } from '@/hooks/session/useAccount';
import { useRecords } from '@/hooks/sync/useRecords';
import { useUnsyncedItems } from '@/hooks/sync/useSyncStatus';
import type { Document } from '@/services/api/generated/api.schemas';
import { getDocumentOwnerName } from '@/services/documents/documentOwners';
import { joinDetails } from '@/utils/textFormat';

interface DetailLineProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

function DetailLine({ icon, text, color = 'muted' }: DetailLineProps): ReactNode {
  return (
    <Row gap="xs">
      <Icon name={icon} size="sm" color={color} />
      <Text grow variant="caption" color={color} numberOfLines={1}>
        {text}
      </Text>
    </Row>
  );
}

function DownloadState({ fileUrl }: { fileUrl: string }): ReactNode {
  return useIsFileSaved(fileUrl) ? (
    <DetailLine icon="checkmark-circle" text="Saved on this phone" color="successText" />
  ) : (
    <DetailLine icon="cloud-download-outline" text="Tap to download" />
  );
}

function UploadState({ documentId }: { documentId: string }): ReactNode {
  if (!useUnsyncedItems().some((item) => item.id === documentId)) return null;
  return <DetailLine icon="time-outline" text="Waiting to upload" color="warningText" />;
}

/** What a document belongs to, and where its file is. */
export function DocumentDetails({ document }: { document: Document }): ReactNode {
  const { role } = useCurrentUser();
  const ownerName = useRecords((records) => getDocumentOwnerName(records, document));
  const { icon, label } = DOCUMENT_OWNER_LABELS[document.ownerType];
  return (
    <>
      <DetailLine
        icon={icon}
        text={joinDetails(ownerName || label, document.personal && 'Personal')}
      />
      {role === 'driver' ? (
        <DownloadState fileUrl={document.fileUrl} />
      ) : (
        <UploadState documentId={document.id} />
      )}
    </>
  );
}
