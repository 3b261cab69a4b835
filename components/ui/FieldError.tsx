import type { ReactNode } from 'react';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="label" color="dangerText">
      {message}
    </Text>
  );
}
