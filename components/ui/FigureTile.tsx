import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { borderWidths, radius, spacing } from '@/constants/theme';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface FigureTileProps {
  icon: IconName;
  label: string;
  value: string;
  tone?: 'primary' | 'success' | 'warning' | 'danger' | 'info';
}

/** A headline number. Place two or three in a Row. */
export function FigureTile({ icon, label, value, tone = 'primary' }: FigureTileProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      <Row wrap gap="xs" justify="space-between">
        <View style={[styles.icon, { backgroundColor: colors[`${tone}Fill`] }]}>
          <Icon name={icon} color={`${tone}Text`} />
        </View>
        <Text variant="title">{value}</Text>
      </Row>
      {/* At a third of a 360-point screen, a larger label would break inside a word. */}
      <Text variant="badge" color="muted" maxFontSizeMultiplier={1}>
        {label}
      </Text>
      <View style={[styles.underline, { backgroundColor: colors[tone] }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      alignSelf: 'stretch',
      justifyContent: 'space-between',
      gap: spacing.sm,
      paddingTop: spacing.md,
      paddingHorizontal: spacing.md,
      borderWidth: borderWidths.regular,
      borderRadius: radius.control,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    icon: { padding: spacing.xs, borderRadius: radius.control },
    underline: {
      height: spacing.xs,
      borderTopLeftRadius: radius.control,
      borderTopRightRadius: radius.control,
    },
  }),
);
