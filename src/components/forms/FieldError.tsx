import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../layout/Flex';

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row accessible role="alert">
      <Icon icon={CircleAlert} color="danger" size={18} />
      <AppText variant="caption" color="danger">
        {message}
      </AppText>
    </Row>
  );
}
