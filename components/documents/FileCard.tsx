import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/theme';
import { PDF_MIME } from '@/server/src/domain/documents';
import type { DocumentDraft } from '@/services/documents/documentDrafts';

interface FileCardProps {
  file: DocumentDraft;
  onOpen: () => void;
  onRemove?: () => void;
  /** The lines under the title. */
  children: ReactNode;
}

function getFileIcon({ personal, mime }: DocumentDraft): IconName {
  if (personal) return 'lock-closed-outline';
  return mime === PDF_MIME ? 'document-text-outline' : 'image-outline';
}

export function FileCard({ file, onOpen, onRemove, children }: FileCardProps): ReactNode {
  return (
    <Card padding="none">
      <Row gap="none">
        <Touchable onPress={() => onOpen()} style={styles.openButton}>
          <Tile icon={getFileIcon(file)} tone={file.personal ? 'warning' : 'info'} />
          <Column grow gap="xxs">
            <Text variant="item" numberOfLines={3}>
              {file.title}
            </Text>
            {children}
          </Column>
          {!onRemove && <Icon name="chevron-forward" color="muted" />}
        </Touchable>
        {onRemove && (
          <IconButton icon="trash-outline" label={`Remove ${file.title}`} onPress={onRemove} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  openButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
  },
});
