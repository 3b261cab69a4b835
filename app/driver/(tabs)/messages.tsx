import type { ReactNode } from 'react';
import { MessageThread } from '@/components/messages/MessageThread';
import { VoiceToggle } from '@/components/messages/VoiceToggle';
import { TabHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/hooks/session/useAccount';

export default function DriverMessagesRoute(): ReactNode {
  const driver = useCurrentUser();
  return (
    <Screen
      scrollable={false}
      header={
        <TabHeader title="Messages" subtitle="With your allocator" trailing={<VoiceToggle />} />
      }
    >
      <MessageThread
        driver={driver}
        emptyMessage="Write to your allocator here. Without signal, it sends when you're back in range."
      />
    </Screen>
  );
}
