import { describe, expect, vi } from 'vitest';
import { createJob, editJob, getJob, getWorkingSet } from './support/apiActions.ts';
import { signInClient } from './support/apiClient.ts';
import {
  addDocument,
  buildDocument,
  PDF_CONTENT,
  putDocument,
  removeDocument,
} from './support/documentActions.ts';
import { test as baseTest } from './support/fixtures.ts';
import { connectLive } from './support/liveClient.ts';
import { reportProblem } from './support/messageActions.ts';

const PERSONAL = { title: 'Medical', personal: true };

const test = baseTest.extend({
  personalDocument: async ({ admin, company }, provide) =>
    provide(await addDocument(admin, 'driver', company.driver, PERSONAL)),
});

describe('PUT /documents/{documentId}', () => {
  test("gives every driver a location's document", async ({ allocator, driver, company }) => {
    const { cursor } = (await driver.get('/sync')).body;
    const document = await addDocument(allocator, 'location', company.origin);
    const { records } = (await driver.get(`/sync?since=${cursor}`)).body;
    expect(records.documents).toMatchObject([{ ...document, mime: 'application/pdf' }]);
    expect((await driver.get(document.fileUrl)).body).toEqual(PDF_CONTENT);
  });

  test('stores a replayed document once', async ({ allocator, company }) => {
    const document = await addDocument(allocator, 'vehicle', company.vehicle);
    expect((await putDocument(allocator, document)).status).toBe(200);
    expect((await getWorkingSet(allocator)).documents).toHaveLength(1);
  });

  test('refuses a driver', async ({ driver, company }) => {
    const document = await buildDocument(driver, 'driver', company.driver);
    expect((await putDocument(driver, document)).status).toBe(403);
  });

  test.for([
    ['a record of another type', 'vehicle', ({ company }) => company.origin],
    ["another company's record", 'vehicle', ({ otherCompany }) => otherCompany.vehicle],
    ['an allocator as a driver', 'driver', ({ company }) => company.allocator],
  ])(
    'refuses %s as owner',
    async ([, ownerType, getOwner], { allocator, company, otherCompany }) => {
      const document = await buildDocument(
        allocator,
        ownerType,
        getOwner({ company, otherCompany }),
      );
      expect((await putDocument(allocator, document)).body.code).toBe('invalid_reference');
    },
  );
});

describe("a job's document", () => {
  test('syncs inside the job', async ({ allocator, driver, company }) => {
    const job = await createJob(allocator, company);
    const { cursor } = (await driver.get('/sync')).body;
    const document = await addDocument(allocator, 'job', job);
    const { records } = (await driver.get(`/sync?since=${cursor}`)).body;
    expect(records.jobs).toMatchObject([{ id: job.id, version: 1, documents: [document] }]);
  });

  test('follows a reassignment', async ({ allocator, driver, otherDriver, company }) => {
    const job = await createJob(allocator, company);
    const { fileUrl } = await addDocument(allocator, 'job', job);
    await editJob(allocator, job, { driverId: company.otherDriver.id });
    expect((await driver.get(fileUrl)).status).toBe(404);
    expect((await otherDriver.get(fileUrl)).status).toBe(200);
  });

  test('shares its file with other jobs until each is removed', async ({
    allocator,
    driver,
    otherDriver,
    company,
  }) => {
    const job = await createJob(allocator, company);
    const otherJob = await createJob(allocator, company, { driverId: company.otherDriver.id });
    const document = await addDocument(allocator, 'job', job);
    const { fileUrl } = document;
    await addDocument(allocator, 'job', otherJob, { fileUrl });
    expect((await driver.get(fileUrl)).status).toBe(200);

    await removeDocument(allocator, document);
    expect((await getJob(driver, job)).documents).toEqual([]);
    expect((await driver.get(fileUrl)).status).toBe(404);
    expect((await otherDriver.get(fileUrl)).status).toBe(200);
  });
});

describe('PUT /documents/{documentId}/removal', () => {
  test('takes the document off phones', async ({ allocator, driver, company }) => {
    const document = await addDocument(allocator, 'vehicle', company.vehicle);
    const { cursor } = (await driver.get('/sync')).body;
    await removeDocument(allocator, document);
    const { removed } = (await driver.get(`/sync?since=${cursor}`)).body;
    expect(removed).toEqual([{ entityType: 'documents', entityId: document.id }]);
    expect((await driver.get(document.fileUrl)).status).toBe(404);
  });

  test('accepts a second removal', async ({ allocator, admin, company }) => {
    const document = await addDocument(allocator, 'vehicle', company.vehicle);
    await removeDocument(allocator, document);
    expect((await removeDocument(admin, document)).status).toBe(200);
  });
});

describe('a personal document', () => {
  test('is readable by its driver and by admins', async ({ driver, admin, personalDocument }) => {
    for (const client of [driver, admin]) {
      expect((await getWorkingSet(client)).documents).toMatchObject([personalDocument]);
      expect((await client.get(personalDocument.fileUrl)).body).toEqual(PDF_CONTENT);
    }
  });

  test("is in nobody else's working set", async ({ otherDriver, allocator, personalDocument }) => {
    for (const client of [otherDriver, allocator]) {
      expect(JSON.stringify(await getWorkingSet(client))).not.toContain(personalDocument.id);
    }
  });

  test("is in nobody else's sync page or socket", async ({
    server,
    admin,
    otherDriver,
    allocator,
    company,
  }) => {
    for (const client of [otherDriver, allocator]) {
      const live = await connectLive(server.url, client);
      const { fileUrl } = await addDocument(admin, 'driver', company.driver, PERSONAL);
      const laterDocument = await addDocument(admin, 'vehicle', company.vehicle);
      await vi.waitUntil(() => JSON.stringify(live.messages).includes(laterDocument.id), 10_000);
      const page = (await client.get(`/sync?since=${live.cursor}`)).body;
      const receivedJson = JSON.stringify([live.messages, page]);
      expect(receivedJson).not.toContain(PERSONAL.title);
      expect(receivedJson).not.toContain(fileUrl);
    }
  });

  test('has a file that nobody else can download', async ({
    server,
    otherDriver,
    allocator,
    otherCompany,
    personalDocument,
  }) => {
    const otherAdmin = await signInClient(server.url, otherCompany.admin);
    for (const client of [otherDriver, allocator, otherAdmin]) {
      expect((await client.get(personalDocument.fileUrl)).status).toBe(404);
    }
  });

  test("cannot be attached to another driver's report", async ({
    otherDriver,
    personalDocument,
  }) => {
    const response = await reportProblem(otherDriver, { photoUrls: [personalDocument.fileUrl] });
    expect(response.body.code).toBe('media_missing');
  });

  test('shares its file with no other document', async ({ admin, company, personalDocument }) => {
    const { fileUrl } = personalDocument;
    const document = await buildDocument(admin, 'vehicle', company.vehicle, { fileUrl });
    expect((await putDocument(admin, document)).status).toBe(409);
  });

  test('cannot be added or removed by a non-admin', async ({
    allocator,
    company,
    personalDocument,
  }) => {
    const document = await buildDocument(allocator, 'driver', company.driver, PERSONAL);
    expect((await putDocument(allocator, document)).status).toBe(403);
    expect((await removeDocument(allocator, personalDocument)).status).toBe(404);
  });

  test('must belong to a driver', async ({ admin, company }) => {
    const document = await buildDocument(admin, 'vehicle', company.vehicle, PERSONAL);
    expect((await putDocument(admin, document)).status).toBe(400);
  });
});
