import type { ReactNode } from 'react';
import { PhotoGrid } from '@/components/media/PhotoGrid';
import { SignatureImage } from '@/components/media/SignatureImage';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { PROOF_LABELS, SIGNER_LABELS } from '@/constants/jobLabels';
import type { Proof } from '@/server/src/domain/proofs';
import { joinDetails } from '@/utils/textFormat';

export function ProofSection({ proof }: { proof: Proof }): ReactNode {
  const label = PROOF_LABELS[proof.kind];
  return (
    <Column gap="sm">
      <Text variant="overline" color="muted">
        {joinDetails(label, proof.docketNo)}
      </Text>
      <PhotoGrid label={`${label} photo`} urls={proof.photoUrls} />
      {proof.kind !== 'docket' && (
        <Row>
          <Column grow gap="none">
            <Text color="muted">{SIGNER_LABELS[proof.kind]}</Text>
            <Text variant="item">{proof.signerName ?? 'No signer available'}</Text>
          </Column>
          {proof.signatureUrl !== null && <SignatureImage url={proof.signatureUrl} />}
        </Row>
      )}
    </Column>
  );
}
