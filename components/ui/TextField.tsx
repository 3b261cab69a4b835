import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, type TextInput as NativeTextInput, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import type { IconName } from '@/constants/icons';
import { radius, sizes } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/server/src/domain/limits';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'selectionColor' | 'cursorColor' | 'style'
> {
  ref?: Ref<NativeTextInput>;
  label: string;
  icon?: IconName;
  /** A unit, shown after the value. */
  suffix?: string;
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  icon,
  suffix,
  hint,
  error,
  secureTextEntry,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <TextInput.Icon
      accessibilityLabel={isRevealed ? 'Hide password' : 'Show password'}
      icon={() => <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} />}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );

  return (
    <Column gap="xs">
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        maxLength={props.multiline ? MAX_NOTE_LENGTH : MAX_NAME_LENGTH}
        // An iOS number pad has no return key unless one is named.
        returnKeyType={props.multiline ? undefined : 'done'}
        secureTextEntry={secureTextEntry && !isRevealed}
        left={
          icon && (
            <TextInput.Icon
              aria-hidden
              disabled
              style={styles.icon}
              icon={() => <Icon name={icon} />}
            />
          )
        }
        right={secureTextEntry ? revealButton : suffix && <TextInput.Affix text={suffix} />}
        style={[styles.input, props.multiline && styles.multiline]}
        outlineStyle={[styles.outline, Boolean(error) && styles.invalid]}
        {...props}
      />
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    input: { backgroundColor: colors.card },
    multiline: { minHeight: 2 * sizes.touchTarget },
    invalid: { borderColor: colors.danger },
    outline: { borderRadius: radius.control },
    // The icon is decorative, so its button is disabled; this undoes the dimming.
    icon: { opacity: 1, pointerEvents: 'none' },
  }),
);
