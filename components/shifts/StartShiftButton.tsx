import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';

export function StartShiftButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  return (
    <Button
      variant={variant}
      icon="clipboard-outline"
      label="Start shift"
      onPress={() => router.push('/driver/shift/vehicle')}
    />
  );
}
