import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatKg, getMassLimits } from '@/server/src/domain/mass';
import { isVehicleOutOfService } from '@/server/src/domain/vehicles';
import type { Vehicle } from '@/services/api/generated/api.schemas';

function MassFigure({ label, massKg }: { label: string; massKg: number }): ReactNode {
  return (
    <Column grow gap="xxs">
      <Text variant="overline" color="muted">
        {label}
      </Text>
      <Text variant="subtitle">{formatKg(massKg)}</Text>
    </Column>
  );
}

export function VehicleSummaryCard({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { rego, configuration, tareKg } = vehicle;
  return (
    <Card variant="hero">
      <Row align="flex-start">
        <Column grow gap="none">
          <Text variant="headline">{rego}</Text>
          <Text variant="bodyLarge" color="muted">
            {configuration}
          </Text>
        </Column>
        {isVehicleOutOfService(vehicle) ? (
          <Badge tone="danger" label="Out of service" />
        ) : (
          <Badge tone="accent" label="In service" />
        )}
      </Row>
      {tareKg !== null && (
        <>
          <Divider />
          <Row>
            <MassFigure label="Tare" massKg={tareKg} />
            <MassFigure label="Max payload" massKg={getMassLimits(vehicle).grossKg - tareKg} />
          </Row>
        </>
      )}
    </Card>
  );
}
