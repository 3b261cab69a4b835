import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/ItemRow';
import { Row } from '@/components/ui/Layout';
import { MS_PER_MINUTE } from '@/server/src/domain/time';
import { formatDuration } from '@/utils/dateFormat';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { advanceClock, type DevStore } from '../controls/devState';

const STEP_MINUTES = [1, 15, 30, 60, 300];

export function ClockControls({ store }: { store: DevStore }): ReactNode {
  const offsetMinutes = useStore(store, (state) => state.clockOffsetMs / MS_PER_MINUTE);
  return (
    <Card>
      <ItemRow
        icon="time-outline"
        title="Clock"
        detail={offsetMinutes > 0 ? `${formatDuration(offsetMinutes)} ahead` : 'Real time'}
      />
      <Row wrap gap="sm">
        {STEP_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            size="compact"
            variant="outline"
            label={`+${formatDuration(minutes)}`}
            onPress={() => advanceClock(store, minutes * MS_PER_MINUTE)}
          />
        ))}
      </Row>
    </Card>
  );
}
