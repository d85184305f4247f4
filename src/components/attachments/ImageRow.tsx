import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { isUpload } from '../../domain/attachments/attachmentItems';
import type { AttachmentItem } from '../../domain/attachments/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinDetails } from '../../i18n/createFormatter';
import { AppText } from '../AppText';
import { Column, Row } from '../layout/Flex';
import { Touchable } from '../Touchable';
import { Thumbnail } from './Thumbnail';
import { UploadBadge } from './UploadBadge';
import { useAttachmentText } from './useAttachmentText';

interface ImageRowProps {
  item: AttachmentItem;
  /** Replaces the file's format, in a list that spans several owners. */
  ownerLabel?: string;
  /** For a list whose title gives the upload state. */
  isStateHidden?: boolean;
}

/** A photo or signature that opens in the viewer. Its upload state wraps below a long title. */
export function ImageRow({ item, ownerLabel, isStateHidden }: ImageRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { title, time, format } = useAttachmentText(item);
  return (
    <Touchable onPress={() => navigation.navigate('AttachmentViewer', { items: [item] })}>
      <Row gap="md" style={styles.row}>
        <Thumbnail item={item} />
        <Row isFlexible canWrap justify="space-between">
          <Column gap="none" style={styles.text}>
            <AppText variant="label">{title}</AppText>
            <AppText variant="caption" color="muted">
              {joinDetails(ownerLabel ?? format, time)}
            </AppText>
          </Column>
          {isUpload(item) && !isStateHidden && <UploadBadge state={item.uploadState} />}
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  text: { maxWidth: '100%' },
});
