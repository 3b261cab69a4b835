import type { ReactNode } from 'react';
import { PhotoGrid } from '@/components/media/PhotoGrid';
import { SignatureImage } from '@/components/media/SignatureImage';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { JobStep } from '@/services/api/generated/api.schemas';
import { listSigners, mapPhotoLabels } from '@/services/reports/receipt';
import { ReceiptSection } from './ReceiptSection';

/** Every photo of the job in one grid, then its signatures. */
export function ProofSections({ steps }: { steps: JobStep[] }): ReactNode {
  const labelsByUrl = mapPhotoLabels(steps);
  const signers = listSigners(steps);
  return (
    <>
      {labelsByUrl.size > 0 && (
        <ReceiptSection title="Photos">
          <PhotoGrid
            urls={[...labelsByUrl.keys()]}
            label={(url) => labelsByUrl.get(url) ?? 'Photo'}
          />
        </ReceiptSection>
      )}
      {signers.length > 0 && (
        <ReceiptSection>
          {signers.map(({ proofId, label, name, signatureUrl }) => (
            <Row key={proofId}>
              <Column grow gap="xxs">
                <Text variant="overline" color="muted">
                  {label}
                </Text>
                <Text variant="item">{name}</Text>
              </Column>
              {signatureUrl !== null && <SignatureImage url={signatureUrl} />}
            </Row>
          ))}
        </ReceiptSection>
      )}
    </>
  );
}
