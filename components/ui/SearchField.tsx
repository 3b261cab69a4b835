import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { borderWidths, radius, sizes, spacing, textStyles } from '@/constants/theme';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import { MAX_NAME_LENGTH } from '@/server/src/domain/limits';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface SearchFieldProps {
  placeholder: string;
  autoFocus?: boolean;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({
  placeholder,
  autoFocus,
  value,
  onChange,
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row gap="sm" style={styles.field}>
      <Icon name="search-outline" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    field: {
      paddingLeft: spacing.md,
      borderWidth: borderWidths.regular,
      borderRadius: radius.control,
      borderColor: colors.controlBorder,
      backgroundColor: colors.card,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      fontSize: textStyles.bodyLarge.fontSize,
      color: colors.text,
    },
  }),
);
