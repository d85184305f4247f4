import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from '../components/layout/Flex';
import { useToastOffset } from '../components/overlays/useToastOffset';
import { useTheme } from '../hooks/useTheme';
import { TabBarItem } from './TabBarItem';
import type { TabName } from './types';
import { useTabs } from './useTabs';

/** Up to the top of the raised Scan button. */
const TAB_BAR_HEIGHT = 88;

export interface TabBarProps {
  selectedName: string | undefined;
  onSelect: (name: TabName) => void;
}

export function TabBar({ selectedName, onSelect }: TabBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const tabs = useTabs();
  const hasMiddleTab = tabs.length % 2 === 1;
  useToastOffset(TAB_BAR_HEIGHT);
  return (
    <Row
      role="tablist"
      gap="none"
      style={{ paddingBottom: insets.bottom, backgroundColor: colors.header }}
    >
      {tabs.map((tab) => (
        <Column key={tab.name} isFlexible>
          <TabBarItem
            tab={tab}
            isSelected={tab.name === selectedName}
            isRaised={tab.name === 'Scan' && hasMiddleTab}
            onPress={() => onSelect(tab.name)}
          />
        </Column>
      ))}
    </Row>
  );
}
