import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { expoCamera } from './camera';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ delete: () => mockDeleteFile(uri) })),
}));

const mockDeleteFile = jest.fn();
const resize = jest.fn();

function buildPickerResult(width, height) {
  return { canceled: false, assets: [{ uri: 'file:///cache/original.heic', width, height }] };
}

beforeEach(() => {
  resize.mockClear();
  mockDeleteFile.mockClear();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/photo.${format}` });
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync: async () => ({ saveAsync }) });
});

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [1200, 900, []],
])('limits a photo of %d by %d to 1600 px', async (width, height, expectedCalls) => {
  ImagePicker.launchCameraAsync.mockResolvedValue(buildPickerResult(width, height));
  await expoCamera.takePhoto();
  expect(resize.mock.calls).toEqual(expectedCalls);
});

test('deletes the original once the JPEG is saved', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(buildPickerResult(4000, 3000));
  await expoCamera.takePhoto();
  expect(mockDeleteFile.mock.calls).toEqual([['file:///cache/original.heic']]);
});

test('returns the photo when its original cannot be deleted', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(buildPickerResult(4000, 3000));
  mockDeleteFile.mockImplementationOnce(() => {
    throw new Error('Permission denied');
  });
  expect((await expoCamera.takePhoto()).status).toBe('captured');
});

test('reports a permanently denied permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: false,
  });
  expect(await expoCamera.takePhoto()).toEqual({ status: 'denied' });
});

test('recovers a pending photo as a JPEG', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(buildPickerResult(1200, 900));
  expect(await expoCamera.recoverPhoto()).toEqual({
    status: 'captured',
    uri: 'file:///cache/photo.jpeg',
  });
});

test.each([null, { code: 'ERR_CAMERA', message: 'Failed' }])(
  'recovers nothing from pending result %j',
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);
    expect(await expoCamera.recoverPhoto()).toEqual({ status: 'cancelled' });
  },
);
