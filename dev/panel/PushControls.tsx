import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/ItemRow';
import { Row } from '@/components/ui/Layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/session/useAccount';
import { useNow } from '@/hooks/useClock';
import { useServices } from '@/hooks/useRuntime';
import type { LocalNotification } from '@/services/device/notifications';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { isFakeNotifications, type FakeNotifications } from '../fakeNotifications';
import { PUSH_SCRIPTS } from '../push/pushScripts';
import type { ScriptedPushGateway } from '../push/scriptedPushGateway';

interface NotificationTrayProps {
  notifications: FakeNotifications;
  onClose: () => void;
}

function NotificationTray({ notifications, onClose }: NotificationTrayProps): ReactNode {
  const { posted, isPermissionDenied } = useStore(notifications.store);
  const now = new Date(useNow());
  const shown = isPermissionDenied ? [] : posted.filter(({ date }) => !date || date <= now);

  function tapNotification(notification: LocalNotification): void {
    onClose();
    void notifications.dismiss(notification.id);
    notifications.tap(notification);
  }

  return (
    <>
      <SwitchRow
        icon="notifications-off-outline"
        title="Deny notifications"
        value={isPermissionDenied}
        onChange={(value) => notifications.store.setState({ isPermissionDenied: value })}
      />
      <Text variant="overline" color="muted">
        Notification tray ({shown.length})
      </Text>
      {shown.map((notification) => (
        <LinkCard
          key={notification.id}
          title={notification.title}
          detail={notification.body}
          onPress={() => tapNotification(notification)}
        />
      ))}
    </>
  );
}

interface PushControlsProps {
  gateway: ScriptedPushGateway;
  /** Closes the panel, so that the screen a notification opens is visible. */
  onClose: () => void;
}

/** On a phone, notifications go to the system's tray instead of the one shown here. */
export function PushControls({ gateway, onClose }: PushControlsProps): ReactNode {
  const { notifications } = useServices();
  const user = useCurrentUser();
  return (
    <Card>
      <ItemRow icon="notifications-outline" title="Push" detail="Send a scripted push message" />
      <Row wrap gap="sm">
        {Object.entries(PUSH_SCRIPTS[user.role]).map(([label, message]) => (
          <Button
            key={label}
            size="compact"
            variant="outline"
            label={label}
            onPress={() => gateway.send(user.id, message)}
          />
        ))}
      </Row>
      {isFakeNotifications(notifications) && (
        <NotificationTray notifications={notifications} onClose={onClose} />
      )}
    </Card>
  );
}
