import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, sizes, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { goBack } from '@/utils/navigation';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

interface TabHeaderProps extends HeaderProps {
  /** Makes the titles a button that opens what the subtitle describes. */
  link?: { label: string; onPress: () => void };
}

export function TabHeader({ title, subtitle, trailing, link }: TabHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.tabHeader}>
      <Column grow gap="none" justify="center" style={styles.titles}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Row gap="xxs">
            <Text variant="caption" color="muted" style={styles.subtitle}>
              {subtitle}
            </Text>
            {link && <Icon name="chevron-forward" size="sm" color="muted" />}
          </Row>
        )}
        {link && (
          <Touchable
            aria-label={link.label}
            onPress={link.onPress}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Column>
      {trailing}
    </Row>
  );
}

/** With `onClose`, a close button replaces the back arrow. `trailing` is one IconButton. */
export function StackHeader({
  title,
  subtitle,
  trailing,
  onClose,
}: HeaderProps & { onClose?: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.stackHeader}>
      {onClose ? (
        <IconButton icon="close" label="Close" onPress={onClose} />
      ) : (
        <IconButton icon="arrow-back" label="Back" onPress={goBack} />
      )}
      <Column grow gap="none">
        <Text role="heading" variant="section" align="center" numberOfLines={1}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="muted" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    tabHeader: {
      minHeight: sizes.mainAction,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      paddingBottom: spacing.xs,
    },
    stackHeader: {
      padding: spacing.xs,
      borderBottomWidth: borderWidths.regular,
      borderColor: colors.border,
    },
    titles: { minHeight: sizes.touchTarget },
    subtitle: { flexShrink: 1 },
    trailing: { minWidth: sizes.touchTarget },
  }),
);
