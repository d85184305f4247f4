import type { AttachmentOwner } from '../domain/attachments/types';
import { useAppNavigation } from './useAppNavigation';
import { useHasGrant } from './useProfile';
import { useUserServices } from './useServices';

interface Capture {
  canCapture: boolean;
  /** Opens the camera for any number of photos. */
  takePhotos: () => void;
  /** Resolves to the photo's `localId`, or to `null` if the user left without one. */
  takeOnePhoto: () => Promise<string | null>;
  /** Resolves to the signature's `localId`, or to `null` if the user left without one. */
  captureSignature: () => Promise<string | null>;
}

/** Opens the camera or the signature pad. Each saves its result as an upload for `owner`. */
export function useCapture(owner: AttachmentOwner): Capture {
  const navigation = useAppNavigation();
  const { uploads, adapters } = useUserServices();

  function captureOne(route: 'PhotoCapture' | 'SignatureCapture'): Promise<string | null> {
    const localId = adapters.createUuid();
    navigation.navigate(route, { owner, localId });
    return new Promise((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        const isSaved = uploads.store
          .getState()
          .uploads.some((upload) => upload.localId === localId);
        resolve(isSaved ? localId : null);
      });
    });
  }

  return {
    canCapture: useHasGrant(
      owner.ownerType === 'workorder' ? 'workorders.update' : 'assets.photograph',
    ),
    takePhotos: () => navigation.navigate('PhotoCapture', { owner }),
    takeOnePhoto: () => captureOne('PhotoCapture'),
    captureSignature: () => captureOne('SignatureCapture'),
  };
}
