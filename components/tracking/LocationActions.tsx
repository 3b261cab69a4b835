import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/session/useSession';
import { useServices } from '@/hooks/useRuntime';
import type { TrackingStatus } from '@/services/tracking/taskRegistration';
import { goBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';
import { TRACKING_NOTICES } from './trackingNotices';

function OpenSettingsButton(buttonProps: Pick<ButtonProps, 'size' | 'variant'>): ReactNode {
  const { lifecycle } = useServices();
  return (
    <Button
      {...buttonProps}
      icon="settings-outline"
      label="Open Settings"
      onPress={() => void lifecycle.openSystemSettings()}
    />
  );
}

export function LocationMainAction({ status }: { status: TrackingStatus }): ReactNode {
  const { tracker } = useSession();
  const permissionRequest = useMutation({ mutationFn: tracker.requestPermissions });
  if (status === 'granted') return <Button label="Done" onPress={goBack} />;
  if (status !== 'undetermined') return <OpenSettingsButton />;
  return (
    <>
      <Text variant="caption" color="muted" align="center">
        {TRACKING_NOTICES.undetermined.instruction}
      </Text>
      <Button
        label="Continue"
        isBusy={permissionRequest.isPending}
        onPress={permissionRequest.mutate}
      />
    </>
  );
}

export function LocationSecondaryAction({ status }: { status: TrackingStatus }): ReactNode {
  const { tracker } = useSession();

  async function refreshStatus(): Promise<void> {
    await tracker.refreshRegistration();
    if (tracker.statusStore.getState().status !== status) return;
    showToast('info', 'Nothing has changed yet', 'You can keep working: tap Arrive at each stop.');
  }

  if (status === 'granted') return <OpenSettingsButton size="compact" variant="text" />;
  if (status === 'undetermined') {
    return <Button size="compact" variant="text" label="Not now" onPress={goBack} />;
  }
  return (
    <Button
      size="compact"
      variant="text"
      label="Check again"
      onPress={() => void refreshStatus()}
    />
  );
}
