import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Column, Row } from './layout/Flex';
import { ProgressBar } from './ProgressBar';

interface HeaderProgressProps {
  /** From 0 to 1. */
  progress: number;
  /** The progress in words, such as "18 of 48 bins". */
  label: string;
}

/** A progress bar for a screen's `headerContent`. */
export function HeaderProgress({ progress, label }: HeaderProgressProps): ReactElement {
  return (
    <Row gap="md">
      <Column isFlexible>
        <ProgressBar
          progress={progress}
          color="onHeaderAccent"
          trackColor="headerControl"
          accessibilityLabel={label}
        />
      </Column>
      <AppText variant="caption" color="onHeaderMuted">
        {label}
      </AppText>
    </Row>
  );
}
