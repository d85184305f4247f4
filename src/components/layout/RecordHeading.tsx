import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '../AppText';
import { Row } from './Flex';

const AVERAGE_TITLE_CHARACTER_WIDTH = 14;
const MAX_FONT_SCALE = 1.3;

interface RecordHeadingProps {
  title: string;
  /** Badges. */
  children: ReactNode;
}

/** The `headerContent` of a detail screen. */
export function RecordHeading({ title, children }: RecordHeadingProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const characterWidth = AVERAGE_TITLE_CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  // A longer title is set smaller, so that the header leaves room for the content.
  const isOneLine = title.length * characterWidth <= width;
  return (
    <>
      <AppText
        role="heading"
        variant={isOneLine ? 'title' : 'heading'}
        color="onHeader"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {title}
      </AppText>
      <Row canWrap>{children}</Row>
    </>
  );
}
