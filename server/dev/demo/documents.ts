import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { DocumentInput } from '../../src/modules/documents/schemas.ts';
import { addDocument } from '../../src/modules/documents/service.ts';
import { DemoActor } from './actor.ts';
import type { DemoCompany } from './company.ts';
import { findCurrentJobId } from './currentJob.ts';
import { buildPdf, drawTrafficPlan } from './documentFiles.ts';

type DemoDocument = Omit<DocumentInput, 'fileUrl' | 'personal'>;

const PDF_LINES = {
  'Purchase order 7731': [
    'Customer: Example Civil',
    'Product: road base, 32 t per load',
    'Quote this order number on every docket.',
  ],
  'Approved haul route': [
    'Quarry Rd, the motorway, then Wharf St.',
    'No trucks past the school from 8 to 9:30 am.',
    'Loads stay covered until you are inside the gate.',
  ],
  'Quarry site rules': [
    '1. Call the weighbridge on UHF 22 before you enter.',
    '2. Stay in the cab while you are being loaded.',
    '3. Give way to all quarry plant. The limit is 20 km/h.',
    '4. Wear a hard hat, hi-vis and boots outside the cab.',
    '5. Use the wheel wash on the way out.',
  ],
  'Registration and insurance': [
    'Vehicle: XQ41TR, truck and dog',
    'Keep a copy of this page in the cab.',
    'Sample only. This is not a real certificate.',
  ],
  'Driver licence': ['Holder: Driver One', 'Class: HC', 'Sample only. This is not a real licence.'],
  'Medical certificate': [
    'Driver One is fit to drive.',
    'Sample only. This is not a real medical.',
  ],
};

async function addDemoDocument(
  admin: DemoActor,
  document: DemoDocument,
  content: Buffer,
): Promise<void> {
  const fileUrl = await admin.uploadFile(content, 'document');
  const input = { ...document, fileUrl, personal: document.ownerType === 'driver' };
  await admin.mutate((mutation) => addDocument(mutation, randomUUID(), input));
}

/** Seeds a document of every kind for Driver One's run. */
export async function seedDocuments(company: DemoCompany): Promise<void> {
  const admin = new DemoActor(company, 'Admin One', company.now.minus({ hours: 5 }));
  const driverId = company.getUser('Driver One').id;
  const ownerIds = {
    job: await findCurrentJobId(company, driverId),
    project: company.getProject('Harbour Link').id,
    location: company.getLocation('North Quarry').id,
    vehicle: company.getVehicle('XQ41TR').id,
    driver: driverId,
  };

  function addPdf(ownerType: keyof typeof ownerIds, title: keyof typeof PDF_LINES): Promise<void> {
    const document = { ownerType, ownerId: ownerIds[ownerType], title };
    return addDemoDocument(admin, document, buildPdf(title, PDF_LINES[title]));
  }
  await addPdf('job', 'Purchase order 7731');
  await addPdf('project', 'Approved haul route');
  await addPdf('location', 'Quarry site rules');
  await addPdf('vehicle', 'Registration and insurance');
  await addPdf('driver', 'Driver licence');
  await addPdf('driver', 'Medical certificate');

  const siteId = company.getLocation('Harbour Link, Gate 2').id;
  await addDemoDocument(
    admin,
    { ownerType: 'location', ownerId: siteId, title: 'Site traffic plan' },
    await sharp(Buffer.from(drawTrafficPlan())).png().toBuffer(),
  );
}
