import { randomUUID } from 'node:crypto';
import { PNG_BASE64 } from '@/server/test/support/apiActions';

export function createFakeCamera(disk) {
  function createPhoto() {
    const uri = `file:///cache/ImageManipulator/${randomUUID()}`;
    disk.set(uri, Buffer.from(PNG_BASE64, 'base64'));
    return { status: 'captured', uri };
  }
  return {
    createPhoto,
    takePhoto: jest.fn(async () => createPhoto()),
    recoverPhoto: jest.fn(async () => ({ status: 'cancelled' })),
  };
}
