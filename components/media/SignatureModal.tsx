import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { StackHeader } from '@/components/ui/Headers';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { borderWidths, radius, signatureColors, spacing } from '@/constants/theme';
import { useSession } from '@/hooks/session/useSession';
import { useSaveAction } from '@/hooks/useSaveAction';
import { createStylesHook } from '@/hooks/useTheme';
import type { SignaturePadHandle } from '@/services/device/SignaturePad';

interface SignatureModalProps {
  /** What the signer is signing for. */
  statement: string;
  onSigned: (url: string) => void;
  onClose: () => void;
}

export function SignatureModal({ statement, onSigned, onClose }: SignatureModalProps): ReactNode {
  const styles = useStyles();
  const { media, services } = useSession();
  const padRef = useRef<SignaturePadHandle>(null);
  const [isBlank, setIsBlank] = useState(false);

  const saveSignature = useSaveAction(async (pngBase64: string | null) => {
    setIsBlank(!pngBase64);
    if (!pngBase64) return;
    onSigned(await media.queueBase64(pngBase64));
    onClose();
  });

  return (
    <FullScreenModal label="Signature" onClose={onClose}>
      <Screen
        scrollable={false}
        header={<StackHeader title="Signature" onClose={onClose} />}
        footer={
          <Row>
            <Button
              flex={1}
              variant="outline"
              label="Clear"
              onPress={() => padRef.current?.clear()}
            />
            <Button
              flex={2}
              icon="checkmark"
              label="Save signature"
              onPress={() => padRef.current?.read()}
            />
          </Row>
        }
      >
        <Column grow style={styles.content}>
          <Text variant="item" numberOfLines={4}>
            {statement}
          </Text>
          <View style={styles.pad}>
            <services.SignaturePad ref={padRef} onRead={saveSignature} />
          </View>
          {isBlank ? (
            <FieldError message="Sign in the box first" />
          ) : (
            <Text color="muted">Sign with your finger.</Text>
          )}
        </Column>
      </Screen>
    </FullScreenModal>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    content: { padding: spacing.lg },
    pad: {
      flex: 1,
      overflow: 'hidden',
      borderWidth: borderWidths.regular,
      borderRadius: radius.control,
      borderColor: colors.controlBorder,
      backgroundColor: signatureColors.paper,
    },
  }),
);
