import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ItemRow } from '@/components/ui/ItemRow';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { DEFAULT_FENCE_RADIUS_M } from '@/server/src/domain/fenceRadius';
import { IMPORT_COLUMNS, type ImportType } from '@/server/src/domain/importColumns';
import { MAX_IMPORT_ROWS } from '@/server/src/domain/limits';
import { formatNumber } from '@/utils/textFormat';

/** By column key. The first axle column stands for the rest. */
const COLUMN_HINTS: Record<string, string> = {
  rego: 'XQ41TR',
  configuration: 'Truck and dog',
  gmlKg: 'In kilograms, like 42500, or 42.5 t',
  cmlKg: 'The same as the GML if blank',
  cmlEnrolled: 'Yes or No',
  tareKg: 'In kilograms',
  'axleGroups.0.name': 'Steer. Add Axle 1 GML and Axle 1 CML, then Axle 2 name, and so on.',
  name: 'North Quarry',
  address: '120 Quarry Rd',
  lat: '-33.697',
  lng: '151.085',
  coordinates: 'Or both in one cell, or a Google Maps link',
  radiusM: `In metres, ${DEFAULT_FENCE_RADIUS_M} if blank`,
};

export function ImportGuide({ importType }: { importType: ImportType }): ReactNode {
  const columns = IMPORT_COLUMNS[importType].filter(({ key }) => key in COLUMN_HINTS);
  return (
    <>
      <Text variant="bodyLarge" color="muted">
        {`Save your spreadsheet as CSV UTF-8, with up to ${formatNumber(MAX_IMPORT_ROWS)} rows. You see every row before it is added. The ${importType} you have don't change.`}
      </Text>
      <Card>
        <ItemRow
          icon="grid-outline"
          title="Column headings"
          detail="In any order. Others are left out."
        />
        {columns.map(({ key, heading, isRequired }) => (
          <Column key={key} accessible tabIndex={0} gap="sm">
            <Divider />
            <Row>
              <Column grow gap="none">
                <Text variant="label">{heading}</Text>
                <Text variant="caption" color="muted">
                  {COLUMN_HINTS[key]}
                </Text>
              </Column>
              {isRequired && <Badge tone="primary" label="Required" />}
            </Row>
          </Column>
        ))}
      </Card>
    </>
  );
}
