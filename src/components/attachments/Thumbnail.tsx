import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { lightTheme, radius } from '../../constants/theme';
import type { AttachmentItem } from '../../domain/attachments/types';
import { useAttachmentFile } from '../../hooks/useAttachmentFile';
import { createStyles } from '../../hooks/useTheme';
import { Icon } from '../Icon';

interface ThumbnailProps {
  item: AttachmentItem;
  /** Fills the width of a grid cell. Otherwise it has the size for a list row. */
  isTile?: boolean;
}

export function Thumbnail({ item, isTile }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const { data: file, error } = useAttachmentFile(item);
  const isSignature = item.category === 'signature';
  return (
    <View aria-hidden style={[styles.frame, isTile && styles.tile]}>
      {file ? (
        <Image
          source={{ uri: file.uri }}
          contentFit={isSignature ? 'contain' : 'cover'}
          cachePolicy="memory"
          style={[StyleSheet.absoluteFill, isSignature && styles.signature]}
        />
      ) : (
        <Icon icon={error ? CloudOff : ImageIcon} color="muted" size={24} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    width: 64,
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.neutralTint,
  },
  tile: { width: '100%' },
  signature: { backgroundColor: lightTheme.colors.surface },
}));
