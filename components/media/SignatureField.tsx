import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { FocusTarget, type FocusTargetRef } from '@/components/ui/ScrollArea';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { borderWidths, radius, sizes, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { SignatureImage } from './SignatureImage';
import { SignatureModal } from './SignatureModal';

interface SignatureFieldProps {
  ref?: FocusTargetRef;
  statement: string;
  url: string | null;
  onChange: (url: string) => void;
  error?: string;
}

export function SignatureField({
  ref,
  statement,
  url,
  onChange,
  error,
}: SignatureFieldProps): ReactNode {
  const styles = useStyles();
  const [isSigning, setIsSigning] = useState(false);
  const label = url ? 'Sign again' : 'Get a signature';
  const color = error ? 'dangerText' : 'primaryText';

  function openPad(): void {
    Keyboard.dismiss();
    setIsSigning(true);
  }

  return (
    <FocusTarget ref={ref}>
      <Touchable
        aria-label={label}
        onPress={openPad}
        style={[styles.field, Boolean(url) && styles.signed, Boolean(error) && styles.invalid]}
      >
        {url ? (
          <SignatureImage url={url} />
        ) : (
          <Icon name="create-outline" size="lg" color={color} />
        )}
        <Text variant="item" color={color}>
          {label}
        </Text>
      </Touchable>
      <FieldError message={error} />
      {isSigning && (
        <SignatureModal
          statement={statement}
          onSigned={onChange}
          onClose={() => setIsSigning(false)}
        />
      )}
    </FocusTarget>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: sizes.thumbnail,
      paddingHorizontal: spacing.md,
      borderWidth: borderWidths.regular,
      borderRadius: radius.control,
      borderColor: colors.controlBorder,
    },
    signed: { justifyContent: 'space-between' },
    invalid: { borderColor: colors.danger, backgroundColor: colors.dangerFill },
  }),
);
