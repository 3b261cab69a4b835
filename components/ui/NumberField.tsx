import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { borderWidths, radius, sizes, spacing, textStyles } from '@/constants/theme';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_CHARACTERS = 14;

interface NumberFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  unit?: string;
  onPressUnit?: () => void;
  error?: string;
}

/** The large field for the one number that a card asks for. */
export function NumberField({
  label,
  unit,
  onPressUnit,
  error,
  ...props
}: NumberFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const unitText = (
    <Text variant="section" color="primaryText">
      {unit}
    </Text>
  );

  return (
    <Column gap="xs">
      <Row style={[styles.field, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          keyboardType="decimal-pad"
          returnKeyType="done"
          selectTextOnFocus
          maxLength={MAX_CHARACTERS}
          placeholderTextColor={colors.controlBorder}
          style={styles.input}
          {...props}
        />
        {onPressUnit ? (
          <Touchable aria-label={`Unit: ${unit}`} onPress={onPressUnit} style={styles.unit}>
            {unitText}
            <Icon name="chevron-down" size="sm" color="primaryText" />
          </Touchable>
        ) : (
          Boolean(unit) && <View style={styles.unit}>{unitText}</View>
        )}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    field: {
      minHeight: sizes.numberField,
      paddingRight: spacing.sm,
      borderWidth: borderWidths.strong,
      borderRadius: radius.control,
      borderColor: colors.primaryText,
    },
    invalid: { borderColor: colors.danger },
    input: {
      ...textStyles.number,
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      paddingHorizontal: spacing.lg,
      color: colors.text,
    },
    unit: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      borderRadius: radius.control,
      backgroundColor: colors.primaryFill,
    },
  }),
);
