import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { DetailRow } from '@/components/ui/DetailRow';
import { findOverloads, formatKg, formatOverload } from '@/server/src/domain/mass';
import type { MassRecord } from '@/services/api/generated/api.schemas';
import { ReceiptSection } from './ReceiptSection';

/** The latest weighing. Earlier ones are in the timeline. */
export function MassSection({ records }: { records: MassRecord[] }): ReactNode {
  const record = records.at(-1);
  if (!record) return null;
  const { scheme, grossKg: limitKg } = record.limits;
  return (
    <ReceiptSection title="Mass">
      <DetailRow
        label={`Gross · ${scheme.toUpperCase()} ${formatKg(limitKg)}`}
        value={formatKg(record.grossKg)}
      />
      {record.overLimit && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={findOverloads(record, record.limits).map(formatOverload).join('\n')}
        />
      )}
    </ReceiptSection>
  );
}
