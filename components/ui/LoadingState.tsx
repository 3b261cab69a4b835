import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { describeError, UnreachableError } from '@/services/api/errors';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Column, Row } from './Layout';

const SKELETON_CARD_COUNT = 5;

interface LoadingStateProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Stands in for data that has not arrived: a skeleton, or the cause of the failure with Retry. */
export function LoadingState({ error, onRetry }: LoadingStateProps): ReactNode {
  const styles = useStyles();
  if (error) {
    const isUnreachable = error instanceof UnreachableError;
    return (
      <EmptyState
        tone="warning"
        icon={isUnreachable ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title={isUnreachable ? describeError(error) : "Couldn't load this"}
        message={isUnreachable ? 'Check your signal, then try again.' : describeError(error)}
        action={{ label: 'Retry', icon: 'refresh', onPress: () => void onRetry() }}
      />
    );
  }
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={styles.tile} />
            <Column grow gap="sm">
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    tile: {
      width: sizes.tile,
      height: sizes.tile,
      borderRadius: radius.control,
      backgroundColor: colors.neutralFill,
    },
    line: { height: spacing.md, borderRadius: radius.control, backgroundColor: colors.neutralFill },
    shortLine: { width: '55%' },
  }),
);
