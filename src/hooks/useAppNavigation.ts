import { StackActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootParamList, TabName } from '../navigation/types';

export function useAppNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation();
}

/** Returns a function that closes the screens above the tabs and selects a tab. */
export function useOpenTab(): (name: TabName) => void {
  const navigation = useAppNavigation();
  return (name) => navigation.dispatch(StackActions.popTo('Tabs', { screen: name }));
}
