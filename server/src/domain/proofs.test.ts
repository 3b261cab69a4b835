import { expect, test } from 'vitest';
import { findInvalidProofFields, isValidDocketNo } from './proofs.ts';

const EMPTY_PROOF = {
  photoUrls: [],
  signatureUrl: null,
  signerName: null,
  noSignerAvailable: false,
  docketNo: null,
};

test.each([
  ['ab-12 / 3', true],
  ['1'.repeat(20), true],
  ['1'.repeat(21), false],
  ['--', false],
  ['AB#12', false],
])('docket number "%s" gives isValidDocketNo %s', (docketNo, expected) => {
  expect(isValidDocketNo(docketNo)).toBe(expected);
});

test('requires a photo, a name and a signature for a POD', () => {
  expect(findInvalidProofFields({ ...EMPTY_PROOF, kind: 'pod' })).toEqual([
    'photoUrls',
    'signerName',
    'signatureUrl',
  ]);
});

test('requires only a photo when no signer is available', () => {
  expect(findInvalidProofFields({ ...EMPTY_PROOF, kind: 'pod', noSignerAvailable: true })).toEqual([
    'photoUrls',
  ]);
});
