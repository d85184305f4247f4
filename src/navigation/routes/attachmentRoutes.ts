import type { RouteScreens } from '../types';

export type AttachmentParamList = Record<never, never>;

export const attachmentRoutes: RouteScreens<AttachmentParamList> = {};
