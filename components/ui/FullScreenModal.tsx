import type { ReactNode } from 'react';
import { ModalWindow } from './ModalWindow';

interface FullScreenModalProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while it is mounted. */
export function FullScreenModal({ label, onClose, children }: FullScreenModalProps): ReactNode {
  return (
    <ModalWindow animationType="slide" aria-label={label} onRequestClose={onClose}>
      {children}
    </ModalWindow>
  );
}
