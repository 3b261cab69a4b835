import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { StackHeader } from '@/components/ui/Headers';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useMediaUri } from '@/hooks/media/useMediaUri';
import { MediaImage } from './MediaImage';
import { ZoomView } from './ZoomView';

interface PhotoViewerProps {
  url: string;
  title: string;
  onClose: () => void;
  onRemove?: () => void;
}

export function PhotoViewer({ url, title, onClose, onRemove }: PhotoViewerProps): ReactNode {
  const { error, refetch } = useMediaUri(url);
  return (
    <FullScreenModal label={title} onClose={onClose}>
      <Screen
        scrollable={false}
        header={<StackHeader title={title} onClose={onClose} />}
        footer={
          onRemove && (
            <Button
              variant="dangerText"
              icon="trash-outline"
              label="Remove photo"
              onPress={onRemove}
            />
          )
        }
      >
        {error ? (
          <LoadingState error={error} onRetry={refetch} />
        ) : (
          <ZoomView>
            <MediaImage url={url} label={title} fit="contain" />
          </ZoomView>
        )}
      </Screen>
    </FullScreenModal>
  );
}
