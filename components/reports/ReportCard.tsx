import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

export interface ReportItem {
  id: string;
  href: Href;
  title: string;
  /** A figure, or a status. */
  value: string | BadgeProps;
  /** One line each. Empty lines are skipped. */
  details: string[];
  badge?: BadgeProps | null;
  /** Draws a bar of this length, from 0 to 1. */
  ratio?: number;
}

function ReportCard({ href, title, value, details, badge, ratio }: ReportItem): ReactNode {
  return (
    <Card padding="md" onPress={() => router.push(href)}>
      <Row gap="sm">
        <Column grow gap="xs">
          <Row align="flex-start">
            <Text grow variant="item">
              {title}
            </Text>
            {typeof value === 'string' ? (
              <Text variant="item" align="right" style={styles.value}>
                {value}
              </Text>
            ) : (
              <Badge {...value} />
            )}
          </Row>
          {ratio !== undefined && (
            <View aria-hidden>
              <ProgressBar label={title} ratio={ratio} color="warning" />
            </View>
          )}
          <Text color="muted">{details.filter(Boolean).join('\n')}</Text>
          {badge && (
            <Row>
              <Badge {...badge} />
            </Row>
          )}
        </Column>
        <Icon name="chevron-forward" color="muted" />
      </Row>
    </Card>
  );
}

export function renderReportItem(item: ReportItem): ReactNode {
  return <ReportCard {...item} />;
}

const styles = StyleSheet.create({ value: { maxWidth: '50%' } });
