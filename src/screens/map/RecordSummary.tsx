import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import type { MapRecord } from '../../domain/map/mapRecords';
import { joinDetails } from '../../i18n/createFormatter';
import { LAYERS } from './layers';

export interface RecordSummaryProps {
  record: MapRecord;
  /** "240 m away" */
  distance: string | null;
  onPress?: () => void;
}

export function RecordSummary({ record, distance, onPress }: RecordSummaryProps): ReactElement {
  const { icon, tone } = LAYERS[record.layer];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={record.description}
      subtitle={joinDetails(record.code, distance)}
      trailing={false}
      onPress={onPress}
    />
  );
}
