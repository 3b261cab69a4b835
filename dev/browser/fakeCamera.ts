import { drawDocket, drawStockpile } from '@/server/dev/demo/images';
import type { Camera } from '@/services/device/camera';

async function convertSvgToJpeg(svg: string): Promise<string> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = document.createElement('canvas');
  canvas.width = image.width;
  canvas.height = image.height;
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg');
}

/** Returns a drawn docket when a docket photo was asked for, and otherwise a drawn stockpile. */
export function createFakeCamera(): Camera {
  let photoCount = 0;
  return {
    async takePhoto() {
      photoCount += 1;
      const isDocket = document.activeElement?.ariaLabel?.includes('docket');
      return {
        status: 'captured',
        uri: await convertSvgToJpeg(isDocket ? drawDocket('SAMPLE') : drawStockpile(photoCount)),
      };
    },
    recoverPhoto: async () => ({ status: 'cancelled' }),
  };
}
