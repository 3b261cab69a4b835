import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AddLoadButtons } from '@/components/jobEditor/AddLoadButtons';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useActiveShift } from '@/hooks/shifts/useActiveShift';

export function RunActions(): ReactNode {
  const shift = useActiveShift();
  return (
    <>
      <AddLoadButtons />
      <Row>
        <Button
          flex={1}
          size="compact"
          variant="text"
          icon="megaphone-outline"
          label="Report a problem"
          onPress={() => router.push('/driver/problem')}
        />
        {shift && (
          <Button
            flex={1}
            size="compact"
            variant="text"
            icon="log-out-outline"
            label="End shift"
            onPress={() => router.push('/driver/shift/end')}
          />
        )}
      </Row>
    </>
  );
}
