import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Gauge } from '@/components/ui/Gauge';
import { Text } from '@/components/ui/Text';
import type { Fatigue } from '@/hooks/fatigue/useFatigue';
import { useTimeZone } from '@/hooks/session/useAccount';
import { buildGaugeContent } from './gaugeContent';

export function FatigueGaugeCard({ fatigue }: { fatigue: Fatigue }): ReactNode {
  const { summary, ...gaugeProps } = buildGaugeContent(fatigue, useTimeZone());
  return (
    <Card padding="xl" gap="lg">
      <Gauge {...gaugeProps} />
      <Text variant="item" align="center">
        {summary}
      </Text>
    </Card>
  );
}
