import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout/Flex';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { useQueuedTransaction } from '../../../hooks/useQueuedTransaction';
import { joinDetails } from '../../../i18n/createFormatter';

interface LaborRowProps {
  woId: string;
  entry: Schemas['LaborEntry'];
}

/** An entry that still waits for Sync opens for editing. */
export function LaborRow({
  woId,
  entry: { localId, laborName, hours, startAt },
}: LaborRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime, formatHours } = useFormatter();
  const transaction = useQueuedTransaction('labor.create', localId);
  const isEditable = transaction !== undefined && transaction.state !== 'sending';

  return (
    <ListRow
      leading={<Avatar name={laborName} />}
      title={laborName}
      subtitle={joinDetails(formatDateTime(startAt), transaction && t('common.notSynced'))}
      trailing={
        <Row>
          <AppText variant="cardTitle">{formatHours(hours)}</AppText>
          {isEditable && <Icon icon={Pencil} color="accent" size={18} />}
        </Row>
      }
      onPress={isEditable ? () => navigation.navigate('LaborForm', { woId, localId }) : undefined}
    />
  );
}
