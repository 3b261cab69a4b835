import { useEffect, useEffectEvent, useState } from 'react';
import type { PhotoResult } from '@/services/device/camera';
import { showSaveFailure, showToast } from '@/utils/toast';
import { useSession } from '../session/useSession';
import { useSaveAction } from '../useSaveAction';

const CAMERA_TARGET_KEY = 'cameraTarget';

interface PhotoCapture {
  takePhoto: () => void;
  isPermissionDenied: boolean;
}

function reportCameraFailure(): PhotoResult {
  showToast('danger', "The camera didn't work", 'Close other apps that use it, then try again.');
  return { status: 'cancelled' };
}

/**
 * Takes a photo and passes on its media URL. `targetKey` identifies the field across a restart:
 * Android can kill the app behind the camera, and the field then collects its photo on mount.
 */
export function usePhotoCapture(targetKey: string, onPhoto: (url: string) => void): PhotoCapture {
  const { drafts, media, services } = useSession();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function attachPhoto(result: PhotoResult): Promise<void> {
    void drafts.remove(CAMERA_TARGET_KEY);
    if (result.status === 'captured') onPhoto(await media.queueFile(result.uri));
  }

  const recoverPhoto = useEffectEvent(() => {
    services.camera
      .recoverPhoto()
      .catch(reportCameraFailure)
      .then(attachPhoto)
      .catch(showSaveFailure);
  });
  useEffect(() => {
    if (drafts.read(CAMERA_TARGET_KEY) === targetKey) recoverPhoto();
  }, [drafts, targetKey]);

  const takePhoto = useSaveAction(async () => {
    await drafts.save(CAMERA_TARGET_KEY, targetKey);
    const result = await services.camera.takePhoto().catch(reportCameraFailure);
    setIsPermissionDenied(result.status === 'denied');
    await attachPhoto(result);
  });

  return { takePhoto, isPermissionDenied };
}
