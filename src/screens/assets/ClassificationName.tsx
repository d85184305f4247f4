import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { useRecord } from '../../hooks/useRecord';

export function ClassificationName({ id }: { id: string }): ReactElement {
  const classification = useRecord('classification', id).data;
  return <AppText variant="control">{classification?.description ?? id}</AppText>;
}
