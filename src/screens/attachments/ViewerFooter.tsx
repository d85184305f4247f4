import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { UploadBadge } from '../../components/attachments/UploadBadge';
import { useAttachmentText } from '../../components/attachments/useAttachmentText';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout/Flex';
import { spacing } from '../../constants/theme';
import type { AttachmentItem } from '../../domain/attachments/types';
import { hasCoordinates } from '../../domain/position/distance';
import { createStyles } from '../../hooks/useTheme';
import { useUploads } from '../../hooks/useUploads';
import { joinDetails } from '../../i18n/createFormatter';

interface ViewerFooterProps {
  item: AttachmentItem;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (step: number) => void;
}

export function ViewerFooter({
  item,
  hasPrevious,
  hasNext,
  onStep,
}: ViewerFooterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { title, time, format } = useAttachmentText(item);
  const upload = useUploads().find(({ localId }) => localId === item.localId);
  const detail = hasCoordinates(item)
    ? t('attachments.viewer.gpsStamp', { lat: item.lat.toFixed(5), lon: item.lon.toFixed(5) })
    : format;

  return (
    <Row gap="none" style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
      <Column gap="xs" align="flex-start" isFlexible>
        {item.category !== 'photo' && (
          <AppText variant="cardTitle" color="onHeader" numberOfLines={3}>
            {title}
          </AppText>
        )}
        <Column gap="none">
          <AppText variant="captionStrong" color="onHeader">
            {joinDetails(item.createdByName, time)}
          </AppText>
          <AppText variant="caption" color="onHeaderMuted">
            {detail}
          </AppText>
        </Column>
        {upload && <UploadBadge state={upload.uploadState} />}
      </Column>
      {(hasPrevious || hasNext) && (
        <>
          <IconButton
            variant="header"
            icon={ChevronLeft}
            label={t('attachments.viewer.previous')}
            isDisabled={!hasPrevious}
            onPress={() => onStep(-1)}
          />
          <IconButton
            variant="header"
            icon={ChevronRight}
            label={t('attachments.viewer.next')}
            isDisabled={!hasNext}
            onPress={() => onStep(1)}
          />
        </>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    backgroundColor: colors.header,
  },
}));
