import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Mark } from '../components/Mark';
import { sizes, spacing } from '../constants/theme';
import { createStyles } from '../hooks/useTheme';
import type { TabBarProps } from './TabBar';
import { TabBarItem } from './TabBarItem';
import { useTabs } from './useTabs';

/** Replaces the tab bar on a wide window. */
export function NavigationRail({ selectedName, onSelect }: TabBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabs = useTabs();
  return (
    <View style={[styles.rail, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.mark}>
        <Mark size={36} />
      </View>
      <ScrollView
        role="tablist"
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {tabs.map((tab) => (
          <TabBarItem
            key={tab.name}
            tab={tab}
            isSelected={tab.name === selectedName}
            onPress={() => onSelect(tab.name)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  rail: {
    width: sizes.rail,
    borderRightWidth: 1,
    borderRightColor: colors.headerControl,
    backgroundColor: colors.header,
  },
  mark: { alignItems: 'center', paddingVertical: 10 },
  tabs: { gap: spacing.sm },
}));
