import { Asset } from 'expo-asset';
import { useImperativeHandle, useState, type ChangeEvent, type ReactElement } from 'react';

import type { PhotoCameraViewProps } from '../../../src/platform/platformAdapters';
import samplePhotoAsset from './sample-photo.svg';
import { useCameraStart } from './useCameraStart';

export const SAMPLE_PHOTO_URI: string = Asset.fromModule(samplePhotoAsset).uri;

/** Photographs a sample scene, or a picture chosen from disk. */
export function PhotoCameraView({
  ref,
  isTorchOn,
  onReady,
  onError,
}: PhotoCameraViewProps): ReactElement {
  const [photoUri, setPhotoUri] = useState(SAMPLE_PHOTO_URI);
  useCameraStart(onError, onReady);
  useImperativeHandle(ref, () => ({ takePhoto: async () => photoUri }));

  function choosePhoto({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) setPhotoUri(URL.createObjectURL(file));
  }

  return (
    <div className="preview-fill preview-camera" data-torch={isTorchOn}>
      <img className="preview-fill" alt="" src={photoUri} />
      <label className="preview-photo-chooser">
        Use a picture from disk
        <input type="file" accept="image/*" hidden onChange={choosePhoto} />
      </label>
    </div>
  );
}
