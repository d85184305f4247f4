import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { ModuleParamList } from './registry';

export type SyncTabKey = 'waiting' | 'uploads' | 'log' | 'offlineData';

export type TabParamList = {
  Home: undefined;
  /** The user's main module. */
  Main: undefined;
  Scan: undefined;
  Sync: { tab: SyncTabKey } | undefined;
  More: undefined;
};

export type TabName = keyof TabParamList;

export type RootParamList = { Tabs: NavigatorScreenParams<TabParamList> } & ModuleParamList;

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

/** The routes without params. Their screens take no props, so each can also fill a tab. */
export type EntryRouteName = {
  [Name in keyof ModuleParamList]: ModuleParamList[Name] extends undefined ? Name : never;
}[keyof ModuleParamList];

/** The screen of each route in `ParamList`. */
export type RouteScreens<ParamList> = {
  [Name in keyof ParamList & keyof RootParamList]: Name extends EntryRouteName
    ? ComponentType
    : ComponentType<ScreenProps<Name>>;
};
