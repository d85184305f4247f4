import { intersectionBy } from 'es-toolkit/array/intersectionBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '../../constants/theme';
import { useDeviceAction } from '../../hooks/useDeviceAction';
import { useConfirm } from '../../hooks/useOverlays';
import { useUserServices } from '../../hooks/useServices';
import { useStoredValue } from '../../hooks/useStoredValue';
import { formatFileSize } from '../../i18n/formatFileSize';
import { INCLUDES_DOCUMENTS_KEY } from '../../services/attachments/OfflineDocuments';
import { SwitchRow } from '../forms/SwitchRow';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { ProgressBar } from '../ProgressBar';

/** Offline Prep's option to keep the documents of the user's work orders on the device. */
export function OfflineDocumentsCard(): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useDeviceAction();
  const { offlineDocuments, downloadedFiles } = useUserServices();
  const { documents, isDownloading } = useStore(offlineDocuments.store);
  const { files } = useStore(downloadedFiles.store);
  const [isIncluded, setIsIncluded] = useStoredValue<boolean>(INCLUDES_DOCUMENTS_KEY);
  const storedCount = intersectionBy(documents, files, ({ localId }) => localId).length;

  function describeTotal(items: { byteCount: number }[]): { count: number; size: string } {
    return {
      count: items.length,
      size: formatFileSize(
        sumBy(items, ({ byteCount }) => byteCount),
        t,
      ),
    };
  }

  async function removeFiles(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('attachments.offline.removeTitle'),
      message: t('attachments.offline.removeMessage'),
      confirmLabel: t('attachments.offline.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await setIsIncluded(null);
    await downloadedFiles.removeFiles();
  }

  return (
    <ListCard>
      <View>
        <SwitchRow
          icon={FileText}
          title={t('attachments.offline.title')}
          subtitle={
            documents.length === 0
              ? t('attachments.offline.description')
              : t('attachments.offline.progress', { storedCount, ...describeTotal(documents) })
          }
          value={isIncluded === true}
          onChange={(value) => runAction(() => setIsIncluded(value))}
        />
        {isDownloading && (
          <View style={styles.progress}>
            <ProgressBar
              progress={storedCount / documents.length}
              accessibilityLabel={t('attachments.offline.title')}
            />
          </View>
        )}
      </View>
      {files.length > 0 && !isDownloading && (
        <ListRow
          icon={FileX}
          title={t('attachments.offline.remove')}
          subtitle={t('attachments.offline.storedFiles', describeTotal(files))}
          onPress={() => runAction(removeFiles)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  progress: { paddingBottom: spacing.md },
});
