import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkCard } from '@/components/ui/LinkCard';

export function CorrectionLink(): ReactNode {
  return (
    <LinkCard
      icon="create-outline"
      title="Correct my hours"
      detail="Add a forgotten rest or shift end"
      onPress={() => router.push('/driver/fatigue/correction')}
    />
  );
}
