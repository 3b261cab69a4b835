import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/hooks/session/useSession';
import type { TrackingStatus } from '@/services/tracking/taskRegistration';
import { goBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';

export function LocationActions({ status }: { status: TrackingStatus }): ReactNode {
  const { tracker, services } = useSession();
  const permissionRequest = useMutation({ mutationFn: tracker.requestPermissions });

  async function refreshStatus(): Promise<void> {
    await tracker.refreshRegistration();
    if (tracker.statusStore.getState().status === status) {
      showToast(
        'info',
        'Nothing has changed yet',
        'You can keep working: tap Arrive at each stop.',
      );
    }
  }

  if (status === 'granted') return <Button label="Done" onPress={goBack} />;
  if (status === 'undetermined') {
    return (
      <>
        <Button
          label="Continue"
          isBusy={permissionRequest.isPending}
          onPress={permissionRequest.mutate}
        />
        <Button size="compact" variant="text" label="Not now" onPress={goBack} />
      </>
    );
  }
  return (
    <>
      <Button
        icon="settings-outline"
        label="Open Settings"
        onPress={() => void services.lifecycle.openSystemSettings()}
      />
      <Button
        size="compact"
        variant="text"
        label="Check again"
        onPress={() => void refreshStatus()}
      />
    </>
  );
}
