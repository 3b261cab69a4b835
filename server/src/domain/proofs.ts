export const PROOF_KINDS = ['pop', 'pod', 'docket'] as const;
export type ProofKind = (typeof PROOF_KINDS)[number];

export interface Proof {
  id: string;
  kind: ProofKind;
  photoUrls: string[];
  signatureUrl: string | null;
  signerName: string | null;
  noSignerAvailable: boolean;
  docketNo: string | null;
  capturedAt: string;
  lat: number | null;
  lng: number | null;
}

/** The fields of a proof that the driver supplies. */
export type ProofContent = Omit<Proof, 'id' | 'capturedAt' | 'lat' | 'lng'>;
export type ProofField = 'photoUrls' | 'docketNo' | 'signerName' | 'signatureUrl';

export function normaliseDocketNo(docketNo: string): string {
  return docketNo.toUpperCase().replace(/[\s\-–—/]/g, '');
}

export function isValidDocketNo(docketNo: string): boolean {
  return /^[A-Z0-9]{1,20}$/.test(normaliseDocketNo(docketNo));
}

export function findInvalidProofFields(proof: ProofContent): ProofField[] {
  const fields: ProofField[] = [];
  const needsSigner = proof.kind !== 'docket' && !proof.noSignerAvailable;
  if (proof.kind === 'docket' && !isValidDocketNo(proof.docketNo ?? '')) fields.push('docketNo');
  if (proof.photoUrls.length === 0) fields.push('photoUrls');
  if (needsSigner && !proof.signerName?.trim()) fields.push('signerName');
  if (needsSigner && !proof.signatureUrl) fields.push('signatureUrl');
  return fields;
}
