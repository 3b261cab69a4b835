import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { PinFlow } from '@/components/pin/PinFlow';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { useSession } from '@/hooks/session/useSession';
import { useRecords } from '@/hooks/sync/useRecords';
import { useIsForeground } from '@/hooks/useIsForeground';
import { listOwnerDocuments } from '@/services/documents/documentSelectors';
import { DocumentList } from './DocumentList';

function LockableDocuments(): ReactNode {
  const { userId } = useSession();
  const documents = useRecords((records) => listOwnerDocuments(records, 'driver', userId));
  const [isUnlocked, setIsUnlocked] = useState(false);

  if (!isUnlocked) {
    return (
      <ScrollArea footerHeight={0}>
        <PinFlow purpose="unlock" onComplete={() => setIsUnlocked(true)} />
      </ScrollArea>
    );
  }
  return (
    <DocumentList
      documents={documents}
      emptyMessage="Ask your office to add your licence, medical and induction cards."
    />
  );
}

/** Unmounts on another tab and in the background, which locks it and closes any open document. */
export function MyDocuments(): ReactNode {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground && <LockableDocuments />;
}
