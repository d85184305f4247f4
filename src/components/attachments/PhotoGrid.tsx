import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { isUpload } from '../../domain/attachments/attachmentItems';
import type { AttachmentItem } from '../../domain/attachments/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { joinDetails } from '../../i18n/createFormatter';
import { AppText } from '../AppText';
import { Row } from '../layout/Flex';
import { Grid } from '../layout/Grid';
import { Touchable } from '../Touchable';
import { Thumbnail } from './Thumbnail';
import { UploadBadge } from './UploadBadge';
import { useAttachmentText } from './useAttachmentText';

function PhotoTile({ item, onPress }: { item: AttachmentItem; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { title, time } = useAttachmentText(item);
  const state = isUpload(item) && item.uploadState;
  return (
    <Touchable
      aria-label={joinDetails(title, time, state && t(`attachments.state.${state}`))}
      onPress={onPress}
      style={styles.tile}
    >
      <Thumbnail item={item} isTile />
      <AppText variant="caption" color="muted">
        {time}
      </AppText>
      {state && (
        <Row style={styles.badge}>
          <UploadBadge state={state} />
        </Row>
      )}
    </Touchable>
  );
}

export function PhotoGrid({ items }: { items: AttachmentItem[] }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Grid columnCount={useBreakpoint() === 'compact' ? 2 : 3} gap="md">
      {items.map((item, initialIndex) => (
        <PhotoTile
          key={item.localId}
          item={item}
          onPress={() => navigation.navigate('AttachmentViewer', { items, initialIndex })}
        />
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs },
  badge: { position: 'absolute', top: 6, left: 6, right: 6 },
});
