import { randomUUID } from 'node:crypto';
import { getMediaId } from '../../../src/domain/media.ts';
import { PNG_BASE64 } from '../../support/apiActions.ts';
import {
  ACCEPTED,
  ALLOCATOR_ONLY,
  ALLOCATOR_RECORD,
  ANY_USER,
  DRIVER_CAPTURE,
  DRIVER_RECORD,
} from '../policies.ts';

export const communicationRows = {
  getSyncPage: { ...ANY_USER, buildRequest: () => ({}) },
  reportProblem: {
    ...DRIVER_CAPTURE,
    buildRequest: ({ startedJob, shift, unattachedPhotoUrl, now }) => ({
      params: { alertId: randomUUID() },
      json: {
        reason: 'breakdown',
        note: 'Flat tyre',
        photoUrls: [unattachedPhotoUrl],
        jobId: startedJob.id,
        vehicleId: shift.vehicleId,
        reportedAt: now,
      },
    }),
  },
  resolveAlert: {
    ...ALLOCATOR_RECORD,
    buildRequest: ({ alertId }) => ({
      params: { alertId },
      json: { mutationId: randomUUID(), note: 'Mechanic sent' },
    }),
  },
  sendMessage: {
    ...DRIVER_RECORD,
    suspended: ACCEPTED,
    buildRequest: ({ company, now }) => ({
      params: { messageId: randomUUID() },
      json: { threadDriverId: company.driver.id, body: 'On my way', sentAt: now },
    }),
  },
  markMessagesRead: {
    ...ANY_USER,
    suspended: ACCEPTED,
    ignoredReferences: ['json.messageIds.0'],
    buildRequest: ({ message }) => ({
      json: { mutationId: randomUUID(), messageIds: [message.id] },
    }),
  },
  getOlderMessages: {
    ...ANY_USER,
    buildRequest: ({ company }) => ({ query: { threadDriverId: company.driver.id } }),
  },
  uploadMedia: {
    ...ANY_USER,
    suspended: ACCEPTED,
    buildRequest: () => ({
      form: {
        id: randomUUID(),
        purpose: 'photo',
        file: new Blob([Buffer.from(PNG_BASE64, 'base64')]),
      },
    }),
  },
  downloadMedia: {
    ...DRIVER_RECORD,
    allocator: 404,
    buildRequest: ({ personalDocument }) => ({
      params: { mediaId: getMediaId(personalDocument.fileUrl) },
    }),
  },
  addDocument: {
    ...ALLOCATOR_ONLY,
    foreignAdmin: 422,
    buildRequest: ({ company, unattachedFileUrl }) => ({
      params: { documentId: randomUUID() },
      json: {
        ownerType: 'vehicle',
        ownerId: company.vehicle.id,
        title: 'Permit',
        fileUrl: unattachedFileUrl,
        personal: false,
      },
    }),
  },
  removeDocument: {
    ...ALLOCATOR_RECORD,
    buildRequest: ({ siteDocument }) => ({
      params: { documentId: siteDocument.id },
      json: { mutationId: randomUUID() },
    }),
  },
};
