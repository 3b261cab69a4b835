import { useRef, type ReactNode } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Banner } from '@/components/ui/Banner';
import { ListToolbar } from '@/components/ui/List';
import { useThreadVisibility } from '@/hooks/messages/useThreadVisibility';
import { canReceiveMessages } from '@/server/src/domain/messages';
import type { Message, User } from '@/services/api/generated/api.schemas';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { NotificationNotice } from './NotificationNotice';

interface MessageThreadProps {
  driver: User;
  emptyMessage: string;
}

/** A driver's thread, as either side sees it. */
export function MessageThread({ driver, emptyMessage }: MessageThreadProps): ReactNode {
  const listRef = useRef<FlatList<Message>>(null);
  const canSend = canReceiveMessages(driver);
  // Above the keyboard, a small phone has no room for both banners and messages.
  const showsBanners = !useKeyboardState((state) => state.isVisible);
  useThreadVisibility(driver.id);

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.thread}>
      <ListToolbar>
        {showsBanners && <SyncBanner />}
        {showsBanners && <NotificationNotice />}
        {!canSend && (
          <Banner
            tone="neutral"
            icon="archive-outline"
            title={`${driver.name} is no longer an active driver`}
          />
        )}
      </ListToolbar>
      <MessageList ref={listRef} driverId={driver.id} emptyMessage={emptyMessage} />
      {canSend && (
        <MessageComposer
          driverId={driver.id}
          onSent={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ thread: { flex: 1 } });
