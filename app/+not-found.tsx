import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundRoute(): ReactNode {
  return (
    <Screen footer={<Button label="Back to Tareline" onPress={() => router.replace('/')} />}>
      <EmptyState
        icon="trail-sign-outline"
        title="That page doesn't exist"
        message="The link may be old or incomplete."
      />
    </Screen>
  );
}
