import type { AttachmentItem } from '../../domain/attachments/types';
import { AttachmentViewerScreen } from '../../screens/attachments/AttachmentViewerScreen';
import { PhotoCaptureScreen } from '../../screens/attachments/PhotoCaptureScreen';
import { SignatureCaptureScreen } from '../../screens/attachments/SignatureCaptureScreen';
import type { CaptureTarget } from '../../services/attachments/UploadQueue';
import type { RouteScreens } from '../types';

export type AttachmentParamList = {
  PhotoCapture: CaptureTarget;
  SignatureCapture: CaptureTarget;
  AttachmentViewer: { items: AttachmentItem[]; initialIndex?: number };
};

export const attachmentRoutes: RouteScreens<AttachmentParamList> = {
  PhotoCapture: PhotoCaptureScreen,
  SignatureCapture: SignatureCaptureScreen,
  AttachmentViewer: AttachmentViewerScreen,
};
