import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { ItemRow } from '@/components/ui/ItemRow';
import { Column } from '@/components/ui/Layout';
import { NumberField } from '@/components/ui/NumberField';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { MASS_SCHEME_LABELS } from '@/constants/massLabels';
import { useMassField } from '@/hooks/mass/useMassField';
import type { MassFormProps } from '@/hooks/mass/useMassForm';
import { formatKg } from '@/server/src/domain/mass';

function MarginBadge({ grossKg, limitKg }: { grossKg: number; limitKg: number }): ReactNode {
  const margin = formatKg(Math.abs(limitKg - grossKg));
  if (grossKg === 0) return <Badge tone="danger" label="Required" />;
  if (grossKg > limitKg) return <Badge tone="danger" label={`${margin} over`} />;
  return <Badge tone="success" label={grossKg === limitKg ? 'At the limit' : `${margin} under`} />;
}

export function GrossCard(props: MassFormProps & { suggestedKg: number | null }): ReactNode {
  const { grossKg } = props.typedWeights;
  const { grossKg: limitKg, scheme } = props.limits;
  const { inputProps, error } = useMassField(props, { name: 'grossKg', limitKg, nextAxleIndex: 0 });
  return (
    <Card>
      <ItemRow
        icon="speedometer-outline"
        title="Gross"
        trailing={<MarginBadge grossKg={grossKg} limitKg={limitKg} />}
      />
      <NumberField
        {...inputProps}
        autoFocus={grossKg === 0}
        label="Gross mass"
        unit="kg"
        error={error}
      />
      {grossKg === props.suggestedKg && (
        <Text variant="caption" color="muted">
          Tare plus your load. Check it against the weighbridge.
        </Text>
      )}
      <Column gap="xs">
        <DetailRow label={`${MASS_SCHEME_LABELS[scheme]} limit`} value={formatKg(limitKg)} />
        <ProgressBar
          label="Share of the gross limit"
          ratio={grossKg / limitKg}
          color={grossKg > limitKg ? 'danger' : 'success'}
        />
      </Column>
    </Card>
  );
}
