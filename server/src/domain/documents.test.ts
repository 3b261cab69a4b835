import { expect, test } from 'vitest';
import { suggestDocumentTitle, validateDocumentFile } from './documents.ts';
import { MAX_DOCUMENT_BYTES } from './limits.ts';

test.each([
  ['application/pdf', MAX_DOCUMENT_BYTES, null],
  ['image/png', MAX_DOCUMENT_BYTES + 1, 'too_large'],
  ['image/jpeg', 0, 'empty'],
  ['image/heic', 1000, 'unsupported_type'],
])('validates %s of %d bytes as %s', (mime, sizeBytes, expectedError) => {
  expect(validateDocumentFile({ mime, sizeBytes })).toBe(expectedError);
});

test.each([
  ['Site_traffic_plan.PDF', 'Site traffic plan'],
  ['Permit v1.2.jpeg', 'Permit v1.2'],
  ['.pdf', 'Document'],
])('suggests a title for %s', (fileName, expectedTitle) => {
  expect(suggestDocumentTitle(fileName)).toBe(expectedTitle);
});
