import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { DetailRow } from '@/components/ui/DetailRow';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { LoadLineSummary } from '@/server/src/domain/captures';
import { formatMeasurement, formatVariance } from '@/server/src/domain/quantities';

export function QuantitySection({
  line: { product, planned, pickup, drop, variance },
}: {
  line: LoadLineSummary;
}): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="overline" color="muted">
        {product}
      </Text>
      {planned && <DetailRow label="Planned" value={formatMeasurement(planned)} />}
      {pickup && <DetailRow label="Loaded" value={formatMeasurement(pickup)} />}
      {drop && <DetailRow label="Delivered" value={formatMeasurement(drop)} />}
      {variance?.needsReason && (
        <Banner
          tone="warning"
          icon="warning-outline"
          title={[formatVariance(variance), drop?.varianceReason].filter(Boolean).join(': ')}
        />
      )}
    </Column>
  );
}
