import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Upload } from '../../domain/attachments/types';
import { useDeviceAction } from '../../hooks/useDeviceAction';
import { useConfirm } from '../../hooks/useOverlays';
import { useUserServices } from '../../hooks/useServices';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column, Row } from '../layout/Flex';
import { ImageRow } from './ImageRow';

export function FailedUploadCard({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation();
  const { uploads } = useUserServices();
  const confirm = useConfirm();
  const runAction = useDeviceAction();

  async function deleteUpload(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('attachments.uploads.deleteTitle'),
      message: t('attachments.uploads.deleteMessage'),
      confirmLabel: t('attachments.uploads.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => uploads.deleteUpload(upload));
  }

  return (
    <Card tone="danger" gap="none" style={styles.card}>
      <ImageRow item={upload} ownerLabel={upload.ownerLabel} />
      <Column>
        <AppText color="danger">{upload.error}</AppText>
        <Row>
          <Button
            variant="outline"
            isFlexible
            icon={RotateCw}
            label={t('attachments.uploads.retry')}
            onPress={() => uploads.retryUpload(upload.localId)}
          />
          <Button
            variant="text"
            label={t('attachments.uploads.delete')}
            onPress={() => void deleteUpload()}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
});
