import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { buildDemoEmail, DEMO_LOGINS, DEMO_PASSWORD } from '@/server/dev/logins';
import type { SignInExtensionProps } from '@/services/device/appServices';
import type { ReactNode } from 'react';

export function TestLogins({ onSignIn }: SignInExtensionProps): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="overline" color="muted">
        Test logins
      </Text>
      <Row gap="sm">
        {DEMO_LOGINS.map(({ name }) => (
          <Button
            key={name}
            flex={name.length}
            size="compact"
            variant="outline"
            label={name}
            onPress={() => onSignIn({ email: buildDemoEmail(name), password: DEMO_PASSWORD })}
          />
        ))}
      </Row>
    </Column>
  );
}
