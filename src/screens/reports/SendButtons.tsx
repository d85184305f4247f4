import Mail from 'lucide-react-native/icons/mail';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import type { SavedReport } from '../../domain/reports/types';
import { useAdapters } from '../../hooks/useAdapters';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatter } from '../../hooks/useFormatter';
import { useOtherApps } from '../../hooks/useOtherApps';
import { useToast } from '../../hooks/useOverlays';
import { useProfile } from '../../hooks/useProfile';
import { joinDetails } from '../../i18n/createFormatter';

export function SendButtons({ report }: { report: SavedReport }): ReactElement {
  const { t } = useTranslation();
  const { mail } = useAdapters();
  const { shareFile } = useOtherApps();
  const { formatDate } = useFormatter();
  const { user, site } = useProfile();
  const noAccountSheet = useDisclosure();
  const showToast = useToast();
  const { name, summary, path, createdAt } = report;

  function shareReport(): Promise<void> {
    return shareFile({ path, mimeType: 'application/pdf' });
  }

  // iOS dismisses the share sheet together with the modal under it, so ours closes afterwards.
  async function shareFromSheet(): Promise<void> {
    await shareReport();
    noAccountSheet.close();
  }

  async function mailReport(): Promise<void> {
    if (!(await mail.isAvailable())) return noAccountSheet.open();
    const date = formatDate(createdAt, t('common.format.dateWithYearPattern'));
    const body = t('reports.mail.body', {
      description: joinDetails(name, summary),
      userName: user.displayName,
      siteName: site.name,
      date,
    });
    await mail
      .composeMessage({
        subject: joinDetails(name, site.name, date),
        body,
        attachmentPaths: [path],
      })
      .catch(() => showToast({ tone: 'warning', message: t('reports.mail.failed') }));
  }

  return (
    <>
      <Button
        variant="outline"
        icon={Share2}
        label={t('reports.viewer.share')}
        onPress={shareReport}
      />
      <Button isFlexible icon={Mail} label={t('reports.viewer.mail')} onPress={mailReport} />
      <Sheet
        title={t('reports.mail.unavailableTitle')}
        isOpen={noAccountSheet.isOpen}
        onClose={noAccountSheet.close}
        footer={
          <Button icon={Share2} label={t('reports.mail.shareInstead')} onPress={shareFromSheet} />
        }
      >
        <AppText color="muted">{t('reports.mail.unavailableMessage')}</AppText>
      </Sheet>
    </>
  );
}
