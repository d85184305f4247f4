import { clamp } from 'es-toolkit/math/clamp';
import { invariant } from 'es-toolkit/util/invariant';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from '../../components/AppText';
import { useAttachmentText } from '../../components/attachments/useAttachmentText';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import { ReadFallback } from '../../components/ReadFallback';
import { useAttachmentFile } from '../../hooks/useAttachmentFile';
import { useOtherApps } from '../../hooks/useOtherApps';
import { useTheme } from '../../hooks/useTheme';
import type { ScreenProps } from '../../navigation/types';
import { AttachmentContent } from './AttachmentContent';
import { ViewerFooter } from './ViewerFooter';

export function AttachmentViewerScreen({ route }: ScreenProps<'AttachmentViewer'>): ReactElement {
  const { items, initialIndex = 0 } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { shareFile } = useOtherApps();
  const [index, setIndex] = useState(initialIndex);
  const item = items[index];
  invariant(item, `The index ${index} is outside the ${items.length} items`);
  const { title } = useAttachmentText(item);
  const read = useAttachmentFile(item);
  const file = read.data;
  const stepIndex = (step: number): void => setIndex(clamp(index + step, 0, items.length - 1));

  return (
    <Screen
      layout="fill"
      title={
        items.length > 1
          ? t('attachments.viewer.photoNumber', { photoNumber: index + 1, count: items.length })
          : t(`attachments.category.${item.category}`)
      }
      headerActions={
        <IconButton
          variant="header"
          icon={Share2}
          label={t('attachments.viewer.share')}
          isDisabled={!file}
          onPress={() => file && shareFile(file)}
        />
      }
    >
      <Column isFlexible justify="center">
        {file && (
          <AttachmentContent
            key={item.localId}
            item={item}
            file={file}
            title={title}
            onSwipe={stepIndex}
          />
        )}
        {read.error && <ReadFallback read={read} />}
        {!file && !read.error && (
          <>
            <ActivityIndicator size="large" color={colors.accent} />
            <AppText color="muted" align="center">
              {t('attachments.viewer.opening')}
            </AppText>
          </>
        )}
      </Column>
      <ViewerFooter
        item={item}
        hasPrevious={index > 0}
        hasNext={index < items.length - 1}
        onStep={stepIndex}
      />
    </Screen>
  );
}
