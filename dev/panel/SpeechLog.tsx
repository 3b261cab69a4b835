import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/ItemRow';
import { Text } from '@/components/ui/Text';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DevStore } from '../controls/devState';

export function SpeechLog({ store }: { store: DevStore }): ReactNode {
  const { spokenTexts } = useStore(store);
  return (
    <Card>
      <ItemRow
        icon="volume-high-outline"
        title="Spoken"
        detail={spokenTexts.length > 0 ? 'Newest first' : 'Nothing yet'}
      />
      {spokenTexts.map((text, index) => (
        <Text key={index}>{text}</Text>
      ))}
    </Card>
  );
}
