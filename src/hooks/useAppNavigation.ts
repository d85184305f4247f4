import { StackActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootParamList, SyncTabKey, TabName } from '../navigation/types';

export function useAppNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation();
}

/** Returns a function that closes the screens above the tabs and selects a tab. */
export function useOpenTab(): (name: TabName) => void {
  const navigation = useAppNavigation();
  return (name) => navigation.dispatch(StackActions.popTo('Tabs', { screen: name }));
}

/** Like `useOpenTab`, for one of Sync Center's own tabs. */
export function useOpenSyncTab(): (tab: SyncTabKey) => void {
  const navigation = useAppNavigation();
  return (tab) =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Sync', params: { tab } }));
}
