import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Column } from './layout/Flex';
import { SectionLabel } from './SectionLabel';

interface RecordTitleProps {
  code: string;
  description: string;
}

/** Names the record that a form or a list is about, at the top of its content. */
export function RecordTitle({ code, description }: RecordTitleProps): ReactElement {
  return (
    <Column gap="xs">
      <SectionLabel title={code} />
      <AppText variant="heading" numberOfLines={2}>
        {description}
      </AppText>
    </Column>
  );
}
