import { Directory } from 'expo-file-system';
import { API_MARKER_HEADER } from '@/server/src/domain/sync';
import { createHttpClient } from '@/services/api/httpClient';
import { createMediaStore } from '@/services/storage/mediaStore';
import { createExpoFileStore } from './fileStore';
import { deviceNetwork } from './network';

const mockFileUris = new Set();

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
      this.exists = mockFileUris.has(this.uri);
      this.parentDirectory = { create: () => undefined };
    }

    async move(destination) {
      mockFileUris.add(destination.uri);
    }
  }
  return { File: Entry, Directory: Entry };
});

// axios reads these globals when it is imported.
jest.mock('axios', () => {
  globalThis.XMLHttpRequest = jest.fn();
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  return jest.requireActual('axios');
});

function mockXhr(status, body) {
  const request = {
    status,
    responseText: JSON.stringify(body),
    onloadend: null,
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    getAllResponseHeaders: () => `${API_MARKER_HEADER}: 1`,
    send: jest.fn(() => request.onloadend()),
  };
  XMLHttpRequest.mockImplementation(() => request);
  return request;
}

function openMediaStore(containerUri) {
  const services = {
    apiUrl: 'http://127.0.0.1',
    network: deviceNetwork,
    documentFiles: createExpoFileStore(new Directory(containerUri, 'Documents')),
  };
  return createMediaStore(services, 'user', createHttpClient(services));
}

async function queuePhoto(containerUri) {
  return {
    url: await openMediaStore(containerUri).queueFile('file:///camera.jpg'),
    mime: 'image/jpeg',
  };
}

beforeEach(() => {
  mockFileUris.clear();
});

test('uploads through XHR as a React Native file part with a full MIME type', async () => {
  const request = mockXhr(200, {});
  await openMediaStore('file:///A').upload(await queuePhoto('file:///A'));
  const [form] = request.send.mock.lastCall;
  expect(form.getParts().at(-1)).toMatchObject({
    fieldName: 'file',
    uri: [...mockFileUris][0],
    type: 'image/jpeg',
  });
});

test('rejects an upload that the server refuses', async () => {
  mockXhr(413, { code: 'payload_too_large', message: 'Too large' });
  await expect(
    openMediaStore('file:///A').upload(await queuePhoto('file:///A')),
  ).rejects.toMatchObject({ status: 413 });
});

test('uploads a queued photo after the app container is renamed', async () => {
  const request = mockXhr(200, {});
  const photo = await queuePhoto('file:///A');
  const movedUri = [...mockFileUris][0].replace('file:///A', 'file:///B');
  mockFileUris.clear();
  mockFileUris.add(movedUri);

  await openMediaStore('file:///B').upload(photo);

  expect(request.send.mock.lastCall[0].getParts().at(-1).uri).toBe(movedUri);
});
