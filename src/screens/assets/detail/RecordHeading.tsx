import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/layout/Flex';

/** A longer title is set smaller, so that the header leaves room for the content. */
const MAX_LARGE_TITLE_LENGTH = 28;

interface RecordHeadingProps {
  title: string;
  /** Badges. */
  children: ReactNode;
}

export function RecordHeading({ title, children }: RecordHeadingProps): ReactElement {
  const variant = title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';
  return (
    <>
      <AppText
        role="heading"
        variant={variant}
        color="onHeader"
        numberOfLines={3}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </AppText>
      <Row canWrap>{children}</Row>
    </>
  );
}
