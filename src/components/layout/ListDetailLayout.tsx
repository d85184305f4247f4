import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { sizes } from '../../constants/theme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { createStyles } from '../../hooks/useTheme';
import { StateView } from '../StateView';
import { PaneContext } from './paneContext';
import { Screen } from './Screen';

/** A detail that covers its list also replaces the tab bar, as a detail screen does. */
export const HIDDEN_TAB_BAR_STYLE = { display: 'none' } as const;

export interface ListSelection {
  /** The record in the detail pane, for `Card`'s `isSelected`. */
  selectedId: string | null;
  onOpen: (id: string) => void;
}

interface ListDetailLayoutProps {
  /** Both functions return a `Screen`. */
  renderList: (selection: ListSelection) => ReactNode;
  renderDetail: (id: string, onOpen: ListSelection['onOpen']) => ReactNode;
  /** Navigates to the detail screen, on a window too narrow for two panes. */
  onNavigate: (id: string) => void;
  /** Fills the detail pane until a record is opened. */
  emptyDetail: ComponentProps<typeof StateView>;
  /** The record to open as soon as it is known. On a narrow window it covers the list. */
  initialSelectedId?: string;
}

/** Shows a list beside its detail on a wide window, and the list alone on a narrow one. */
export function ListDetailLayout({
  renderList,
  renderDetail,
  onNavigate,
  emptyDetail,
  initialSelectedId,
}: ListDetailLayoutProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasTwoPanes = useBreakpoint() === 'expanded';
  const [selectedId, setSelectedId] = useState(initialSelectedId ?? null);
  const [openedInitialId, setOpenedInitialId] = useState(initialSelectedId);
  if (initialSelectedId !== undefined && initialSelectedId !== openedInitialId) {
    setOpenedInitialId(initialSelectedId);
    setSelectedId(initialSelectedId);
  }
  // When rotation narrows the window, the open detail covers the list, so both keep their state.
  const isListCovered = !hasTwoPanes && selectedId !== null;

  useEffect(() => {
    if (!isListCovered) return;
    navigation.setOptions({ tabBarStyle: HIDDEN_TAB_BAR_STYLE });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation, isListCovered]);

  useEffect(() => {
    if (!isListCovered || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setSelectedId(null);
      return true;
    });
    return () => subscription.remove();
  }, [isListCovered, isFocused]);

  return (
    <View style={styles.container}>
      <View aria-hidden={isListCovered} style={hasTwoPanes ? styles.listPane : styles.flexiblePane}>
        <PaneContext value={{ kind: hasTwoPanes ? 'list' : 'single' }}>
          {renderList({ selectedId, onOpen: hasTwoPanes ? setSelectedId : onNavigate })}
        </PaneContext>
      </View>
      {(hasTwoPanes || isListCovered) && (
        <View key={selectedId} style={hasTwoPanes ? styles.flexiblePane : StyleSheet.absoluteFill}>
          <PaneContext
            value={
              hasTwoPanes
                ? { kind: 'detail' }
                : { kind: 'single', onBack: () => setSelectedId(null) }
            }
          >
            {selectedId === null ? (
              <Screen title="">
                <StateView tone="neutral" {...emptyDetail} />
              </Screen>
            ) : (
              renderDetail(selectedId, setSelectedId)
            )}
          </PaneContext>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, flexDirection: 'row' },
  listPane: { width: sizes.listPane, borderRightWidth: 1, borderRightColor: colors.border },
  flexiblePane: { flex: 1 },
}));
