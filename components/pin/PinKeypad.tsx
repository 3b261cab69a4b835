import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { borderWidths, radius, sizes, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useRuntime';
import { useSaveAction } from '@/hooks/useSaveAction';
import { createStylesHook } from '@/hooks/useTheme';
import { isValidPin, MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '@/services/pin/pinStorage';
import { formatCount } from '@/utils/textFormat';

const DIGIT_ROWS = ['123', '456', '789'];
const LENGTH_MESSAGE = `Enter ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`;

interface PinKeypadProps {
  title: string;
  hint: string;
  submitLabel: string;
  /** Resolves with the message to show when the PIN is refused. */
  onSubmit: (pin: string) => Promise<string | undefined>;
}

export function PinKeypad({ title, hint, submitLabel, onSubmit }: PinKeypadProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const [pin, setPin] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const submitPin = useSaveAction(async () => {
    setPin('');
    const message = isValidPin(pin) ? await onSubmit(pin) : LENGTH_MESSAGE;
    setErrorMessage(message);
    if (message) haptics.signalError();
  });

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        onPress={() => setPin((digits) => (digits + digit).slice(0, MAX_PIN_LENGTH))}
        style={[styles.key, styles.digitKey]}
      >
        <Text variant="number">{digit}</Text>
      </Touchable>
    );
  }

  return (
    <Column style={styles.fill}>
      <Column align="center" justify="center" gap="sm" style={styles.fill}>
        <Row gap="sm">
          <Icon name="lock-closed" color="primaryText" />
          <Text role="heading" variant="subtitle">
            {title}
          </Text>
        </Row>
        <Row accessible role="img" aria-label={`${formatCount(pin.length, 'digit')} entered`}>
          {Array.from({ length: Math.max(pin.length, MIN_PIN_LENGTH) }, (_, index) => (
            <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
          ))}
        </Row>
        <FieldError message={errorMessage} />
        {!errorMessage && (
          <Text color="muted" align="center">
            {hint}
          </Text>
        )}
      </Column>
      <Column gap="sm">
        {DIGIT_ROWS.map((digits) => (
          <Row key={digits} gap="sm">
            {digits.split('').map(renderDigitKey)}
          </Row>
        ))}
        <Row gap="sm">
          <Touchable
            aria-label="Delete last digit"
            onPress={() => setPin((digits) => digits.slice(0, -1))}
            style={styles.key}
          >
            <Icon name="backspace-outline" size="lg" />
          </Touchable>
          {renderDigitKey('0')}
          <Touchable onPress={() => submitPin()} style={[styles.key, styles.submitKey]}>
            <Text variant="section" color="onPrimary">
              {submitLabel}
            </Text>
          </Touchable>
        </Row>
      </Column>
    </Column>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    fill: { flexGrow: 1 },
    dot: {
      width: spacing.lg,
      height: spacing.lg,
      marginVertical: spacing.xs,
      borderWidth: borderWidths.strong,
      borderRadius: radius.pill,
      borderColor: colors.controlBorder,
    },
    filledDot: { borderColor: colors.primaryText, backgroundColor: colors.primaryText },
    key: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: sizes.mainAction,
      borderRadius: radius.control,
    },
    digitKey: { backgroundColor: colors.neutralFill },
    submitKey: { backgroundColor: colors.primary },
  }),
);
