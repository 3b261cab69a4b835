import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';

interface ExpandableCardProps {
  title: string;
  detail: string | undefined;
  hasError: boolean;
  isExpanded: boolean;
  onToggle: () => void;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  children: ReactNode;
}

/** One entry of a list in a form: a summary that opens to show its fields. */
export function ExpandableCard({
  title,
  detail,
  hasError,
  isExpanded,
  onToggle,
  actions,
  children,
}: ExpandableCardProps): ReactNode {
  const isFlagged = hasError && !isExpanded;
  return (
    <Card padding="md" variant={isFlagged ? 'flagged' : 'plain'}>
      <Row gap="none">
        <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.summary}>
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} color="muted" />
          <Column grow gap="xxs">
            <Text variant="label">{title}</Text>
            <Text variant="caption" color={isFlagged ? 'dangerText' : 'muted'}>
              {isFlagged ? 'Open this to fix it' : (detail ?? 'Not finished')}
            </Text>
          </Column>
        </Touchable>
        {actions}
      </Row>
      {isExpanded && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
