import type { ReactNode } from 'react';
import { PinFlow } from '@/components/pin/PinFlow';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';

function confirmAndClose(): void {
  showToast('success', 'PIN saved');
  goBack();
}

export default function PinRoute(): ReactNode {
  return (
    <Screen header={<StackHeader title="Documents PIN" />}>
      <PinFlow purpose="change" onComplete={confirmAndClose} />
    </Screen>
  );
}
