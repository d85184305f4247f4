import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Row } from './layout/Flex';
import { Touchable } from './Touchable';

interface SectionLabelProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionLabel({ title, action }: SectionLabelProps): ReactElement {
  return (
    <Row justify="space-between" style={action && styles.rowWithAction}>
      <AppText role="heading" variant="sectionLabel" color="accent">
        {title}
      </AppText>
      {action && (
        <Touchable
          aria-label={`${title}: ${action.label}`}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText variant="captionStrong" color="muted">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The action's touch target extends into the gaps above and below the label.
  rowWithAction: { marginVertical: -spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
