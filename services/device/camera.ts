import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export type PhotoResult = { status: 'captured'; uri: string } | { status: 'cancelled' | 'denied' };

/** Photos are JPEG files in a temporary directory. */
export interface Camera {
  takePhoto: () => Promise<PhotoResult>;
  /** Returns, once, the photo taken while Android had killed the app behind the camera. */
  recoverPhoto: () => Promise<PhotoResult>;
}

const MAX_PHOTO_EDGE_PX = 1600;
const JPEG_QUALITY = 0.7;

/** A day's originals take hundreds of megabytes. */
function deleteOriginal(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // The photo must not be lost over this, and sign-out deletes what remains.
  }
}

async function convertToJpeg(result: ImagePicker.ImagePickerResult): Promise<PhotoResult> {
  const asset = result.assets?.[0];
  if (!asset) return { status: 'cancelled' };
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_PHOTO_EDGE_PX) {
    context.resize(
      asset.width > asset.height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX },
    );
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  deleteOriginal(asset.uri);
  return { status: 'captured', uri };
}

export const expoCamera: Camera = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    return convertToJpeg(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  },

  async recoverPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? convertToJpeg(result) : { status: 'cancelled' };
  },
};
