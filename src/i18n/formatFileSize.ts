import { round } from 'es-toolkit/math/round';
import type { TFunction } from 'i18next';

/** "3 kB", "1.2 MB" */
export function formatFileSize(byteCount: number, t: TFunction): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  if (kilobytes < 1000) return t('attachments.kilobytes', { kilobytes });
  return t('attachments.megabytes', { megabytes: round(kilobytes / 1000, 1) });
}
