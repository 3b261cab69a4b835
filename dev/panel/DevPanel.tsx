import { LinkCard } from '@/components/ui/LinkCard';
import { Sheet } from '@/components/ui/Sheet';
import { useState, type ReactNode } from 'react';

export function DevPanel({
  children,
}: {
  children: (closePanel: () => void) => ReactNode;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);
  return (
    <>
      <LinkCard
        icon="flask-outline"
        tone="info"
        title="Dev panel"
        detail="Simulate the road"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Dev panel" onClose={closePanel}>
          {children(closePanel)}
        </Sheet>
      )}
    </>
  );
}
