import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { fonts, sizes, spacing } from '../constants/theme';
import { createStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TopTabsProps<Key extends string> {
  tabs: readonly { key: Key; label: string }[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

/** Space left of the selected tab after scrolling, so that the previous tab stays reachable. */
const SCROLL_MARGIN = 120;
const TAB_PADDING = 10;

export function TopTabs<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: TopTabsProps<Key>): ReactElement {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<string, number>>({});
  const [width, setWidth] = useState(0);
  const selectedOffset = tabOffsets[selectedKey] ?? 0;

  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset, width]);

  return (
    <View style={styles.bar} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollView}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {tabs.map(({ key, label }) => {
          const isSelected = key === selectedKey;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(key)}
              onLayout={({ nativeEvent: { layout } }) =>
                setTabOffsets((offsets) => ({ ...offsets, [key]: layout.x }))
              }
              style={styles.tab}
            >
              <AppText
                variant="control"
                color={isSelected ? 'text' : 'muted'}
                style={isSelected && styles.selectedLabel}
              >
                {label}
              </AppText>
              {isSelected && <View style={styles.indicator} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
  content: { paddingHorizontal: spacing.lg - TAB_PADDING },
  tab: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: TAB_PADDING,
  },
  selectedLabel: { fontFamily: fonts.semibold },
  indicator: {
    position: 'absolute',
    left: TAB_PADDING,
    right: TAB_PADDING,
    bottom: 0,
    height: 3,
    backgroundColor: colors.accent,
  },
}));
