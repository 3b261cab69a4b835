import { randomUUID } from 'node:crypto';
import { describe, expect, vi } from 'vitest';
import {
  advanceJob,
  buildProof,
  createJob,
  PNG_BASE64,
  uploadMedia,
  uploadPhoto,
} from './support/apiActions.ts';
import { test as baseTest } from './support/fixtures.ts';

const PNG_CONTENT = Buffer.from(PNG_BASE64, 'base64');

const test = baseTest.extend({
  docketPhotoUrl: async ({ allocator, driver, company, shift }, provide) => {
    const docket = await buildProof(driver, 'docket');
    await advanceJob(driver, await createJob(allocator, company), shift, 'load', {
      load: { proofs: [docket] },
    });
    await provide(docket.photoUrls[0]);
  },
});

describe('POST /media', () => {
  test('keeps the first content when an id is replayed', async ({ driver }) => {
    const id = randomUUID();
    await uploadMedia(driver, PNG_CONTENT, { id });
    const replay = await uploadMedia(driver, Buffer.concat([PNG_CONTENT, PNG_CONTENT]), { id });
    expect((await driver.get(replay.body.url)).body).toEqual(PNG_CONTENT);
  });

  test('stores a retried upload after a full disk gave a retryable error', async ({
    server,
    driver,
  }) => {
    const id = randomUUID();
    vi.spyOn(server.logger, 'error').mockReturnValueOnce();
    vi.spyOn(server.mediaDisk, 'put').mockRejectedValueOnce(
      new Error('ENOSPC: no space left on device'),
    );
    expect((await uploadMedia(driver, PNG_CONTENT, { id })).status).toBeGreaterThanOrEqual(500);

    const retry = await uploadMedia(driver, PNG_CONTENT, { id });
    expect((await driver.get(retry.body.url)).body).toEqual(PNG_CONTENT);
  });

  test('refuses content that is not an image', async ({ driver }) => {
    expect((await uploadMedia(driver, Buffer.from('<html></html>'))).status).toBe(415);
  });
});

describe('GET /media/{mediaId}', () => {
  test('gives an allocator the photo of a proof', async ({ allocator, docketPhotoUrl }) => {
    expect((await allocator.get(docketPhotoUrl)).body).toEqual(PNG_CONTENT);
  });

  test('returns 404 to a driver who does not have the job', async ({
    otherDriver,
    docketPhotoUrl,
  }) => {
    expect((await otherDriver.get(docketPhotoUrl)).status).toBe(404);
  });

  test("returns 404 for another user's unattached upload", async ({ allocator, driver }) => {
    expect((await allocator.get(await uploadPhoto(driver))).status).toBe(404);
  });
});
