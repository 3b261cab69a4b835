import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ItemRow } from '@/components/ui/ItemRow';
import { Sheet } from '@/components/ui/Sheet';

export function ForgotPasswordButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function openLinkEntry(): void {
    setIsOpen(false);
    router.push('/invite');
  }

  return (
    <>
      <Button
        size="compact"
        variant="text"
        label="Forgot password?"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Reset your password" onClose={() => setIsOpen(false)}>
          <ItemRow
            icon="call-outline"
            title="Ask your office for a reset link"
            detail="An admin sends it from your page under Users. Work saved on this phone is kept."
          />
          <ItemRow
            icon="shield-outline"
            title="Are you the only admin?"
            detail="Ask whoever set up Tareline for your company. They can make a link for you."
          />
          <Button icon="link-outline" label="I have a reset link" onPress={openLinkEntry} />
        </Sheet>
      )}
    </>
  );
}
